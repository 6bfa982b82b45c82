// ─── Core: leaving voicemails or faxes to the purge ──────────────────────────

import type { Query } from '#domain/collection';
import { database, toFirestoreQuery } from './database';

const PAGE_SIZE = 400;

/** `kept` must match only what is not deleted yet. */
export async function markAllDeleted<Row extends { deleted: boolean }>(
  kept: Query<Row>,
): Promise<void> {
  const { docs } = await toFirestoreQuery(kept).limit(PAGE_SIZE).get();
  const batch = database.batch();
  docs.forEach(({ ref }) => batch.update(ref, { deleted: true, deletedAt: Date.now() }));
  await batch.commit();
  if (docs.length === PAGE_SIZE) await markAllDeleted(kept);
}
