// ─── Call flow: a rule that forwards to a colleague or an outside number ─────

import { USAGE } from '../../destinationPolicy';
import type { AnsweringRule } from '../../model/answeringRule';
import type { Destination } from '../../model/callHandling';
import { Refusal } from '../../refusal';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { partyOf } from '../flow/participants';
import { readAhead } from '../flow/readAhead';
import { chooseCallerId } from '../ringing/callerIds';
import { findOwnNumber } from '../ringing/dialledNumbers';
import { asRefusal, planOutsideRing, type OutsideRing } from '../ringing/outside';
import type { Next, RingPlan } from '../state/activity';
import type { Leg } from '../state/call';
import { ringCallee, type Callee } from './callee';
import { destinationOfNumber, routeNumber } from './numbers';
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

/** Undefined when the call cannot go there; an event then says why. */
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
    recordEvent(flow, { type: 'forwarded' });
    return routeNumber(flow, leg, own);
  }
  if (isLoop) {
    recordEvent(flow, { type: 'forwardingLoop' });
    return undefined;
  }

  const plan = await planForwarding(flow, forwarding).catch(asRefusal);
  if (!(plan instanceof Refusal)) return ring(plan);
  const { code, message } = plan;
  recordEvent(flow, { type: 'forwardingRefused', code, message }, forwarding.occupant.extensionId);
  return undefined;
}

/** Where in the company a rule sends calls, whether it names the place or one of its numbers. */
export async function destinationOfRule(
  flow: Flow,
  { action, targetE164, targetId }: AnsweringRule,
): Promise<Destination | undefined> {
  if (action === 'forward' && targetE164) {
    const own = await findOwnNumber(flow, targetE164);
    return own && destinationOfNumber(own);
  }
  if (!targetId) return undefined;
  return { kind: action === 'queue' ? 'queue' : 'extension', target: targetId };
}

export function readAheadForwarding(flow: Flow, leg: Leg, callee: Callee): void {
  readAhead(
    hasComeBack(flow, leg),
    flow.setup.find(USAGE, callee.user.id),
    flow.call.calledNumber ?? chooseCallerId(flow, callee, null),
  );
}

export async function forwardOutside(
  flow: Flow,
  leg: Leg,
  callee: Callee,
  number: string,
): Promise<Next> {
  const { user, extension, owner, seconds } = callee;
  const forwarding: Forwarding = {
    number,
    seconds,
    // The number may be a personal mobile, so whoever answers is known by the extension.
    occupant: { party: partyOf(extension), extensionId: extension.id, device: 'mobile' },
    payerId: user.id,
    usualCallerId: () => chooseCallerId(flow, callee, null),
  };
  // Without the key, a business message could land in the mobile's personal voicemail.
  const asksForKey = number === user.mobileNumber && user.preferences.confirmCallBack;
  const next = await forwardToNumber(flow, leg, forwarding, (plan) =>
    ringCallee(flow, leg, callee, plan, asksForKey),
  );
  return next ?? voicemailOf(owner);
}
