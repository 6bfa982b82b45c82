// ─── Call records: the id of a participant’s rows ────────────────────────────

import type { Call, Participant } from '../state/call';

/** The id of the participant's ActiveCall, and of its CallLog row. */
export function recordIdOf(
  call: Pick<Call, 'id'>,
  participant: Pick<Participant, 'extensionId'>,
): string {
  return `${call.id}-${participant.extensionId}`;
}
