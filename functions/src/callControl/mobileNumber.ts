// ─── Call control: verifying a user's own mobile by text message ─────────────

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { MOBILE_CODE_LENGTH } from '#domain/api/callControl';
import { COMPANIES } from '#domain/model/company';
import { ACCESS_CODES, MOBILE_CHECKS, type MobileCheck } from '#domain/model/mobileCodes';
import { USERS, type User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { authoriseDestination, checkDestination } from '../calls/destinations';
import { database, findRow, refTo, requireRow } from '../core/database';
import { takeAttempt } from '../core/rateLimit';
import { hashCode, isSameHash, newSalt, randomCode } from '../core/secretCodes';
import { sendSms } from '../sms/sendSms';

const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const RESEND_SECONDS = 30;
const ONE_AT_A_TIME = { attempts: 1, windowMs: RESEND_SECONDS * 1000 };
const HOURLY_TEXTS = { attempts: 5, windowMs: millisecondsInHour };

export const NO_MOBILE = { mobileNumber: null, 'preferences.callMode': 'voip' } as const;

async function limitTexts(user: User, mobileNumber: string): Promise<void> {
  if (!(await takeAttempt({ key: `mobileCode:${user.id}:${mobileNumber}`, ...ONE_AT_A_TIME }))) {
    const message = `Wait ${RESEND_SECONDS} seconds before asking for another code.`;
    throw new Refusal('resource-exhausted', message);
  }
  // The number has a limit of its own, so that several accounts cannot flood one phone.
  for (const limited of [user.id, mobileNumber]) {
    if (await takeAttempt({ key: `mobileCode:${limited}`, ...HOURLY_TEXTS })) continue;
    throw new Refusal('resource-exhausted', 'Too many codes were sent. Try again in an hour.');
  }
}

export async function sendMobileCode(
  user: User,
  mobileNumber: string,
): Promise<{ resendInSec: number }> {
  const company = await requireRow('company', COMPANIES, user.companyId);
  checkDestination(company, mobileNumber, 'mobileNumber');
  await limitTexts(user, mobileNumber);
  await authoriseDestination(user, mobileNumber);

  const code = randomCode(MOBILE_CODE_LENGTH);
  const salt = newSalt();
  await refTo(MOBILE_CHECKS, user.id).set({
    mobileNumber,
    salt,
    codeHash: await hashCode(code, salt),
    triesLeft: TRIES_PER_CODE,
    expiresAt: Date.now() + CODE_LIFE_MINUTES * millisecondsInMinute,
  });
  const text = `${code} is your Dialfinch code. It expires in ${CODE_LIFE_MINUTES} minutes.`;
  await sendSms(mobileNumber, text);
  return { resendInSec: RESEND_SECONDS };
}

/** The try is counted before the code is compared, so that guesses side by side gain nothing. */
function takeTry(userId: string): Promise<MobileCheck> {
  return database.runTransaction(async (transaction) => {
    const check = await findRow(MOBILE_CHECKS, userId, transaction);
    if (!check || check.expiresAt <= Date.now()) {
      const message = 'That code has expired. Ask for a new one.';
      throw new Refusal('failed-precondition', message, { field: 'code' });
    }
    if (check.triesLeft === 0) {
      const message = 'Too many wrong tries. Ask for a new code.';
      throw new Refusal('resource-exhausted', message, { field: 'code' });
    }
    transaction.update(refTo(MOBILE_CHECKS, userId), { triesLeft: check.triesLeft - 1 });
    return check;
  });
}

export async function forgetMobileCodes(userId: string): Promise<void> {
  await database
    .batch()
    .delete(refTo(MOBILE_CHECKS, userId))
    .delete(refTo(ACCESS_CODES, userId))
    .commit();
}

export async function confirmMobileCode(user: User, code: string): Promise<void> {
  const { mobileNumber, salt, codeHash } = await takeTry(user.id);
  if (!isSameHash(await hashCode(code, salt), codeHash)) {
    const message = 'That code isn’t right. Check the text message.';
    throw new Refusal('invalid-argument', message, { field: 'code' });
  }
  await database
    .batch()
    .update(refTo(USERS, user.id), { mobileNumber })
    .delete(refTo(MOBILE_CHECKS, user.id))
    .commit();
}

export async function removeMobileNumber({ id }: User): Promise<void> {
  await refTo(USERS, id).update(NO_MOBILE);
  await forgetMobileCodes(id);
}
