// ─── Call features: call park ────────────────────────────────────────────────

import { PARK_SLOTS, parkCodeOf } from '../../featureCodes';
import { PARK_SECONDS, parkedCallsOf } from '../../model/takeableCall';
import { parkedCalls } from '../../queries/takeableCalls';
import type { Step } from '../../switchContract/steps';
import { dismiss, updateMember } from '../bridging/bridges';
import { named, recordEvent } from '../flow/events';
import { findOwn, type Behaviour, type Flow } from '../flow/flow';
import { holdMusicOf } from '../flow/holdMusic';
import { announce, assignStep, hangUp } from '../flow/legs';
import { editDeskCall } from '../flow/otherCalls';
import { say, spell } from '../flow/prompts';
import type { Dialler } from '../ringing/dialler';
import { asRefusal } from '../ringing/outside';
import { returnToSender } from '../ringing/unanswered';
import type { Leg } from '../state/call';
import { findParticipant, hasLiveLeg, isLive } from '../state/selectors';
import { notNow, requireOneToOne, type Controller } from './controller';
import { addServiceLeg, nothingToTake, takeCall, type CodeCall } from './takeCall';

async function findFreeSlot({ setup, call }: Flow, asked: number | undefined): Promise<number> {
  const taken = await setup.list(parkedCalls(call.companyId), PARK_SLOTS);
  const slots = asked ? [asked] : Array.from({ length: PARK_SLOTS }, (_, index) => index + 1);
  const free = slots.find((slot) => !taken.some(({ id }) => id === String(slot)));
  if (free) return free;
  throw notNow(asked ? 'Another call is parked there.' : 'There is no room to park another call.');
}

export async function parkLeg(
  flow: Flow,
  { extension }: Dialler,
  leg: Leg,
  asked?: number,
): Promise<Step> {
  const [slot, music] = await Promise.all([findFreeSlot(flow, asked), holdMusicOf(flow)]);
  const by = named(extension);
  recordEvent(flow, { type: 'parked', by });
  updateMember(flow.call, leg, { addedBy: undefined });
  leg.activity = { kind: 'parked', slot, since: flow.at, by };
  return { do: 'music', music, seconds: PARK_SECONDS };
}

export async function park(flow: Flow, controller: Controller): Promise<void> {
  const { own, far } = requireOneToOne(flow, controller.participant);
  assignStep(flow, far, await parkLeg(flow, controller, far));
  dismiss(flow.call, own.leg);
}

/** The code is dialled as a second call, so that the desk phone can be told where the first went. */
export async function parkHeldCall(flow: Flow, code: CodeCall): Promise<Step> {
  const { dialler } = code;
  const { extension } = dialler;
  const heldFlow = await editDeskCall(flow, extension);
  if (!heldFlow) return nothingToTake();

  const participant = findParticipant(heldFlow.call, extension.id);
  if (participant) await park(heldFlow, { ...dialler, participant }).catch(asRefusal);
  const { activity } = heldFlow.call.legs.find((leg) => leg.activity.kind === 'parked') ?? {};
  if (activity?.kind !== 'parked') return hangUp('refused');

  const keys = [...say('digits/star'), ...spell(parkCodeOf(activity.slot))];
  return announce(addServiceLeg(flow, code), [...keys, ...keys], hangUp());
}

export async function findParkedCall(
  flow: Flow,
  { argument }: CodeCall,
): Promise<string | undefined> {
  return (await findOwn(flow, parkedCallsOf, argument))?.callId;
}

export function unpark(flow: Flow, code: CodeCall): Step {
  const far = flow.call.legs.find((leg) => isLive(leg) && leg.activity.kind === 'parked');
  if (far?.activity.kind !== 'parked' || hasLiveLeg(flow.call, code.dialler.extension.id))
    return nothingToTake();

  recordEvent(flow, { type: 'unparked', by: named(code.dialler.extension) });
  return takeCall(flow, code, far, far.activity.by.id);
}

export const parked: Behaviour<'parked'> = {
  finished: (flow, leg, { by }) => returnToSender(flow, leg, by, 'park'),
};
