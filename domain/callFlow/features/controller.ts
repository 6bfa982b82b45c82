// ─── Call control: what a user must have to give a command ───────────────────

import { Refusal } from '../../refusal';
import { hasOrdersInFlight } from '../bridging/orders';
import { isLeaving, legInUse, seatWithPartner, type Member } from '../bridging/seats';
import type { Flow } from '../flow/flow';
import type { Dialler } from '../ringing/dialler';
import type { Call, Leg, Participant, Party } from '../state/call';
import { stateOf } from '../state/participantStatus';
import { findParticipant, isLive, legsOf } from '../state/selectors';

/** A user, and their part in the call. */
export interface Controller extends Dialler {
  participant: Participant;
}

export function notNow(message: string): Refusal {
  return new Refusal('failed-precondition', message);
}

/** Somebody else's call is refused just as one that does not exist. */
export function requireOwnPart({ call }: Flow, { user, extension }: Dialler): Participant {
  const participant =
    call.companyId === user.companyId ? findParticipant(call, extension.id) : undefined;
  if (participant?.userId !== user.id) throw new Refusal('not-found', 'That call has ended.');
  return participant;
}

/** Refuses as `unavailable` for what passes in a moment, so that the command is tried again. */
export function requireSteadyLeg(flow: Flow, participant: Participant): Leg {
  const { call } = flow;
  const leg = legInUse(call, participant);
  if (stateOf(call, participant) === 'ended' || isLeaving(leg))
    throw notNow('That call has ended.');

  const isBeingPulled = call.legs.some((each) => isLive(each) && each.activity.kind === 'pulling');
  if (leg && !isBeingPulled && !hasOrdersInFlight(flow)) return leg;
  throw new Refusal('unavailable', 'The call is still connecting. Try again in a moment.');
}

/** For a command that brings in or sends on a leg, of which a call takes one at a time. */
export function requireFreeSeat(flow: Flow, participant: Participant): Member {
  const { call } = flow;
  const own = seatWithPartner(call, requireSteadyLeg(flow, participant));
  if (!own) throw notNow('You can do that once you are talking to someone.');
  if (call.invitation)
    throw notNow('Someone is being brought into this call. Try again after that.');
  if (legsOf(call, participant.extensionId).filter(isLive).length > 1) {
    throw notNow('This call is moving to your mobile. Answer it there first.');
  }
  return own;
}

export function refuseIfOnCall(call: Call, { number }: Party): void {
  if (call.legs.some((leg) => isLive(leg) && leg.extensionId && leg.party.number === number)) {
    throw notNow(`Extension ${number} is already on this call.`);
  }
}
