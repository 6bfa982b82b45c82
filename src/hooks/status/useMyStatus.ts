// ─── Hook: the user's own Away and Do Not Disturb, as they stand now ─────────

import type { Away } from '#domain/model/extension';
import {
  awayAt,
  bookedAwayAt,
  isOnDoNotDisturb,
  NO_STATUS,
  turningPointsOf,
  type Status,
} from '#domain/status';
import { useAccount } from '../../context/AccountContext';
import { unsentOf, type Unsent } from '../../services/data/unsent';
import { changeCallHandling } from '../../services/myPhone/callHandling';
import { useAction } from '../data/useAction';
import { useNowAcross } from '../data/useNowAcross';

interface MyStatus {
  away: Away | undefined;
  booked: Required<Away> | undefined;
  /** Undefined while it is off. */
  doNotDisturb: { until: number | null } | undefined;
  unsent: Record<'away' | 'doNotDisturb', Unsent | null>;
  change(status: Partial<Status>): void;
}

export function useMyStatus(): MyStatus {
  const status = useAccount().extension ?? NO_STATUS;
  const until = status.doNotDisturbUntil ?? null;
  const now = useNowAcross(...turningPointsOf(status));
  return {
    away: awayAt(status, now),
    booked: bookedAwayAt(status, now),
    doNotDisturb: isOnDoNotDisturb(status, now) ? { until } : undefined,
    unsent: { away: unsentOf(status, 'away'), doNotDisturb: unsentOf(status, 'doNotDisturb') },
    change: useAction(changeCallHandling).run,
  };
}
