// ─── Call features: sending a call on without asking first ───────────────────

import { DESTINATION_KINDS } from '../../admin/destinationKinds';
import type { CallOrigin } from '../../model/call';
import type { Named } from '../../model/callEvent';
import type { Place } from '../../model/callHandling';
import { Refusal } from '../../refusal';
import type { Step } from '../../switchContract/steps';
import { dismiss, ensureBridge, updateMember } from '../bridging/bridges';
import { named, recordEvent } from '../flow/events';
import { findOwn, type Flow } from '../flow/flow';
import { assignStep, startAgain } from '../flow/legs';
import { partyOf } from '../flow/participants';
import { asOthersSee, requireDialled, requireExtension } from '../ringing/dialledNumbers';
import type { Dialler } from '../ringing/dialler';
import { asRefusal } from '../ringing/outside';
import { returnToSender } from '../ringing/unanswered';
import { NOT_AVAILABLE } from '../routing/deadEnds';
import { dial } from '../routing/dial';
import { proceed } from '../routing/proceed';
import { voicemailOf } from '../routing/voicemail';
import type { Next } from '../state/activity';
import type { Leg, Party } from '../state/call';
import { findParticipant } from '../state/selectors';
import { notNow, refuseIfOnCall, requireOneToOne, type Controller } from './controller';

/** Where a transfer leads. */
interface Route {
  /** What a colleague who is transferred sees meanwhile. */
  party: Party;
  start(leg: Leg): Next | Promise<Next>;
}

async function routeTo(flow: Flow, dialler: Dialler, to: string): Promise<Route> {
  const { dialled, party } = await requireDialled(flow, to);
  refuseIfOnCall(flow.call, party);
  const order = { dialler, dialled, callerId: null };
  return { party: asOthersSee(dialler, party), start: (leg) => dial(flow, leg, order) };
}

async function sendOn(flow: Flow, { extension }: Dialler, leg: Leg, route: Route): Promise<Step> {
  const { call } = flow;
  recordEvent(flow, { type: 'transferred', by: named(extension) });
  updateMember(call, leg, { addedBy: undefined });
  ensureBridge(call, leg).ringing = { id: leg.id, party: route.party, byLegId: leg.id };
  startAgain(leg, { transferredBy: extension.name });

  const step = await proceed(flow, leg, await route.start(leg));
  if (step.do === 'hangUp') throw notNow(NOT_AVAILABLE);

  // A queue, a menu or a box keeps the caller.
  const ringsPerson = leg.activity.kind === 'ringing' || leg.activity.kind === 'givingName';
  if (ringsPerson) leg.returnTo = named(extension);
  return step;
}

export function ringSender(
  flow: Flow,
  leg: Leg,
  sender: Named,
  from: CallOrigin['returnedFrom'],
): Promise<Step> {
  return proceed(flow, leg, returnToSender(flow, leg, sender, from));
}

/** For a sender who has hung up already, and so learns of a refusal by being rung back. */
export async function orRingSender(
  flow: Flow,
  { extension }: Dialler,
  leg: Leg,
  attempt: Promise<Step>,
): Promise<Step> {
  const step = await attempt.catch(asRefusal);
  if (!(step instanceof Refusal)) return step;

  const { code, message } = step;
  const participant = findParticipant(flow.call, extension.id);
  if (participant) participant.notice = message;
  recordEvent(flow, { type: 'refused', code, message }, extension.id);
  return ringSender(flow, leg, named(extension), 'transfer');
}

/** The sender's policy applies, whoever is on the leg. */
export async function sendToNumber(
  flow: Flow,
  sender: Dialler,
  leg: Leg,
  to: string,
): Promise<Step> {
  return sendOn(flow, sender, leg, await routeTo(flow, sender, to));
}

async function transferAlong(flow: Flow, controller: Controller, route: Route): Promise<void> {
  const { own, far } = requireOneToOne(flow, controller.participant);
  dismiss(flow.call, own.leg);
  assignStep(flow, far, await sendOn(flow, controller, far, route));
}

export async function transfer(flow: Flow, controller: Controller, to: string): Promise<void> {
  await transferAlong(flow, controller, await routeTo(flow, controller, to));
}

export async function transferToVoicemail(
  flow: Flow,
  controller: Controller,
  to: string,
): Promise<void> {
  const extension = await requireExtension(flow, to);
  const route = { party: partyOf(extension), start: () => voicemailOf(extension) };
  await transferAlong(flow, controller, route);
}

export async function transferToLine(flow: Flow, controller: Controller, to: Place): Promise<void> {
  const line = await findOwn(flow, DESTINATION_KINDS[to.kind].collectionOf, to.target);
  if (!line) throw notNow('That line no longer exists. Choose another.');
  await transferAlong(flow, controller, {
    party: { number: '', name: line.name },
    start: () => to,
  });
}
