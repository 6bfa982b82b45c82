// ─── Voicemail: the PIN that opens a box from any phone ──────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { boxSettingsOf, type VoicemailBox } from '#domain/model/voicemail';
import { pinGuessesAt, voicemailPinsOf } from '#domain/model/voicemailPin';
import { database, refTo } from '../core/database';
import { forgetAttempts } from '../core/rateLimit';
import { hashCode, newSalt } from '../core/secretCodes';

/** Also lifts a lock-out. Returns the time that the box's settings now show for the PIN. */
export async function setPin(companyId: string, boxId: string, pin: string): Promise<number> {
  const salt = newSalt();
  const pinHash = await hashCode(pin, salt);
  const pinSetAt = Date.now();
  await database
    .batch()
    .set(refTo(voicemailPinsOf(companyId), boxId), { salt, pinHash })
    .set(refTo(boxSettingsOf(companyId), boxId), { pinSetAt }, { merge: true })
    .commit();
  await forgetAttempts(pinGuessesAt(boxId).key);
  return pinSetAt;
}

export function cancelPin(transaction: Transaction, companyId: string, boxId: string): void {
  transaction.delete(refTo(voicemailPinsOf(companyId), boxId));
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
