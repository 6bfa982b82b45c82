// ─── Call flow: a rule that forwards to a colleague or an outside number ─────

import type { AnsweringRule } from '../../model/answeringRule';
import { Refusal } from '../../refusal';
import type { Next, RingPlan } from '../activity';
import { note, type Flow } from '../flow';
import { partyOf } from '../lines';
import { chooseCallerId } from '../outbound/callerIds';
import type { Dialler } from '../outbound/dialler';
import { findOwnNumber } from '../outbound/dialling';
import { asRefusal, planOutsideRing, type OutsideRing } from '../outbound/outside';
import type { Leg } from '../state';
import { destinationOfNumber, routeNumber } from './numbers';
import { screenAndRing } from './screening';
import { voicemailOf } from './voicemail';

export interface Forwarding extends Omit<OutsideRing, 'callerId'> {
  payerId: string;
  /** The business number to show when the caller did not ring one. */
  usualCallerId(): Promise<string>;
}

/** A forwarded call that is diverted back to the company arrives showing its own number. */
async function hasComeBack(flow: Flow, { extensionId, party }: Leg): Promise<boolean> {
  return !extensionId && Boolean(party.number && (await findOwnNumber(flow, party.number)));
}

async function planForwarding(flow: Flow, forwarding: Forwarding): Promise<RingPlan> {
  const callerId = flow.call.calledNumber ?? (await forwarding.usualCallerId());
  return planOutsideRing(flow, forwarding.payerId, { ...forwarding, callerId });
}

/** Undefined when the call cannot go there; its path then says why. */
export async function forwardToNumber(
  flow: Flow,
  leg: Leg,
  forwarding: Forwarding,
  ring: (plan: RingPlan) => Promise<Next>,
): Promise<Next | undefined> {
  const [own, isLoop] = await Promise.all([
    findOwnNumber(flow, forwarding.number),
    hasComeBack(flow, leg),
  ]);
  if (own && destinationOfNumber(own)) {
    note(flow, 'forwarded');
    return routeNumber(flow, leg, own);
  }
  if (isLoop) {
    note(flow, 'forwarding loop');
    return undefined;
  }

  const plan = await planForwarding(flow, forwarding).catch(asRefusal);
  if (!(plan instanceof Refusal)) return ring(plan);
  note(flow, `not forwarded: ${plan.message}`, forwarding.occupant.extensionId);
  return undefined;
}

export async function forward(
  flow: Flow,
  leg: Leg,
  owner: Dialler,
  { targetE164, targetId, ringSeconds }: AnsweringRule,
): Promise<Next> {
  const { user, extension } = owner;
  if (!targetE164) {
    note(flow, 'forwarded');
    return targetId ? { kind: 'extension', target: targetId } : voicemailOf(extension);
  }

  const forwarding: Forwarding = {
    number: targetE164,
    seconds: ringSeconds,
    // The number may be a personal mobile, so whoever answers is known by the extension.
    occupant: { party: partyOf(extension), extensionId: extension.id, device: 'mobile' },
    payerId: user.id,
    usualCallerId: () => chooseCallerId(flow, owner, null),
  };
  // Without the key, a business message could land in the mobile's personal voicemail.
  const asksForKey = targetE164 === user.mobileNumber && user.preferences.confirmCallBack;
  const next = await forwardToNumber(flow, leg, forwarding, (plan) =>
    screenAndRing(flow, leg, extension, plan, asksForKey),
  );
  return next ?? voicemailOf(extension);
}
