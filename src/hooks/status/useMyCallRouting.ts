// ─── Hook: where the user's calls go now ─────────────────────────────────────

import { queuesOf } from '#domain/model/callHandling';
import { displayNumber } from '#domain/phoneDisplay';
import { NO_STATUS, turningPointsOf } from '#domain/status';
import { canCover, whereCallsGo, type CallRoute, type CallRouting } from '#domain/whereCallsGo';
import { useAccount } from '../../context/AccountContext';
import { useRouteTable } from '../../navigation/useRouteTable';
import { useLiveDocument } from '../data/useLiveDocument';
import { useNowAcross } from '../data/useNowAcross';
import { useRoughNow } from '../data/useRoughNow';
import { useExtension } from '../directory/useExtension';
import { useAnsweringRules } from '../myPhone/useAnsweringRules';

export type NamedRouting = CallRouting & {
  /** Completes "Calls go to …". */
  place: string;
};

function usePlaceName(route: CallRoute, now: number): string {
  const { company, user } = useAccount();
  const colleague = useExtension(route.to === 'colleague' ? route.id : null);
  const queue = useLiveDocument(queuesOf(company.id), route.to === 'queue' ? route.id : null).row;

  switch (route.to) {
    case 'app':
      return 'the app';
    case 'desk':
      return 'your desk';
    case 'voicemail':
      return 'voicemail';
    case 'queue':
      return queue?.name ?? 'a queue';
    case 'number':
      if (route.e164 === user.mobileNumber) return 'your mobile';
      return displayNumber(route.e164, company.country);
    case 'colleague':
      if (colleague.loading || colleague.failure) return 'a colleague';
      return colleague.row && canCover(colleague.row, now) ? colleague.row.name : 'voicemail';
  }
}

/** Undefined while it depends on rules, or on number types, that have not arrived. */
export function useMyCallRouting(): NamedRouting | undefined {
  const { extension, company } = useAccount();
  const own = extension ?? { ...NO_STATUS, deskDeviceId: null };
  const rules = useAnsweringRules(extension?.id);
  const now = Math.max(useRoughNow(), useNowAcross(...turningPointsOf(own)));

  const table = useRouteTable({ waitForIt: false });
  const bars = (e164: string): boolean => Boolean(table?.settingThatBars(company, e164));

  const routing = whereCallsGo(own, rules.rows, { timeZone: company.timeZone, bars }, now);
  const place = usePlaceName(routing, now);
  const isUnsure = routing.cause === 'noRule' ? rules.loading : routing.to === 'number' && !table;
  return isUnsure ? undefined : { ...routing, place };
}
