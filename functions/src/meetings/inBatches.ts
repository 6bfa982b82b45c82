// ─── Meetings: doing one thing for a crowd, a few at a time ──────────────────

import { logFailure } from '../core/log';

const BATCH_SIZE = 25;

/** One failure does not stop the rest. Returns how many there were. */
export async function inBatches<Item>(
  what: string,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<number> {
  let failures = 0;
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const results = await Promise.allSettled(items.slice(start, start + BATCH_SIZE).map(work));
    for (const result of results.filter((each) => each.status === 'rejected')) {
      logFailure(`${what} failed`, result.reason);
      failures += 1;
    }
  }
  return failures;
}
