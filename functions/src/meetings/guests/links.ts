// ─── Guests: a meeting’s guest link ──────────────────────────────────────────

import { randomBytes } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { guestLinkAt, SECRET_BYTES } from '#domain/meetings/guestLink';
import { guestLinksOf } from '#domain/model/guest';
import { placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { database, findRow, refTo } from '../../core/database';
import { settings } from '../../core/settings';

const SECRETS_KEPT = 20;

/** The newest first. */
export async function findSecrets(
  transaction: Transaction,
  { companyId, id }: Meeting,
): Promise<string[]> {
  return (await findRow(guestLinksOf(companyId), id, transaction))?.secrets ?? [];
}

export function writeNewLink(
  transaction: Transaction,
  meeting: Meeting,
  earlierSecrets: string[],
): string {
  const { id, companyId } = meeting;
  const fresh = randomBytes(SECRET_BYTES).toString('hex');
  const secrets = [fresh, ...earlierSecrets].slice(0, SECRETS_KEPT);
  transaction.set(refTo(guestLinksOf(companyId), id), { ...placeOfMeeting(meeting), id, secrets });
  return guestLinkAt(settings().APP_URL, fresh);
}

/** A meeting gets its link when it is first asked for. */
export function guestLinkOf(meeting: Meeting): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const [secret] = await findSecrets(transaction, meeting);
    return secret
      ? guestLinkAt(settings().APP_URL, secret)
      : writeNewLink(transaction, meeting, []);
  });
}
