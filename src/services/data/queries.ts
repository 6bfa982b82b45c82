// ─── Service: running a declared query once ──────────────────────────────────

import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query as narrow,
  where,
  type Query as FirestoreQuery,
} from 'firebase/firestore';

import { filterForFirestore, type Query } from '#domain/collection';
import { appServices } from '../../config/appServices';
import { rowOf } from './documents';
import { refusalFor } from './firestoreFailure';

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
