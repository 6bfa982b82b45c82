// ─── Hook: one row, from a list at hand or else from the server ──────────────

import type { Collection, Identified } from '#domain/collection';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';

/** Looks among `rows` first, so that whatever a list has shown also opens offline. */
export function useListedRow<Row extends Identified>(
  rows: Row[],
  collection: Collection<Row>,
  id: string | undefined,
): LiveRow<Row> {
  const listed = rows.find((row) => row.id === id);
  const fetched = useLiveDocument(collection, listed ? null : id);
  return listed ? { ...fetched, row: listed } : fetched;
}
