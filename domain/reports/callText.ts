// ─── Reports: a call’s kind and outcome in words ─────────────────────────────

import type { CallOutcome } from '../model/callRecord';
import type { CallSummary } from '../model/report';

export const UNCONNECTED_NAMES = {
  noAnswer: 'No answer',
  busy: 'Busy',
  unreachable: 'Unreachable',
  unknownNumber: 'No such number',
  barred: 'Not allowed',
  failed: 'Not connected',
};

export const OUTCOME_NAMES: Record<CallOutcome, string> = {
  answered: 'Answered',
  voicemail: 'Left a message',
  gaveUpInQueue: 'Gave up in a queue',
  gaveUpInMenu: 'Gave up in a menu',
  missed: 'Missed',
  ...UNCONNECTED_NAMES,
};

const DIRECTION_NAMES = { in: 'Incoming', out: 'Outgoing', internal: 'Internal' };

export function kindText({ kind, direction }: CallSummary): string {
  if (kind === 'meeting') return 'Meeting call';
  if (kind === 'service') return 'Voicemail check or code';
  return `${DIRECTION_NAMES[direction]} ${kind === 'fax' ? 'fax' : 'call'}`;
}

export function handlingText(call: CallSummary): string {
  const { kind, outcome, placedBy, answeredBy } = call;
  return [
    kind === 'fax' && kindText(call),
    placedBy && `Dialled by ${placedBy.name}`,
    answeredBy && !placedBy ? `Answered by ${answeredBy.name}` : OUTCOME_NAMES[outcome],
  ]
    .filter(Boolean)
    .join(' · ');
}
