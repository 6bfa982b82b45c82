// ─── Call flow: closing legs that the switch has lost without a word ─────────

import { dropLeg } from '../flow/commands';
import type { Flow } from '../flow/flow';
import { endLeg } from '../flow/legs';
import type { Call, Leg } from '../state/call';
import { isLive } from '../state/selectors';
import { behaviourOf } from './behaviours';
import { tellOfCutOff } from './cutOff';

/** The switch is asked this often, so a lost leg ended within this of its last sighting. */
const CHECK_INTERVAL_MS = 60_000;
/** An originated leg is in the call's state a moment before the switch has it. */
const ORIGINATION_GRACE_MS = 15_000;

function isBeingOriginated(leg: Leg, at: number): boolean {
  return leg.redirecting && leg.connectedAt === null && at - leg.startedAt < ORIGINATION_GRACE_MS;
}

async function tellOfLoss(flow: Flow, leg: Leg): Promise<void> {
  await behaviourOf(leg.activity.kind).lost?.(flow, leg, leg.activity);
}

async function closeLeg(flow: Flow, leg: Leg, endedAt: number): Promise<void> {
  if (isLive(leg)) {
    endLeg(flow, leg, Math.max(endedAt, leg.startedAt));
    await tellOfLoss(flow, leg);
  }
  // The call stops waiting to hear who answered this leg.
  for (const ring of leg.rings) ring.answered = ring.answererId !== null;
}

/** `lastCheckedAt` is when the switch was last found to have every call that is still open. */
export async function closeVanishedLegs(
  flow: Flow,
  vanishedIds: string[],
  lastCheckedAt: number = 0,
): Promise<void> {
  const { call, at } = flow;
  // The switch has spoken of the call more recently than this check.
  if (call.lastSeenAt > at) return;

  const endedAt = Math.min(at, Math.max(call.lastSeenAt, lastCheckedAt) + CHECK_INTERVAL_MS);
  for (const leg of call.legs) {
    if (!vanishedIds.includes(leg.id) || isBeingOriginated(leg, at)) continue;
    await closeLeg(flow, leg, endedAt);
  }
}

/** Closes a call whose switch was found dead at `foundAt`. */
export async function cutOffCall(flow: Flow, foundAt: number): Promise<void> {
  const { legs, lastSeenAt } = flow.call;
  if (lastSeenAt > foundAt) return;

  const live = legs.filter(isLive);
  for (const leg of live) leg.isEndGuessed = true;
  for (const leg of legs) await closeLeg(flow, leg, foundAt);
  if (live.length > 0) await tellOfCutOff(flow, live, foundAt);
}

export async function abandonCall(flow: Flow): Promise<void> {
  for (const leg of flow.call.legs.filter(isLive)) {
    dropLeg(flow, leg);
    await tellOfLoss(flow, leg);
  }
}

export async function abandonIfOverdue(flow: Flow): Promise<void> {
  const isOverdue = (leg: Leg): boolean =>
    flow.at > (behaviourOf(leg.activity.kind).deadline?.(leg, leg.activity) ?? Infinity);
  if (flow.call.legs.filter(isLive).some(isOverdue)) await abandonCall(flow);
}

/** True of a call that was closed before the switch had said what came of it. */
export function awaitsResult({ legs }: Call): boolean {
  return legs.some(
    ({ activity, isEndGuessed }) => isEndGuessed || behaviourOf(activity.kind).takeResult,
  );
}
