// ─── Call features: hold ─────────────────────────────────────────────────────

import { HELD_PARTY_LEFT } from '../../model/call';
import type { EventOf } from '../../switchContract/events';
import { updateMember } from '../bridging/bridges';
import type { Flow } from '../flow/flow';
import { assignStep } from '../flow/legs';
import {
  companionsOf,
  findMember,
  followsOwnSteps,
  isTransferor,
  membersOf,
  type Member,
} from '../state/members';
import { colleagueOn, findLeg, findParticipant } from '../state/selectors';
import { ringSender } from './blindTransfer';
import { notNow, requireSteadyLeg, type Controller } from './controller';

export function hold(flow: Flow, { participant }: Controller): void {
  const { call } = flow;
  const leg = requireSteadyLeg(flow, participant);
  const own = findMember(call, leg);
  if (own && isTransferor(own)) return;

  // A user can hold while in a queue or a menu; it takes effect when somebody answers.
  if (!followsOwnSteps(leg) && (!own || companionsOf(call, leg).length === 0)) {
    throw notNow('This call can’t be put on hold. Mute it instead.');
  }
  updateMember(call, leg, { holding: true });
}

export function resume(flow: Flow, { participant }: Controller): void {
  const own = findMember(flow.call, requireSteadyLeg(flow, participant));
  if (!own) return;
  if (isTransferor(own)) throw notNow('Complete or cancel the transfer first.');
  if (own.leg.deskHold?.isHeld && !own.holding)
    throw notNow('Resume this call on your desk phone.');
  updateMember(flow.call, own.leg, { holding: false });
}

/** The switch plays the music itself, so this changes only what the user's app shows. */
export function takeDeskHold({ call }: Flow, { legId, isHeld = false, at }: EventOf<'held'>): void {
  const leg = findLeg(call, legId);
  if (leg && at >= (leg.deskHold?.at ?? 0)) leg.deskHold = { isHeld, at };
}

/**
 * A desk phone cannot transfer a call that the server holds, and may hang up all the same. So
 * whoever it leaves on hold rings back.
 */
export async function followHoldEnding(flow: Flow, departed: Member): Promise<void> {
  const [last, ...more] = membersOf(flow.call);
  if (!last || more.length > 0 || followsOwnSteps(last.leg)) return;

  const holder = departed.holding && departed.leg.device === 'desk' && colleagueOn(departed.leg);
  if (holder) return assignStep(flow, last.leg, await ringSender(flow, last.leg, holder, 'hold'));

  const participant = findParticipant(flow.call, last.leg.extensionId);
  if (participant && last.holding) participant.notice = HELD_PARTY_LEFT;
}
