// ─── Call records: how long some legs talked ─────────────────────────────────

import type { Leg } from '../state/call';

/** Legs overlap in a conference, and while a call moves between phones; that time counts once. */
export function talkSeconds(legs: Leg[]): number {
  const spans = legs.flatMap(({ connectedAt, endedAt }) =>
    connectedAt === null ? [] : { from: connectedAt, until: endedAt ?? connectedAt },
  );
  let total = 0;
  let countedUntil = 0;
  for (const { from, until } of spans.sort((a, b) => a.from - b.from)) {
    total += Math.max(0, until - Math.max(from, countedUntil));
    countedUntil = Math.max(countedUntil, until);
  }
  // Rounded up, so that only a call in which nobody spoke lasts no time.
  return Math.ceil(total / 1000);
}
