// ─── Voicemail: the PIN that opens a box from any phone ──────────────────────

import { millisecondsInMinute } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import { companyCollection } from '#domain/collection';
import { boxSettingsOf, PIN_LOCK_OUT, type VoicemailBox } from '#domain/model/voicemail';
import { database, findRow, refTo } from '../core/database';
import { forgetAttempts, takeAttempt } from '../core/rateLimit';
import { hashCode, isSameHash, newSalt } from '../core/secretCodes';

export type PinVerdict = 'correct' | 'wrong' | 'locked' | 'unset';

const pinsOf = companyCollection<{ salt: string; pinHash: string }>('voicemailPins');

function attemptsKey(boxId: string): string {
  return `voicemailPin:${boxId}`;
}

/** Also lifts a lock-out. Returns the time that the box's settings now show for the PIN. */
export async function setPin(companyId: string, boxId: string, pin: string): Promise<number> {
  const salt = newSalt();
  const pinHash = await hashCode(pin, salt);
  const pinSetAt = Date.now();
  await database
    .batch()
    .set(refTo(pinsOf(companyId), boxId), { salt, pinHash })
    .set(refTo(boxSettingsOf(companyId), boxId), { pinSetAt }, { merge: true })
    .commit();
  await forgetAttempts(attemptsKey(boxId));
  return pinSetAt;
}

export function cancelPin(transaction: Transaction, companyId: string, boxId: string): void {
  transaction.delete(refTo(pinsOf(companyId), boxId));
  transaction.set(refTo(boxSettingsOf(companyId), boxId), { pinSetAt: null }, { merge: true });
}

/** Any member may know the PIN, and could go on listening with it after they had left the box. */
export function cancelPinIfAnyoneLeaves(
  transaction: Transaction,
  { id, companyId, memberExtensionIds }: VoicemailBox,
  stayingIds: string[],
): void {
  if (memberExtensionIds.every((member) => stayingIds.includes(member))) return;
  cancelPin(transaction, companyId, id);
}

export function removePin(companyId: string, boxId: string): Promise<void> {
  return database.runTransaction(async (transaction) => cancelPin(transaction, companyId, boxId));
}

export async function checkPin(companyId: string, boxId: string, pin: string): Promise<PinVerdict> {
  const stored = await findRow(pinsOf(companyId), boxId);
  if (!stored) return 'unset';

  // The attempt is counted first, so that guesses made side by side cannot outrun the lock-out.
  const key = attemptsKey(boxId);
  const windowMs = PIN_LOCK_OUT.minutes * millisecondsInMinute;
  if (!(await takeAttempt({ key, attempts: PIN_LOCK_OUT.misses, windowMs }))) return 'locked';

  if (!isSameHash(await hashCode(pin, stored.salt), stored.pinHash)) return 'wrong';
  await forgetAttempts(key);
  return 'correct';
}
