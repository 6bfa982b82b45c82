// ─── Call control: handing a call to somebody else ───────────────────────────

import type { Destination } from '../../model/callHandling';
import type { Next } from '../activity';
import { redirect } from '../commands';
import { note, type Flow } from '../flow';
import { voicemailOf } from '../inbound/voicemail';
import { findLeg, startAfresh } from '../legs';
import { findLine, partyOf } from '../lines';
import { asOthersSee, dial, requireDialled, requireExtension } from '../outbound/dialling';
import { proceed } from '../routing';
import type { Leg, Party } from '../state';
import { NOT_AVAILABLE, withdrawInvitation } from './guests';
import { invite } from './invitations';
import { notNow, refuseIfOnCall, requireFreeSeat, requireSteadyLeg } from './ownLine';
import type { Controller } from './ownLine';
import { dismiss, isMember, membersOf, unseat, type Member } from './seats';

function requireOneToOne(flow: Flow, { line }: Controller): { own: Member; far: Member } {
  const own = requireFreeSeat(flow, line);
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
  note(flow, `transferred by ${controller.extension.name}`);
  dismiss(flow, own);
  unseat(far);
  startAfresh(far);
  far.partnerId = null;

  const step = await proceed(flow, far, await route(far));
  if (step.do === 'hangUp') throw notNow(NOT_AVAILABLE);
  redirect(flow, [far, step]);

  const farLine = findLine(flow.call, far.extensionId);
  if (farLine) farLine.successor = asOthersSee(controller, party);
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

export async function askFirst(flow: Flow, controller: Controller, to: string): Promise<void> {
  requireOneToOne(flow, controller);
  await invite(flow, controller, 'consulted', to);
}

function isAsking({ call: { invitation } }: Flow, leg: Leg): leg is Member {
  return invitation?.role === 'consulted' && invitation.hostLegId === leg.id && isMember(leg);
}

export function completeTransfer(flow: Flow, { line, extension }: Controller): void {
  const { call } = flow;
  const own = requireSteadyLeg(flow, line);
  if (!isAsking(flow, own)) throw notNow('There is no transfer to complete.');
  const guest = findLeg(call, call.invitation?.guestLegId ?? null);
  if (!isMember(guest)) throw notNow('You can complete the transfer once they answer.');

  call.invitation = null;
  guest.seat.isHandedOver = true;
  note(flow, `transferred by ${extension.name}`);
  dismiss(flow, own);

  // The guest's log names the person whom they were handed, not the one who asked.
  const guestLine = findLine(call, guest.extensionId);
  const far = membersOf(call).find((member) => member !== guest);
  if (far && guestLine?.direction === 'in') guestLine.remote = far.party;
}

export function cancelTransfer(flow: Flow, { line }: Controller): void {
  const own = requireSteadyLeg(flow, line);
  if (isAsking(flow, own)) withdrawInvitation(flow, own);
  line.held = false;
}

export function refuseWhileAsking(flow: Flow, leg: Leg): void {
  if (isAsking(flow, leg)) throw notNow('Complete or cancel the transfer first.');
}
