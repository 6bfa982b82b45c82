// ─── Call features: what a user must have to give a command ──────────────────

import { Refusal } from '../../refusal';
import { hasRedirectInFlight } from '../bridging/redirects';
import type { Flow } from '../flow/flow';
import type { Dialler } from '../ringing/dialler';
import type { Call, Leg, Participant, Party } from '../state/call';
import {
  companionsOf,
  consultationOf,
  findMember,
  followsOwnSteps,
  type Member,
} from '../state/members';
import { legInUse, stateOf } from '../state/participantStatus';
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
  if (stateOf(call, participant) === 'ended' || leg?.activity.kind === 'leaving') {
    throw notNow('That call has ended.');
  }

  const isBeingPulled = call.legs.some((each) => isLive(each) && each.activity.kind === 'pulling');
  if (leg && !isBeingPulled && !hasRedirectInFlight(flow)) return leg;
  throw new Refusal('unavailable', 'The call is still connecting. Try again in a moment.');
}

/** For a command that brings in or sends on a leg, of which a call takes one at a time. */
export function requireTalking(flow: Flow, participant: Participant): Member {
  const { call } = flow;
  const own = findMember(call, requireSteadyLeg(flow, participant));
  if (!own || companionsOf(call, own.leg).length === 0) {
    throw notNow('You can do that once you are talking to someone.');
  }
  if (own.bridge.ringing || consultationOf(call)) {
    throw notNow('Someone is being brought into this call. Try again after that.');
  }
  if (legsOf(call, participant.extensionId).filter(isLive).length > 1) {
    throw notNow('This call is moving to your other phone. Answer it there first.');
  }
  return own;
}

export function requireOneToOne(flow: Flow, participant: Participant): { own: Member; far: Leg } {
  const own = requireTalking(flow, participant);
  const [far, ...more] = companionsOf(flow.call, own.leg);
  if (!far || more.length > 0) throw notNow('You can do that only in a call between two people.');
  if (followsOwnSteps(far.leg)) throw notNow('They are changing phones. Try again in a moment.');
  return { own, far: far.leg };
}

export function refuseIfOnCall(call: Call, { number }: Party): void {
  if (call.legs.some((leg) => isLive(leg) && leg.extensionId && leg.party.number === number)) {
    throw notNow(`Extension ${number} is already on this call.`);
  }
}
