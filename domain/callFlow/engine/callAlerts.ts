// ─── Call flow: alerting somebody to a row of their call log ─────────────────

import type { Flow } from '../flow/flow';
import type { Participant } from '../state/call';

export function alertToCall(
  { effects }: Flow,
  participant: Participant,
  callLogId: string,
  words: { title: string; body: string },
): void {
  const { userId, onCallFor } = participant;
  if (!userId) return;

  effects.push({
    kind: 'alertMissedCall',
    userId,
    callLogId,
    earlierAlerts: participant.missedAlerts++,
    ...(onCallFor && { isOnCall: true }),
    alert: { ...words, target: { opens: 'call', callLogId } },
  });
}
