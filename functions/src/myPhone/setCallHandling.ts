// ─── My phone: a user's own status and call switches ─────────────────────────

import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallHandlingChange } from '#domain/api/myPhone';
import { COMPANIES } from '#domain/model/company';
import { extensionsOf, type Away } from '#domain/model/extension';
import type { User } from '#domain/model/user';
import type { Alert } from '#domain/push';
import { Refusal } from '#domain/refusal';
import { fieldsToStore, LONGEST_STATUS_MS, STATUS_TOO_LONG } from '#domain/status';
import { extensionIdOf } from '../core/caller';
import { database, findRow, refTo, requireRow } from '../core/database';
import { sendAlert } from '../push/send';
import { requireOwnGreeting } from '../voicemail/greeting';

/** Gives the id of the user who holds the covering extension. */
async function requireCover(
  coverId: string,
  caller: User,
  transaction: Transaction,
): Promise<string> {
  const cover = await findRow(extensionsOf(caller.companyId), coverId, transaction);
  if (cover?.userId && cover.userId !== caller.id) return cover.userId;
  throw new Refusal('failed-precondition', 'Choose another colleague to cover for you.');
}

async function tellCover(coverUserId: string, { from, until }: Away, caller: User): Promise<void> {
  const { timeZone } = await requireRow('company', COMPANIES, caller.companyId);
  const inWords = (at: number): string => format(at, 'EEE d MMM, HH:mm', { in: tz(timeZone) });
  const period = `${from ? `from ${inWords(from)} ` : ''}until ${inWords(until)}`;
  const alert: Alert = {
    title: `You’re covering for ${caller.displayName}`,
    body: `Their calls ring you ${period}.`,
    target: { opens: 'directChat', userId: caller.id },
  };
  await sendAlert([coverUserId], 'duty', alert, `cover/${caller.id}/${coverUserId}/${period}`);
}

/** An end that has passed is accepted, since the change may have waited on a phone that was offline. */
export async function setCallHandling(change: CallHandlingChange, caller: User): Promise<void> {
  const { away, doNotDisturbUntil } = change;
  const now = Date.now();
  if (Math.max(away?.until ?? 0, doNotDisturbUntil ?? 0) > now + LONGEST_STATUS_MS) {
    throw new Refusal('invalid-argument', STATUS_TOO_LONG);
  }

  const id = extensionIdOf(caller);
  const extensions = extensionsOf(caller.companyId);
  const coverUserId = await database.runTransaction(async (transaction) => {
    const { userId } = await requireRow('extension', extensions, id, transaction);
    if (userId !== caller.id) {
      throw new Refusal('permission-denied', 'This extension is no longer yours.');
    }
    if (away?.greetingId) await requireOwnGreeting(away.greetingId, caller, transaction);
    const covering = away?.coverId && (await requireCover(away.coverId, caller, transaction));
    transaction.update(refTo(extensions, id), { id, ...fieldsToStore(change) });
    return covering;
  });
  if (coverUserId && away && away.until > now) await tellCover(coverUserId, away, caller);
}
