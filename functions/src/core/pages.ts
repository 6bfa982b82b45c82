// ─── Core: reading every match of a query, a page at a time ──────────────────

import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Query } from '#domain/collection';
import { rowOf, toFirestoreQuery } from './database';
import { inBatches } from './inBatches';

const PAGE_SIZE = 200;

export async function* pagesOf<Row>(
  query: Query<Row>,
  after?: DocumentSnapshot,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const firstPage = toFirestoreQuery(query).limit(PAGE_SIZE);
  let { docs } = await (after ? firstPage.startAfter(after) : firstPage).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
  }
}

export async function findAllRows<Row>(query: Query<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const page of pagesOf(query)) rows.push(...page.map(rowOf<Row>));
  return rows;
}

/**
 * For companies, or rows inside them: gives `work` each company's share of each page. Companies
 * are taken several at a time, and one that fails is logged and holds up no other.
 */
export async function forEachCompanyIn<Row>(
  what: string,
  query: Query<Row>,
  work: (companyId: string, rows: [Row, ...Row[]]) => Promise<unknown>,
): Promise<void> {
  for await (const page of pagesOf(query)) {
    const shares = new Map<string, [Row, ...Row[]]>();
    for (const document of page) {
      const [, companyId = ''] = document.ref.path.split('/');
      const share = shares.get(companyId);
      if (share) share.push(rowOf(document));
      else shares.set(companyId, [rowOf(document)]);
    }
    await inBatches(
      what,
      [...shares],
      (share) => work(...share),
      ([companyId]) => ({ companyId }),
    );
  }
}
