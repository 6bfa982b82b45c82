// ─── Service: running a declared query once ──────────────────────────────────

import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query as narrow,
  startAfter,
  where,
  type Query as FirestoreQuery,
} from 'firebase/firestore';

import { filterForFirestore, type Query } from '#domain/collection';
import { appServices } from '../../config/appServices';
import { rowOf } from './documents';
import { refusalFor } from './firestoreFailure';

const ROWS_A_FETCH = 1000;

export function toFirestoreQuery<Row>(query: Query<Row>): FirestoreQuery {
  return narrow(
    collection(appServices().backend.firestore, query.from.path),
    ...(query.where ?? []).map((filter) => where(...filterForFirestore(filter))),
    ...(query.orderBy ?? []).map((ordering) => orderBy(...ordering)),
  );
}

export async function fetchRows<Row>(query: Query<Row>, most: number): Promise<Row[]> {
  try {
    const snapshot = await getDocsFromServer(narrow(toFirestoreQuery(query), limit(most)));
    return snapshot.docs.map((document) => rowOf<Row>(document));
  } catch (error) {
    throw refusalFor(error);
  }
}

/** For an export. The caller makes sure that the rows fit in memory. */
export async function fetchEveryRow<Row>(query: Query<Row>): Promise<Row[]> {
  const firstPage = narrow(toFirestoreQuery(query), limit(ROWS_A_FETCH));
  const rows: Row[] = [];
  try {
    for (let page = firstPage; ;) {
      const { docs } = await getDocsFromServer(page);
      rows.push(...docs.map((document) => rowOf<Row>(document)));
      if (docs.length < ROWS_A_FETCH) return rows;
      page = narrow(firstPage, startAfter(docs.at(-1)));
    }
  } catch (error) {
    throw refusalFor(error);
  }
}

export async function countRows<Row>(query: Query<Row>): Promise<number> {
  try {
    return (await getCountFromServer(toFirestoreQuery(query))).data().count;
  } catch (error) {
    throw refusalFor(error);
  }
}
