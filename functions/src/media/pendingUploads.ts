// ─── Media: sweeping away uploads that nothing took ──────────────────────────

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { DocumentReference } from 'firebase-admin/firestore';

import {
  PENDING_UPLOADS,
  UPLOAD_GRACE_DAYS,
  type PendingUpload,
} from '#domain/model/pendingUpload';
import { uploadsPendingSince } from '#domain/queries/media';
import { Refusal } from '#domain/refusal';
import { database, findRows, refTo } from '../core/database';
import { documentIdFor } from './attachments';
import { removeObject } from './objectStore';
import { isInUse } from './usage';

const PAGE_SIZE = 50;
/** Well past the time limit on a request to the store. */
const LOCK_MS = 2 * millisecondsInMinute;

export function pendingUploadFor(key: string): DocumentReference<PendingUpload> {
  return refTo(PENDING_UPLOADS, documentIdFor(key));
}

/** Starts the file's grace period, or starts it again. A file never noted here is never swept. */
export async function notePendingUpload(key: string): Promise<void> {
  const document = pendingUploadFor(key);
  await database.runTransaction(async (transaction) => {
    const earlier = (await transaction.get(document)).data();
    if (earlier && earlier.lockedUntil > Date.now()) {
      throw new Refusal('unavailable', 'That file can’t be sent just now. Try again in a minute.');
    }
    transaction.set(document, { id: document.id, key, uploadedAt: Date.now(), lockedUntil: 0 });
  });
}

/** False if it has been uploaded again since it was read. */
function lock({ key, uploadedAt }: PendingUpload): Promise<boolean> {
  const document = pendingUploadFor(key);
  return database.runTransaction(async (transaction) => {
    if ((await transaction.get(document)).data()?.uploadedAt !== uploadedAt) return false;
    transaction.update(document, { lockedUntil: Date.now() + LOCK_MS });
    return true;
  });
}

/** A file in use is forgotten here: it is noted again, or goes, when its holder is deleted. */
async function sweep(upload: PendingUpload): Promise<void> {
  if (!(await lock(upload))) return;
  if (!(await isInUse(upload.key))) await removeObject(upload.key);
  await pendingUploadFor(upload.key).delete();
}

export async function sweepPendingUploads(): Promise<void> {
  const cutOff = Date.now() - UPLOAD_GRACE_DAYS * millisecondsInDay;
  const overdue = await findRows(uploadsPendingSince(cutOff), PAGE_SIZE);
  await Promise.all(overdue.map(sweep));
  if (overdue.length === PAGE_SIZE) await sweepPendingUploads();
}
