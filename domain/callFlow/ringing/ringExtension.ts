// ─── Call flow: ringing an extension’s phones ────────────────────────────────

import type { Step } from '../../switchContract/steps';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { say } from '../flow/prompts';
import type { ExtensionRing } from '../state/activity';
import type { Leg } from '../state/call';
import { startRing } from './ringAttempts';
import { whoMayPickUp } from './teammates';

export async function ringExtension(
  flow: Flow,
  leg: Leg,
  ring: ExtensionRing,
  asksForKey: boolean,
): Promise<Step> {
  const devices = [...new Set(ring.targets.flatMap(({ device }) => device ?? []))];
  recordEvent(flow, { type: 'devicesRung', devices }, ring.targets[0]?.extensionId);
  leg.activity = { kind: 'ringing', otherwise: { kind: 'voicemailBox', target: ring.boxId } };
  const teammateIds = await whoMayPickUp(flow, leg, ring.targets);
  const step = await startRing(flow, leg, { ...ring, teammateIds });
  if (!asksForKey) return step;

  const introduction = leg.spokenName
    ? [...say('priv-callpending'), `recording:${leg.spokenName}`]
    : say('followme/no-recording');
  return { ...step, confirm: [...introduction, ...say('followme/options')] };
}
