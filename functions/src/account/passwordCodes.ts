// ─── Account: the e-mailed codes that let someone choose a password ──────────

import { createHash, randomBytes } from 'node:crypto';

import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import {
  PASSWORD_CODE_PURPOSES,
  PASSWORD_CODES,
  type PasswordCode,
  type PasswordCodePurpose,
} from '#domain/model/passwordCode';
import { USERS, type User } from '#domain/model/user';
import { passwordCodesWithHash } from '#domain/queries/account';
import { Refusal } from '#domain/refusal';
import { database, findRow, findRows, refTo } from '../core/database';
import { settings } from '../core/settings';

const CODE_BYTES = 32;
const LIFE_MS: Record<PasswordCodePurpose, number> = {
  invitation: millisecondsInWeek,
  reset: millisecondsInHour,
};
const STALE_LINK = 'This link has expired or was already used. Ask for a new one.';

/** A code is far too long to guess, so a fast hash is enough. */
function hashOf(code: string): string {
  return createHash('sha256').update(code).digest('hex');
}

function codeFor(userId: string, purpose: PasswordCodePurpose): DocumentReference<PasswordCode> {
  return refTo(PASSWORD_CODES, `${userId}-${purpose}`);
}

/** A link to the app's "Choose a password" screen. It voids the last one for that purpose. */
export async function newPasswordLink(user: User, purpose: PasswordCodePurpose): Promise<string> {
  const code = randomBytes(CODE_BYTES).toString('hex');
  const document = codeFor(user.id, purpose);
  await document.set({
    id: document.id,
    userId: user.id,
    email: user.email,
    codeHash: hashOf(code),
    expiresAt: Date.now() + LIFE_MS[purpose],
  });
  return new URL(`/password?code=${code}`, settings().APP_URL).href;
}

export async function voidPasswordCodes(
  userId: string,
  purposes: readonly PasswordCodePurpose[] = PASSWORD_CODE_PURPOSES,
): Promise<void> {
  await Promise.all(purposes.map((purpose) => codeFor(userId, purpose).delete()));
}

export async function requireValidCode(
  code: string,
  transaction?: Transaction,
): Promise<{ stored: PasswordCode; user: User }> {
  const [stored] = await findRows(passwordCodesWithHash(hashOf(code)), 1, transaction);
  const user = stored && (await findRow(USERS, stored.userId, transaction));
  if (!stored || stored.expiresAt <= Date.now() || user?.email !== stored.email) {
    throw new Refusal('not-found', STALE_LINK);
  }
  return { stored, user };
}

/** Only one request gets to `work` with a code. If that fails, the link can be tried again. */
export async function spendCode(code: string, work: (user: User) => Promise<void>): Promise<void> {
  const { stored, user } = await database.runTransaction(async (transaction) => {
    const valid = await requireValidCode(code, transaction);
    transaction.delete(refTo(PASSWORD_CODES, valid.stored.id));
    return valid;
  });
  try {
    await work(user);
  } catch (error) {
    await refTo(PASSWORD_CODES, stored.id).create(stored);
    throw error;
  }
  await voidPasswordCodes(user.id);
}
