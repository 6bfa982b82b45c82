// ─── Core: counting attempts within a window ─────────────────────────────────

import { createHash } from 'node:crypto';

import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

import {
  RATE_WINDOWS,
  windowAfterAttempt,
  type RateLimit,
  type RateWindow,
} from '#domain/model/rateWindow';
import { database, findRow, refTo } from './database';

export function rateWindowId(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

export function rateWindowFor(key: string): DocumentReference<RateWindow> {
  return refTo(RATE_WINDOWS, rateWindowId(key));
}

/** Uses up one attempt. False when none is left. */
export function takeAttempt(limit: RateLimit): Promise<boolean> {
  const id = rateWindowId(limit.key);
  return database.runTransaction(async (transaction) => {
    const stored = await findRow(RATE_WINDOWS, id, transaction);
    const counted = windowAfterAttempt(stored, limit, Date.now());
    if (counted) transaction.set(refTo(RATE_WINDOWS, id), counted);
    return counted !== undefined;
  });
}

/** Gives back an attempt that failed through no fault of whoever made it. */
export async function returnAttempt(key: string): Promise<void> {
  await rateWindowFor(key).update({ used: FieldValue.increment(-1) });
}

/** Looks without using one up, for a limit that counts only failures. */
export async function hasAttemptLeft({ key, attempts }: RateLimit): Promise<boolean> {
  const stored = await findRow(RATE_WINDOWS, rateWindowId(key));
  return !stored || stored.endsAt <= Date.now() || stored.used < attempts;
}

export async function forgetAttempts(key: string): Promise<void> {
  await rateWindowFor(key).delete();
}
