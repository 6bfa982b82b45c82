// ─── Core: creating a document that a repeat may have made already ───────────

import { GrpcStatus } from 'firebase-admin/firestore';

import type { Collection, Identified } from '#domain/collection';
import { refTo } from './database';

/** False when it was there, in which case it is left as it is. */
export async function createOnce<Row extends Identified>(
  collection: Collection<Row>,
  row: Row,
): Promise<boolean> {
  try {
    await refTo(collection, row.id).create(row);
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
