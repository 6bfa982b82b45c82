// ─── Call flow: asking an unknown caller's name before ringing ───────────────

import type { Extension } from '../../model/extension';
import { callsWith } from '../../queries/calls';
import type { Step } from '../../switchContract/steps';
import { findCustomer } from '../flow/customers';
import { recordEvent } from '../flow/events';
import type { Behaviour, Flow } from '../flow/flow';
import { record } from '../flow/legs';
import { say } from '../flow/prompts';
import { ringExtension } from '../ringing/ringExtension';
import type { RingPlan } from '../state/activity';
import type { Leg } from '../state/call';

const NAME_SECONDS = 5;
const CALLS_CONSIDERED = 10;

/** Colleagues, customers, and numbers that this extension has called or spoken to. */
export async function isKnownCaller(flow: Flow, leg: Leg, extensionId: string): Promise<boolean> {
  if (leg.extensionId) return true;
  if (!leg.party.number) return false;
  if (await findCustomer(flow, leg.party.number)) return true;

  const query = callsWith(flow.call.companyId, extensionId, leg.party.number);
  const earlier = await flow.setup.list(query, CALLS_CONSIDERED);
  return earlier.some(({ direction, durationSec }) => direction === 'out' || durationSec > 0);
}

/** `extension` is the one that was called, whoever the plan rings for it. */
export async function screenAndRing(
  flow: Flow,
  leg: Leg,
  extension: Extension,
  plan: RingPlan,
  alwaysAsksForKey: boolean = false,
): Promise<Step> {
  const ring = { ...plan, boxId: extension.voicemailBoxId };
  const isScreened = extension.screeningOn && !(await isKnownCaller(flow, leg, extension.id));
  if (!isScreened || leg.spokenName) {
    return ringExtension(flow, leg, ring, isScreened || alwaysAsksForKey);
  }

  recordEvent(flow, { type: 'screened' });
  leg.activity = { kind: 'givingName', ring };
  return record(leg, { kind: 'spokenName' }, say('priv-recordintro'), NAME_SECONDS);
}

export const givingName: Behaviour<'givingName'> = {
  finished: (flow, leg, { ring }) => ringExtension(flow, leg, ring, true),
};
