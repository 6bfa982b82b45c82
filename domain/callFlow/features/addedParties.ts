// ─── Call features: ringing a third person, and dropping them ────────────────

import { dismiss, ensureBridge, updateMember } from '../bridging/bridges';
import { named, recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { assignStep, startAgain } from '../flow/legs';
import { requireDialled } from '../ringing/dialledNumbers';
import type { Dialler } from '../ringing/dialler';
import { NOT_AVAILABLE, stopRinging } from '../routing/deadEnds';
import { dial } from '../routing/dial';
import { proceed } from '../routing/proceed';
import type { Leg } from '../state/call';
import { membersOf, partyIdOf } from '../state/members';
import {
  notNow,
  refuseIfOnCall,
  requireSteadyLeg,
  requireTalking,
  type Controller,
} from './controller';

const MAX_PEOPLE_IN_CALL = 10;

/** The user's own leg does the ringing, so the callee's answering rules apply as to any call. */
export async function ringIntoBridge(
  flow: Flow,
  dialler: Dialler,
  leg: Leg,
  to: string,
): Promise<void> {
  const { call } = flow;
  const { dialled, party } = await requireDialled(flow, to);
  refuseIfOnCall(call, party);

  const bridge = ensureBridge(call, leg);
  bridge.ringing = { id: `party${call.commandCount}`, party, byLegId: leg.id };
  startAgain(leg);
  const step = await proceed(
    flow,
    leg,
    await dial(flow, leg, { dialler, dialled, callerId: null }),
  );
  if (!bridge.ringing) throw notNow(NOT_AVAILABLE);
  assignStep(flow, leg, step);
}

/** Nobody is alerted to a ring that a colleague called off. */
export function cancelRinging(flow: Flow, leg: Leg): void {
  for (const participant of flow.call.participants) {
    if (leg.rungIds.includes(participant.extensionId)) participant.alertIfMissed = false;
  }
  stopRinging(flow, leg);
}

export async function addParty(flow: Flow, controller: Controller, to: string): Promise<void> {
  const { leg } = requireTalking(flow, controller.participant);
  if (membersOf(flow.call).length >= MAX_PEOPLE_IN_CALL) {
    throw notNow(`A call holds up to ${MAX_PEOPLE_IN_CALL} people.`);
  }
  recordEvent(flow, { type: 'partyAdded', by: named(controller.extension) });
  updateMember(flow.call, leg, { holding: false });
  await ringIntoBridge(flow, controller, leg, to);
}

/** Somebody who has left already is not a fault. */
export function dropParty(flow: Flow, { participant }: Controller, partyId: string): void {
  const { call } = flow;
  const own = requireSteadyLeg(flow, participant);
  const notYours = notNow('Only the person who added them can drop them.');

  const { ringing } = call.bridges.find((bridge) => bridge.ringing?.id === partyId) ?? {};
  if (ringing) {
    if (ringing.byLegId !== own.id) throw notYours;
    return cancelRinging(flow, own);
  }

  const members = membersOf(call);
  for (const { leg, addedBy } of members.filter((each) => partyIdOf(each) === partyId)) {
    const hasAdderLeft = addedBy && !members.some((each) => each.leg.extensionId === addedBy);
    if (addedBy !== participant.extensionId && !hasAdderLeft) throw notYours;
    dismiss(call, leg);
  }
}
