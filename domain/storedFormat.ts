// ─── Domain: the versions of the format that data is stored in ───────────────

import type { Ordering, Query } from './collection';

/** Each format, named for what it added. Every later one has a step in functions/src/migrations. */
export const FORMATS = {
  firstRelease: 1,
  sortKeys: 2,
  queueBoxes: 3,
  unlistedLeavers: 4,
  appPresence: 5,
  jobs: 6,
  searchSpellings: 7,
  accountExtensions: 8,
  messageNumbers: 9,
  teamHandles: 10,
  chatIndexes: 11,
  partyKeys: 12,
  lastContacts: 13,
} as const;

export const CURRENT_FORMAT: number = Math.max(...Object.values(FORMATS));

export interface Versioned {
  /** Missing from what the first release stored. */
  formatVersion?: number;
  /** When the last complete migration of its data began. */
  migratedAt?: number;
}

export function formatOf({ formatVersion }: Versioned): number {
  return formatVersion ?? FORMATS.firstRelease;
}

/** Firestore leaves out rows that lack the field it sorts by, so until migrated they sort by name. */
export function sortedAsStored<Row>(
  company: Versioned,
  query: Query<Row>,
  nameField: keyof Row & string,
): Query<Row> {
  if (formatOf(company) >= FORMATS.sortKeys) return query;
  const orderBy = query.orderBy?.map(([field, direction]): Ordering<Row> => [
    field === 'sortKey' ? nameField : field,
    direction,
  ]);
  return { ...query, orderBy };
}
