// ─── Media: purging deleted items with their files ───────────────────────────

import { millisecondsInDay } from 'date-fns/constants';

import type { Query } from '#domain/collection';
import { KEPT_AFTER_DELETION_DAYS } from '#domain/model/voicemail';
import { rowOf, toFirestoreQuery } from '../core/database';
import { removeObject } from './objectStore';

const PAGE_SIZE = 50;

/** Removes every match. Files go first, so a run that fails leaves a document for the next to find. */
export async function eraseAll<Row>(
  query: Query<Row>,
  mediaKeysOf: (row: Row) => string[] = () => [],
): Promise<void> {
  const { docs } = await toFirestoreQuery(query).limit(PAGE_SIZE).get();
  await Promise.all(
    docs.map(async (document) => {
      await Promise.all(mediaKeysOf(rowOf<Row>(document)).map(removeObject));
      await document.ref.delete();
    }),
  );
  if (docs.length === PAGE_SIZE) await eraseAll(query, mediaKeysOf);
}

export function purgeDeleted<Row>(
  deletedBefore: (instant: number) => Query<Row>,
  mediaKeysOf: (row: Row) => string[],
): Promise<void> {
  const cutOff = Date.now() - KEPT_AFTER_DELETION_DAYS * millisecondsInDay;
  return eraseAll(deletedBefore(cutOff), mediaKeysOf);
}
