// ─── Call flow: ringing a third person, and not reaching them ────────────────

import type { Step } from '../../switchContract/steps';
import type { Flow } from '../flow/flow';
import { SILENCE } from '../flow/legs';
import { missRung } from '../flow/participants';
import type { Next } from '../state/activity';
import type { Call, Leg } from '../state/call';
import { companionsOf, findMember } from '../state/members';
import { currentRing, findParticipant } from '../state/selectors';

export const NOT_AVAILABLE = 'They can’t take a call just now.';

export function isDeadEnd(next: Next): boolean {
  return 'do' in next ? next.do === 'hangUp' : next.kind === 'voicemailBox';
}

/** Whether the leg went off to ring somebody, leaving others in the call. */
export function isAwaited(call: Call, leg: Leg): boolean {
  const member = findMember(call, leg);
  const answererId = currentRing(leg)?.answererId;
  if (!member || (member.bridge.ringing?.byLegId !== leg.id && !answererId)) return false;
  return companionsOf(call, leg).some(({ legId }) => legId !== answererId);
}

/** Stops the leg's ringing, and leaves it for the planner to reconnect. */
export function stopRinging(flow: Flow, leg: Leg): void {
  for (const bridge of flow.call.bridges) {
    if (bridge.ringing?.byLegId === leg.id) bridge.ringing = null;
  }
  missRung(flow, leg);
  leg.activity = { kind: 'talking' };
}

/** Where any other caller would be hung up or sent to voicemail. */
export function returnToCall(flow: Flow, leg: Leg): Step {
  const participant = findParticipant(flow.call, leg.extensionId);
  if (participant) participant.notice ??= NOT_AVAILABLE;
  stopRinging(flow, leg);
  leg.connection = { kind: 'silence' };
  return SILENCE;
}
