// ─── Call flow: asking an unknown caller's name before ringing ───────────────

import type { Extension } from '../../model/extension';
import { callsWith } from '../../queries/calls';
import type { Step } from '../../switchContract/steps';
import type { ExtensionRing, RingPlan } from '../activity';
import { note, type Behaviour, type Flow } from '../flow';
import { say } from '../prompts';
import { startRing } from '../rings';
import type { Leg } from '../state';
import { describeRinging } from './devices';

const NAME_SECONDS = 5;
const CALLS_CONSIDERED = 10;

/** Known callers are colleagues, and numbers that this extension has called or spoken to. */
async function isKnown({ setup, call }: Flow, leg: Leg, extensionId: string): Promise<boolean> {
  if (leg.extensionId) return true;
  if (!leg.party.number) return false;

  const query = callsWith(call.companyId, extensionId, leg.party.number);
  const earlier = await setup.list(query, CALLS_CONSIDERED);
  return earlier.some(({ direction, durationSec }) => direction === 'out' || durationSec > 0);
}

async function ringExtension(
  flow: Flow,
  leg: Leg,
  ring: ExtensionRing,
  asksForKey: boolean,
): Promise<Step> {
  note(flow, describeRinging(ring.targets), ring.targets[0]?.extensionId);
  leg.activity = { kind: 'ringing', otherwise: { kind: 'voicemailBox', target: ring.boxId } };
  const step = await startRing(flow, leg, ring);
  if (!asksForKey) return step;

  const introduction = leg.spokenName
    ? [...say('priv-callpending'), `recording:${leg.spokenName}`]
    : say('followme/no-recording');
  return { ...step, confirm: [...introduction, ...say('followme/options')] };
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
  const isScreened = extension.screeningOn && !(await isKnown(flow, leg, extension.id));
  if (!isScreened || leg.spokenName) {
    return ringExtension(flow, leg, ring, isScreened || alwaysAsksForKey);
  }

  note(flow, 'asked for the caller’s name');
  leg.activity = { kind: 'givingName', ring };
  return { do: 'record', sounds: say('priv-recordintro'), seconds: NAME_SECONDS };
}

export const givingName: Behaviour<'givingName'> = {
  finished: (flow, leg, { ring }) => ringExtension(flow, leg, ring, true),
};
