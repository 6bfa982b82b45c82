// ─── Core: counting attempts within a window ─────────────────────────────────

import { createHash } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { RATE_WINDOWS, type RateWindow } from '#domain/model/rateWindow';
import { database, findRow, refTo } from './database';

export interface RateLimit {
  /** What is limited, and for whom. Only its hash is stored. */
  key: string;
  attempts: number;
  windowMs: number;
}

function windowId(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

export function rateWindowFor(key: string): DocumentReference<RateWindow> {
  return refTo(RATE_WINDOWS, windowId(key));
}

/** Uses up one attempt. False when none is left. */
export function takeAttempt({ key, attempts, windowMs }: RateLimit): Promise<boolean> {
  const id = windowId(key);
  return database.runTransaction(async (transaction) => {
    const now = Date.now();
    const stored = await findRow(RATE_WINDOWS, id, transaction);
    const { used, endsAt } =
      stored && stored.endsAt > now ? stored : { used: 0, endsAt: now + windowMs };
    if (used >= attempts) return false;

    transaction.set(refTo(RATE_WINDOWS, id), { used: used + 1, endsAt });
    return true;
  });
}

/** Looks without using one up, for a limit that counts only failures. */
export async function hasAttemptLeft({ key, attempts }: RateLimit): Promise<boolean> {
  const stored = await findRow(RATE_WINDOWS, windowId(key));
  return !stored || stored.endsAt <= Date.now() || stored.used < attempts;
}

export async function forgetAttempts(key: string): Promise<void> {
  await rateWindowFor(key).delete();
}
