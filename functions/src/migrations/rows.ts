// ─── Migrations: going through stored rows, a page at a time ─────────────────

import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Query } from '#domain/collection';
import { database, rowOf, toFirestoreQuery } from '../core/database';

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

/**
 * Updates each row for which `changesFor` gives something. Such a row is read again in a
 * transaction, so that an edit made meanwhile is not undone.
 */
export async function updateEach<Row>(
  query: Query<Row>,
  changesFor: (row: Row) => Partial<Row> | undefined,
): Promise<void> {
  for await (const page of pagesOf(query)) {
    const due = page.filter((document) => changesFor(rowOf<Row>(document)));
    if (due.length === 0) continue;

    await database.runTransaction(async (transaction) => {
      for (const document of await transaction.getAll(...due.map(({ ref }) => ref))) {
        const changes = document.exists && changesFor(rowOf<Row>(document));
        if (changes) transaction.update(document.ref, changes);
      }
    });
  }
}
