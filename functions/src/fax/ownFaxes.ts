// ─── Fax: what a user does with the ones in their list ───────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import type { InputOf } from '#domain/api/catalogue';
import { faxPagesKey } from '#domain/fax/keys';
import { FAX_FILE_TYPES } from '#domain/fax/limits';
import { canBeRetried } from '#domain/fax/outcome';
import { extensionsOf } from '#domain/model/extension';
import { faxesOf, newFax, type Fax } from '#domain/model/fax';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { authoriseDestination } from '../calls/destinations';
import { extensionIdOf } from '../core/caller';
import { database, findRow, refTo, requireRow } from '../core/database';
import { copyObject } from '../media/objectStore';
import { queueAttempt } from './dialling';
import { deliverToExtension } from './receiving';
import { senderNumbersOf } from './senderNumbers';

async function requireOwnFax(faxId: string, user: User, transaction?: Transaction): Promise<Fax> {
  const fax = await findRow(faxesOf(user.companyId), faxId, transaction);
  if (fax?.extensionId !== extensionIdOf(user)) {
    throw new Refusal('not-found', 'That fax no longer exists.');
  }
  return fax;
}

/** Deleting twice keeps the first date, so a repeat does not put off the purge. */
export function markFax({ faxId, marks }: InputOf<'markFax'>, user: User): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const fax = { ...(await requireOwnFax(faxId, user, transaction)), ...marks };
    const deletedAt = fax.deleted ? (fax.deletedAt ?? Date.now()) : null;
    transaction.update(refTo(faxesOf(user.companyId), faxId), { ...marks, deletedAt });
  });
}

export async function retryFax(
  { faxId, failedAttemptId }: InputOf<'retryFax'>,
  user: User,
): Promise<void> {
  const isMeant = (fax: Fax): boolean => canBeRetried(fax) && fax.attemptId === failedAttemptId;

  const failed = await requireOwnFax(faxId, user);
  if (!isMeant(failed)) return;
  const { shown } = await senderNumbersOf(user);
  await authoriseDestination(user, failed.remoteE164);

  await database.runTransaction(async (transaction) => {
    const fax = await requireOwnFax(faxId, user, transaction);
    if (isMeant(fax)) queueAttempt(transaction, fax, shown);
  });
}

/** The colleague gets a copy of their own, which outlives the original. */
export async function forwardFax(
  { faxId, copyId, extensionId }: InputOf<'forwardFax'>,
  user: User,
): Promise<void> {
  const { companyId } = user;
  const [original, ownExtension, earlier] = await Promise.all([
    requireOwnFax(faxId, user),
    requireRow('extension', extensionsOf(companyId), extensionIdOf(user)),
    findRow(faxesOf(companyId), copyId),
    requireRow('extension', extensionsOf(companyId), extensionId),
  ]);
  if (earlier) return;
  if (!original.mediaKey) throw new Refusal('failed-precondition', 'That fax has no pages.');

  const identity = { id: copyId, companyId, extensionId };
  const mediaKey = faxPagesKey(identity, 'pdf');
  await copyObject(original.mediaKey, mediaKey, FAX_FILE_TYPES.pdf);

  const wasReceived = original.direction === 'in';
  await deliverToExtension(
    newFax({
      ...identity,
      direction: 'in',
      status: 'received',
      remoteE164: wasReceived ? original.remoteE164 : ownExtension.number,
      error: wasReceived ? original.error : null,
      pages: original.pages,
      mediaKey,
      forwardedBy: user.displayName,
      createdAt: Date.now(),
    }),
  );
}
