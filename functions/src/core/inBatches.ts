// ─── Core: doing one thing for a crowd, a few at a time ──────────────────────

import { inGroupsOf } from '#domain/admin/groups';
import { logFailure } from './log';

const BATCH_SIZE = 25;

/** One failure does not stop the rest. Gives the items that failed. */
export async function inBatches<Item>(
  what: string,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
  idsToLog?: (item: Item) => Record<string, string>,
): Promise<Item[]> {
  const failed: Item[] = [];
  for (const batch of inGroupsOf(BATCH_SIZE, items)) {
    await Promise.all(
      batch.map((item) =>
        work(item).catch((error: unknown) => {
          logFailure(`${what} failed`, error, idsToLog?.(item));
          failed.push(item);
        }),
      ),
    );
  }
  return failed;
}
