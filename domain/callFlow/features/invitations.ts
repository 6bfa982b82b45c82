// ─── Call control: ringing a third person ────────────────────────────────────

import { dismiss, membersOf } from '../bridging/seats';
import { named, recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { assignStep, startAfresh } from '../flow/legs';
import { requireDialled } from '../ringing/dialledNumbers';
import { dial } from '../routing/dial';
import { proceed } from '../routing/proceed';
import type { Invitation } from '../state/seat';
import { notNow, refuseIfOnCall, requireFreeSeat, requireSteadyLeg } from './controller';
import type { Controller } from './controller';
import { NOT_AVAILABLE, withdrawInvitation } from './guests';

const MAX_PEOPLE_IN_CALL = 10;

/** The user's own leg does the ringing, so the guest's answering rules apply as to any call. */
export async function invite(
  flow: Flow,
  controller: Controller,
  role: Invitation['role'],
  to: string,
): Promise<void> {
  const { call } = flow;
  const { participant, extension } = controller;
  const host = requireFreeSeat(flow, participant);
  const { dialled, party } = await requireDialled(flow, to);
  refuseIfOnCall(call, party);
  if (membersOf(call).length >= MAX_PEOPLE_IN_CALL) {
    throw notNow(`A call holds up to ${MAX_PEOPLE_IN_CALL} people.`);
  }

  const id = `guest${call.commandCount}`;
  call.invitation = { id, role, party, hostLegId: host.id, guestLegId: null };
  for (const { seat } of membersOf(call)) seat.isHandedOver = false;
  participant.held = role === 'consulted';
  recordEvent(flow, { type: role === 'added' ? 'partyAdded' : 'consulted', by: named(extension) });

  startAfresh(host);
  const order = { dialler: controller, dialled, callerId: null, otherwise: null };
  const step = await proceed(flow, host, await dial(flow, host, order));
  if (!call.invitation) throw notNow(NOT_AVAILABLE);
  assignStep(flow, host, step);
}

/** Somebody who has left already is not a fault. */
export function dropParty(flow: Flow, { participant }: Controller, partyId: string): void {
  const { call } = flow;
  const own = requireSteadyLeg(flow, participant);
  const notYours = notNow('Only the person who added them can drop them.');

  if (call.invitation?.id === partyId) {
    if (call.invitation.hostLegId !== own.id) throw notYours;
    return withdrawInvitation(flow, own);
  }

  const members = membersOf(call);
  for (const member of members.filter(({ seat }) => seat.id === partyId)) {
    const { invitedBy } = member.seat;
    const hasHostLeft = invitedBy && !members.some(({ extensionId }) => extensionId === invitedBy);
    if (invitedBy !== participant.extensionId && !hasHostLeft) throw notYours;
    dismiss(flow, member);
  }
}
