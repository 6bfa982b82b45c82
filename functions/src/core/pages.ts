// ─── Core: reading every match of a query, a page at a time ──────────────────

import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Query } from '#domain/collection';
import { toFirestoreQuery } from './database';

const PAGE_SIZE = 200;

export async function* pagesOf<Row>(query: Query<Row>): AsyncGenerator<QueryDocumentSnapshot[]> {
  const firstPage = toFirestoreQuery(query).limit(PAGE_SIZE);
  let { docs } = await firstPage.get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
  }
}
