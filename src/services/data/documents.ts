// ─── Service: reading and writing single documents ───────────────────────────

import {
  addDoc,
  collection as collectionAt,
  deleteDoc,
  doc,
  getDocFromServer,
  onSnapshot,
  setDoc,
  Timestamp,
  updateDoc,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type UpdateData,
  type WithFieldValue,
} from 'firebase/firestore';

import type { Collection, Identified } from '#domain/collection';
import type { Refusal } from '#domain/refusal';
import { toRow } from '#domain/row';
import { appServices } from '../../config/appServices';
import { refusalFor } from './firestoreFailure';

export interface Observer<Value> {
  next(value: Value): void;
  fail(refusal: Refusal): void;
}

function refTo(collection: Collection<unknown>, id: string): DocumentReference {
  return doc(appServices().backend.firestore, collection.path, id);
}

function refuse(error: unknown): never {
  throw refusalFor(error);
}

export function rowOf<Row>(snapshot: DocumentSnapshot): Row {
  return toRow<Row>(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }) ?? {}, Timestamp);
}

/** Gives null for a document that the server says does not exist. */
export function watchDocument<Row>(
  collection: Collection<Row>,
  id: string,
  observer: Observer<Row | null>,
): () => void {
  return onSnapshot(
    refTo(collection, id),
    { includeMetadataChanges: true },
    (snapshot) => {
      const { fromCache } = snapshot.metadata;
      if (snapshot.exists()) observer.next(rowOf<Row>(snapshot));
      else if (!fromCache) observer.next(null);
    },
    (error) => observer.fail(refusalFor(error)),
  );
}

export async function fetchDocument<Row>(
  collection: Collection<Row>,
  id: string,
): Promise<Row | null> {
  const snapshot = await getDocFromServer(refTo(collection, id)).catch(refuse);
  return snapshot.exists() ? rowOf<Row>(snapshot) : null;
}

// These four settle only when the server answers, so offline work goes through the send queue.

/** For a create that is never retried. Gives the new document's id. */
export async function addDocument<Row>(
  { path }: Collection<Row>,
  fields: Omit<Row, 'id'>,
): Promise<string> {
  const collection = collectionAt(appServices().backend.firestore, path);
  return (await addDoc(collection, fields as DocumentData).catch(refuse)).id;
}

/** The row brings its own id, so that a retry cannot add it twice. */
export function putDocument<Row extends Identified>(
  collection: Collection<Row>,
  row: WithFieldValue<Row> & Identified,
): Promise<void> {
  return setDoc(refTo(collection, row.id), row as DocumentData).catch(refuse);
}

export function changeDocument<Row>(
  collection: Collection<Row>,
  id: string,
  changes: UpdateData<Row>,
): Promise<void> {
  return updateDoc(refTo(collection, id), changes as DocumentData).catch(refuse);
}

export function removeDocument(collection: Collection<unknown>, id: string): Promise<void> {
  return deleteDoc(refTo(collection, id)).catch(refuse);
}
