// ─── Core: typed access to Firestore and Auth ────────────────────────────────

import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query as FirestoreQuery,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import {
  collectionName,
  filterForFirestore,
  type Collection,
  type Query,
} from '#domain/collection';
import { Refusal } from '#domain/refusal';
import { toRow } from '#domain/row';

const app = initializeApp();

export const auth: Auth = getAuth(app);
export const database: Firestore = getFirestore(app);

export function refTo<Row>(collection: Collection<Row>, id: string): DocumentReference<Row> {
  return (database.collection(collection.path) as CollectionReference<Row>).doc(id);
}

export function rowOf<Row>(snapshot: DocumentSnapshot): Row {
  return toRow<Row>(snapshot.id, snapshot.data() ?? {}, Timestamp);
}

export async function findRow<Row>(
  collection: Collection<Row>,
  id: string,
  transaction?: Transaction,
): Promise<Row | undefined> {
  const reference = database.collection(collection.path).doc(id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? rowOf<Row>(snapshot) : undefined;
}

/** `what` names the thing in the refusal: "That extension no longer exists." */
export async function requireRow<Row>(
  what: string,
  collection: Collection<Row>,
  id: string,
  transaction?: Transaction,
): Promise<Row> {
  const row = await findRow(collection, id, transaction);
  if (!row) throw new Refusal('not-found', `That ${what} no longer exists.`);
  return row;
}

/** Those that exist, in one round trip. */
export async function rowsWithIds<Row>(
  collection: Collection<Row>,
  ids: string[],
  reader: Pick<Firestore, 'getAll'> = database,
): Promise<Row[]> {
  if (ids.length === 0) return [];
  const snapshots = await reader.getAll(
    ...ids.map((id) => database.collection(collection.path).doc(id)),
  );
  return snapshots.filter(({ exists }) => exists).map((snapshot) => rowOf<Row>(snapshot));
}

export function toFirestoreQuery<Row>(query: Query<Row>): FirestoreQuery {
  let built: FirestoreQuery = query.everywhere
    ? database.collectionGroup(collectionName(query.from))
    : database.collection(query.from.path);
  for (const filter of query.where ?? []) built = built.where(...filterForFirestore(filter));
  for (const ordering of query.orderBy ?? []) built = built.orderBy(...ordering);
  return built;
}

export async function findRows<Row>(
  query: Query<Row>,
  limit: number,
  transaction?: Transaction,
): Promise<Row[]> {
  const bounded = toFirestoreQuery(query).limit(limit);
  const snapshot = await (transaction ? transaction.get(bounded) : bounded.get());
  return snapshot.docs.map((document) => rowOf<Row>(document));
}
