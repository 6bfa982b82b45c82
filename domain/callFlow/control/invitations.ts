// ─── Call control: ringing a third person ────────────────────────────────────

import { note, type Flow } from '../flow';
import { assignStep, startAfresh } from '../legs';
import { dial, requireDialled } from '../outbound/dialling';
import { proceed } from '../routing';
import { NOT_AVAILABLE, withdrawInvitation } from './guests';
import { notNow, refuseIfOnCall, requireFreeSeat, requireSteadyLeg } from './ownLine';
import type { Controller } from './ownLine';
import { dismiss, membersOf } from './seats';
import type { Invitation } from './state';

const MAX_PEOPLE_IN_CALL = 10;

/** The user's own leg does the ringing, so the guest's answering rules apply as to any call. */
export async function invite(
  flow: Flow,
  controller: Controller,
  role: Invitation['role'],
  to: string,
): Promise<void> {
  const { call } = flow;
  const { line, extension } = controller;
  const host = requireFreeSeat(flow, line);
  const { dialled, party } = await requireDialled(flow, to);
  refuseIfOnCall(call, party);
  if (membersOf(call).length >= MAX_PEOPLE_IN_CALL) {
    throw notNow(`A call holds up to ${MAX_PEOPLE_IN_CALL} people.`);
  }

  const id = `guest${call.commandCount}`;
  call.invitation = { id, role, party, hostLegId: host.id, guestLegId: null };
  for (const { seat } of membersOf(call)) seat.isHandedOver = false;
  line.held = role === 'consulted';
  note(flow, `${extension.name} ${role === 'added' ? 'added someone' : 'asked about a transfer'}`);

  startAfresh(host);
  const order = { dialler: controller, dialled, callerId: null, otherwise: null };
  const step = await proceed(flow, host, await dial(flow, host, order));
  if (!call.invitation) throw notNow(NOT_AVAILABLE);
  assignStep(flow, host, step);
}

/** Somebody who has left already is not a fault. */
export function dropParticipant(flow: Flow, { line }: Controller, participantId: string): void {
  const { call } = flow;
  const own = requireSteadyLeg(flow, line);
  const notYours = notNow('Only the person who added them can drop them.');

  if (call.invitation?.id === participantId) {
    if (call.invitation.hostLegId !== own.id) throw notYours;
    return withdrawInvitation(flow, own);
  }

  const members = membersOf(call);
  for (const member of members.filter(({ seat }) => seat.id === participantId)) {
    const { invitedBy } = member.seat;
    const hasHostLeft = invitedBy && !members.some(({ extensionId }) => extensionId === invitedBy);
    if (invitedBy !== line.extensionId && !hasHostLeft) throw notYours;
    dismiss(flow, member);
  }
}
