// ─── Call control: one-time codes for the access number ──────────────────────

import { millisecondsInWeek } from 'date-fns/constants';

import { ACCESS_CODE_LENGTH } from '#domain/carrierAccess';
import type { CarrierAccess } from '#domain/carrierAccess';
import { ACCESS_CODES, accessCodeSalt } from '#domain/model/mobileCodes';
import type { User } from '#domain/model/user';
import { accessNumbers } from '#domain/queries/calls';
import { Refusal } from '#domain/refusal';
import { database, findRow, findRows, refTo } from '../core/database';
import { hashCode, randomCode } from '../core/secretCodes';

const CODES_PER_DEVICE = 10;
const CODES_PER_USER = 3 * CODES_PER_DEVICE;
const CODE_LIFE_MS = millisecondsInWeek;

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
  const hashes = await Promise.all(codes.map((code) => hashCode(code, accessCodeSalt(user))));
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
