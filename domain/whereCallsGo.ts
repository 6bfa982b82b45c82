// ─── Status: where an extension's calls go now, and why ──────────────────────

import { pickAnsweringRule } from './answeringRules';
import type { AnsweringRule } from './model/answeringRule';
import type { Company } from './model/company';
import type { Extension } from './model/extension';
import { awayAt, isOnDoNotDisturb, isTakingCalls, type Status } from './status';

export type CallRoute =
  | { to: 'app' | 'desk' | 'voicemail' }
  | { to: 'colleague' | 'queue'; id: string }
  | { to: 'number'; e164: string };

export type CallRouting = CallRoute &
  ({ cause: 'away' | 'doNotDisturb' | 'noRule' } | { cause: 'rule'; rule: AnsweringRule });

interface CompanyPolicy extends Pick<Company, 'timeZone'> {
  bars(e164: string): boolean;
}

const VOICEMAIL = { to: 'voicemail' } as const;

function routeOfRule(
  { action, targetE164, targetId }: AnsweringRule,
  company: CompanyPolicy,
): CallRoute {
  switch (action) {
    case 'ring_all':
    case 'ring_app':
      return { to: 'app' };
    case 'ring_desk':
      return { to: 'desk' };
    case 'voicemail':
      return VOICEMAIL;
    case 'queue':
      return targetId ? { to: 'queue', id: targetId } : VOICEMAIL;
    case 'forward':
      if (!targetE164) return targetId ? { to: 'colleague', id: targetId } : VOICEMAIL;
      return company.bars(targetE164) ? VOICEMAIL : { to: 'number', e164: targetE164 };
  }
}

export function whereCallsGo(
  extension: Status & Pick<Extension, 'deskDeviceId'>,
  rules: AnsweringRule[],
  company: CompanyPolicy,
  now: number,
): CallRouting {
  const away = awayAt(extension, now);
  if (away?.coverId) return { cause: 'away', to: 'colleague', id: away.coverId };
  if (away) return { cause: 'away', ...VOICEMAIL };
  if (isOnDoNotDisturb(extension, now)) return { cause: 'doNotDisturb', ...VOICEMAIL };

  const rule = pickAnsweringRule(rules, now, company.timeZone);
  if (!rule) return { cause: 'noRule', to: 'app' };
  const route = routeOfRule(rule, company);
  const lacksPhone = route.to === 'desk' && !extension.deskDeviceId;
  return { cause: 'rule', rule, ...(lacksPhone ? VOICEMAIL : route) };
}

/** If not, a call that is sent to this colleague goes to its first callee's voicemail. */
export function canCover(colleague: Extension | null | undefined, now: number): boolean {
  return Boolean(colleague?.userId && isTakingCalls(colleague, now));
}
