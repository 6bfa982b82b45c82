// ─── Call control: handing a call to somebody else ───────────────────────────

import type { Destination } from '../../model/callHandling';
import { dismiss, isMember, membersOf, unseat, type Member } from '../bridging/seats';
import { redirect } from '../flow/commands';
import { named, recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { startAfresh } from '../flow/legs';
import { partyOf } from '../flow/participants';
import { asOthersSee, requireDialled, requireExtension } from '../ringing/dialledNumbers';
import { dial } from '../routing/dial';
import { proceed } from '../routing/proceed';
import { voicemailOf } from '../routing/voicemail';
import type { Next } from '../state/activity';
import type { Leg, Party } from '../state/call';
import { findLeg, findParticipant } from '../state/selectors';
import { notNow, refuseIfOnCall, requireFreeSeat, requireSteadyLeg } from './controller';
import type { Controller } from './controller';
import { NOT_AVAILABLE, withdrawInvitation } from './guests';
import { invite } from './invitations';

function requireOneToOne(flow: Flow, { participant }: Controller): { own: Member; far: Member } {
  const own = requireFreeSeat(flow, participant);
  const [far, ...more] = membersOf(flow.call).filter((member) => member !== own);
  if (!far || more.length > 0) throw notNow('Only a call between two people can be transferred.');
  return { own, far };
}

async function sendOn(
  flow: Flow,
  controller: Controller,
  party: Party,
  route: (far: Leg) => Next | Promise<Next>,
): Promise<void> {
  const { own, far } = requireOneToOne(flow, controller);
  recordEvent(flow, { type: 'transferred', by: named(controller.extension) });
  dismiss(flow, own);
  unseat(far);
  startAfresh(far);
  far.partnerId = null;

  const step = await proceed(flow, far, await route(far));
  if (step.do === 'hangUp') throw notNow(NOT_AVAILABLE);
  redirect(flow, [far, step]);

  const farParticipant = findParticipant(flow.call, far.extensionId);
  if (farParticipant) farParticipant.successor = asOthersSee(controller, party);
}

/** Unanswered, it ends in the colleague's voicemail, or comes back from an outside number. */
export async function transfer(flow: Flow, controller: Controller, to: string): Promise<void> {
  const { dialled, party } = await requireDialled(flow, to);
  refuseIfOnCall(flow.call, party);

  const otherwise: Destination = { kind: 'extension', target: controller.extension.id };
  const order = { dialler: controller, dialled, callerId: null, otherwise };
  await sendOn(flow, controller, party, (far) => dial(flow, far, order));
}

export async function transferToVoicemail(
  flow: Flow,
  controller: Controller,
  to: string,
): Promise<void> {
  const extension = await requireExtension(flow, to);
  await sendOn(flow, controller, partyOf(extension), () => voicemailOf(extension));
}

export async function attendedTransfer(
  flow: Flow,
  controller: Controller,
  to: string,
): Promise<void> {
  requireOneToOne(flow, controller);
  await invite(flow, controller, 'consulted', to);
}

function isAsking({ call: { invitation } }: Flow, leg: Leg): leg is Member {
  return invitation?.role === 'consulted' && invitation.hostLegId === leg.id && isMember(leg);
}

export function completeTransfer(flow: Flow, { participant, extension }: Controller): void {
  const { call } = flow;
  const own = requireSteadyLeg(flow, participant);
  if (!isAsking(flow, own)) throw notNow('There is no transfer to complete.');
  const guest = findLeg(call, call.invitation?.guestLegId ?? null);
  if (!isMember(guest)) throw notNow('You can complete the transfer once they answer.');

  call.invitation = null;
  guest.seat.isHandedOver = true;
  recordEvent(flow, { type: 'transferred', by: named(extension) });
  dismiss(flow, own);

  // The guest's log names the person whom they were handed, not the one who asked.
  const guestParticipant = findParticipant(call, guest.extensionId);
  const far = membersOf(call).find((member) => member !== guest);
  if (far && guestParticipant?.direction === 'in') guestParticipant.remote = far.party;
}

export function cancelTransfer(flow: Flow, { participant }: Controller): void {
  const own = requireSteadyLeg(flow, participant);
  if (isAsking(flow, own)) withdrawInvitation(flow, own);
  participant.held = false;
}

export function refuseWhileAsking(flow: Flow, leg: Leg): void {
  if (isAsking(flow, leg)) throw notNow('Complete or cancel the transfer first.');
}
