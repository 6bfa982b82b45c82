// ─── Call flow: closing legs that the switch has lost without a word ─────────

import type { Flow } from '../flow/flow';
import { endLeg } from '../flow/legs';
import type { Leg } from '../state/call';
import { isLive } from '../state/selectors';

/** The switch is asked this often, so a lost leg ended within this of its last sighting. */
const CHECK_INTERVAL_MS = 60_000;
/** An originated leg is in the call's state a moment before the switch has it. */
const ORIGINATION_GRACE_MS = 15_000;

function isBeingOriginated(leg: Leg, at: number): boolean {
  return leg.redirecting && leg.connectedAt === null && at - leg.startedAt < ORIGINATION_GRACE_MS;
}

export function closeVanishedLegs(flow: Flow, vanishedIds: string[]): void {
  const { call, at } = flow;
  // The switch has spoken of the call more recently than this check.
  if (call.lastSeenAt > at) return;

  const endedAt = Math.min(at, call.lastSeenAt + CHECK_INTERVAL_MS);
  for (const leg of call.legs) {
    if (!vanishedIds.includes(leg.id) || isBeingOriginated(leg, at)) continue;
    endLeg(flow, leg, Math.max(endedAt, leg.startedAt));
    // The call stops waiting to hear who answered this leg.
    for (const ring of leg.rings) ring.answered = ring.answererId !== null;
  }
  if (call.legs.some(isLive)) call.lastSeenAt = at;
}
