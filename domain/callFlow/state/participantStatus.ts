// ─── Call flow: where a participant stands, judging by the call's legs ───────

import type { ActiveCall } from '../../model/call';
import type { Call, Leg, Participant } from './call';
import { findMember, isTransferor } from './members';
import { hasLiveLeg, isLive, legsOf, ringingTargets } from './selectors';

export type ConnectedLeg = Leg & { connectedAt: number };

/** The participant's legs that have had talk time, earliest first. */
export function connectedLegs(call: Call, participant: Participant): ConnectedLeg[] {
  return legsOf(call, participant.extensionId)
    .filter((leg): leg is ConnectedLeg => leg.connectedAt !== null)
    .sort((a, b) => a.connectedAt - b.connectedAt);
}

export function legInUse(call: Call, participant: Participant): Leg | undefined {
  return connectedLegs(call, participant).findLast(isLive);
}

function isHolding(call: Call, leg: Leg): boolean {
  const member = findMember(call, leg);
  return Boolean(leg.deskHold?.isHeld || member?.holding || (member && isTransferor(member)));
}

export function legsRinging(call: Call, participant: Participant): Leg[] {
  return call.legs.filter((leg) =>
    ringingTargets(leg).some(({ extensionId }) => extensionId === participant.extensionId),
  );
}

/** Whoever picks up the participant's ringing phone must still accept the call. */
export function isScreened(call: Call, participant: Participant): boolean {
  return legsRinging(call, participant).some(({ step }) => step?.do === 'ring' && step.confirm);
}

export function stateOf(call: Call, participant: Participant): ActiveCall['state'] {
  const inUse = legInUse(call, participant);
  if (inUse) return isHolding(call, inUse) ? 'held' : 'active';

  const isDialling = hasLiveLeg(call, participant.extensionId);
  const isRung = legsRinging(call, participant).length > 0;
  return isDialling || isRung ? 'ringing' : 'ended';
}
