// ─── Call features: transfers made with a desk phone’s own key ───────────────

import { readFeatureCode } from '../../featureCodes';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { ensureBridge, joinBridge, leaveBridge } from '../bridging/bridges';
import { AWAIT_PEER } from '../bridging/connect';
import { moveLeg } from '../bridging/moveLeg';
import { dropLeg } from '../flow/commands';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { endLeg } from '../flow/legs';
import { editOtherCall, findOtherCall } from '../flow/otherCalls';
import type { DeviceDialler } from '../ringing/dialler';
import { closeRing } from '../ringing/ringAttempts';
import type { Leg } from '../state/call';
import { peerOf } from '../state/members';
import { colleagueOn, findLeg, isLive, legsOf } from '../state/selectors';
import { orRingSender, sendToNumber } from './blindTransfer';
import { parkLeg } from './park';

function isPull(leg: Leg): boolean {
  return isLive(leg) && leg.step?.do === 'bridge' && Boolean(leg.step.awaitsAudio);
}

/** The phone has let go of `leg`, which asks where `to` leads. */
export async function followBlindReferral(
  flow: Flow,
  referrer: DeviceDialler,
  leg: Leg,
  to: string,
): Promise<Step> {
  const { extension, device } = referrer;
  const ownLegs = legsOf(flow.call, extension.id);
  closeRing(flow, leg, 'done');

  // The user's app has been told to take this leg, and nothing can stop it now.
  if (device === 'desk' && ownLegs.some(isPull)) {
    leg.activity = { kind: 'talking', ifUnconnected: extension.id };
    return AWAIT_PEER;
  }

  for (const own of ownLegs) {
    leaveBridge(flow.call, own);
    if (own.device === device) endLeg(flow, own);
    else dropLeg(flow, own);
  }
  leg.connection = { kind: 'ownSteps' };

  const feature = readFeatureCode(to);
  const attempt =
    feature?.name === 'park' || feature?.name === 'parkSlot'
      ? parkLeg(flow, referrer, leg, Number(feature.argument) || undefined)
      : sendToNumber(flow, referrer, leg, to);
  return orRingSender(flow, referrer, leg, attempt);
}

/** One of the two calls that a desk phone has joined. */
interface Side {
  flow: Flow;
  desk: Leg;
  far: Leg;
}

async function mergeCalls(kept: Side, merged: Side): Promise<void> {
  const { flow, desk, far } = kept;
  const sender = colleagueOn(desk);
  for (const side of [kept, merged]) {
    leaveBridge(side.flow.call, side.desk);
    endLeg(side.flow, side.desk);
  }
  if (sender) recordEvent(flow, { type: 'transferred', by: sender });

  const arrival = { remote: far.party, origin: { transferredBy: sender?.name } };
  const moved = await moveLeg(merged.flow, flow, merged.far, arrival);
  recordEvent(flow, { type: 'answered', by: colleagueOn(moved), device: moved.device });
  // The two hear each other already, but only a new step tells the switch whose leg this is now.
  joinBridge(flow.call, ensureBridge(flow.call, far), moved);
  // They are a pair on the switch, so they must be redirected together, wherever each goes next.
  moved.connection = { kind: 'direct', peerId: desk.id };
}

/** `desk` has ended by joining its two calls. The first of them goes on, with both far legs. */
export async function followAttendedReferral(
  flow: Flow,
  desk: Leg,
  { joinedCallId, joinedLegId }: EventOf<'ended'>,
): Promise<void> {
  const far = peerOf(flow.call, desk);
  const joined = await findOtherCall(flow, joinedCallId);
  if (!far || !isLive(far) || !joined) return;

  const otherFlow = editOtherCall(flow, joined);
  const otherFar = findLeg(otherFlow.call, joinedLegId);
  const otherDesk = otherFar && isLive(otherFar) && peerOf(otherFlow.call, otherFar);
  if (!otherDesk || otherDesk.extensionId !== desk.extensionId) return;

  const here = { flow, desk, far };
  const there = { flow: otherFlow, desk: otherDesk, far: otherFar };
  await (desk.startedAt <= otherDesk.startedAt ? mergeCalls(here, there) : mergeCalls(there, here));
}
