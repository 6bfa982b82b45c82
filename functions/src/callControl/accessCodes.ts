// ─── Call control: one-time codes for the access number ──────────────────────

import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

import { ACCESS_CODE_LENGTH } from '#domain/carrierAccess';
import type { AccessAttempt, CarrierAccess } from '#domain/carrierAccess';
import { ACCESS_CODES } from '#domain/model/mobileCodes';
import type { User } from '#domain/model/user';
import { accessNumbers, usersWithMobile } from '#domain/queries/calls';
import { Refusal } from '#domain/refusal';
import { database, findRow, findRows, refTo } from '../core/database';
import { forgetAttempts, takeAttempt } from '../core/rateLimit';
import { hashCode, isSameHash, randomCode } from '../core/secretCodes';

const CODES_PER_DEVICE = 10;
const CODES_PER_USER = 3 * CODES_PER_DEVICE;
const CODE_LIFE_MS = millisecondsInWeek;
const GUESSES = { attempts: 5, windowMs: millisecondsInHour };
/** Colleagues can share a mobile, such as one for whoever is on duty. */
const SHARERS_CONSIDERED = 10;

/** Salted with the mobile, so that a code is no use once its user has verified another. */
function hashFor({ id, mobileNumber }: User, code: string): Promise<string> {
  return hashCode(code, `${id}/${mobileNumber}`);
}

export async function issueAccessCodes(
  user: User,
  deviceId: string,
): Promise<CarrierAccess | null> {
  if (!user.mobileNumber) {
    throw new Refusal('failed-precondition', 'Verify your mobile number first.');
  }
  const [number] = await findRows(accessNumbers(user.companyId), 1);
  if (!number) return null;

  const codes = Array.from({ length: CODES_PER_DEVICE }, () => randomCode(ACCESS_CODE_LENGTH));
  const hashes = await Promise.all(codes.map((code) => hashFor(user, code)));
  const expiresAt = Date.now() + CODE_LIFE_MS;
  const issued = hashes.map((codeHash) => ({ deviceId, codeHash, expiresAt, spentBy: null }));

  await database.runTransaction(async (transaction) => {
    const stored = await findRow(ACCESS_CODES, user.id, transaction);
    const kept = stored?.codes.filter((code) => code.deviceId !== deviceId) ?? [];
    const newest = [...kept, ...issued].slice(-CODES_PER_USER);
    transaction.set(refTo(ACCESS_CODES, user.id), { codes: newest });
  });
  return { accessNumber: number.e164, codes, expiresAt };
}

async function spendCode(user: User, { code, legId }: AccessAttempt): Promise<boolean> {
  const hash = await hashFor(user, code);
  return database.runTransaction(async (transaction) => {
    const codes = (await findRow(ACCESS_CODES, user.id, transaction))?.codes ?? [];
    const match = codes.find(({ codeHash }) => isSameHash(codeHash, hash));
    if (!match || match.expiresAt <= Date.now()) return false;
    if (match.spentBy) return match.spentBy === legId;

    match.spentBy = legId;
    transaction.set(refTo(ACCESS_CODES, user.id), { codes });
    return true;
  });
}

export async function redeemAccessCode(attempt: AccessAttempt): Promise<string | undefined> {
  const { companyId, mobileNumber } = attempt;
  const users = await findRows(usersWithMobile(companyId, mobileNumber), SHARERS_CONSIDERED);

  // The guess is counted first, so that calls made side by side cannot outrun the lock-out.
  const key = `accessCode:${companyId}:${mobileNumber}`;
  if (users.length === 0 || !(await takeAttempt({ key, ...GUESSES }))) return undefined;

  for (const user of users) {
    if (!(await spendCode(user, attempt))) continue;
    await forgetAttempts(key);
    return user.id;
  }
  return undefined;
}
