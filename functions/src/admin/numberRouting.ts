// ─── Admin: keeps a number's route and its receptionist in step ──────────────

import { receptionistsOf } from '#domain/model/callHandling';
import { PHONE_NUMBERS, type PhoneNumber } from '#domain/model/phoneNumber';
import { numbersAssignedTo } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { findRow, findRows, refTo } from '../core/database';
import type { Scope } from './changeLog';

export async function requireOwnNumber(
  { companyId, transaction }: Scope,
  e164: string,
): Promise<PhoneNumber> {
  const number = await findRow(PHONE_NUMBERS, e164, transaction);
  if (number?.companyId !== companyId) {
    throw new Refusal('not-found', 'That number isn’t one of your company’s.');
  }
  return number;
}

/** Call it when a number leaves its receptionist, who then goes by another of theirs, or none. */
export async function detachFromReceptionist(
  { companyId, transaction }: Scope,
  { id, route, assignedTo }: PhoneNumber,
): Promise<void> {
  if (route !== 'receptionist' || !assignedTo) return;
  const receptionist = await findRow(receptionistsOf(companyId), assignedTo, transaction);
  if (receptionist?.numberId !== id) return;

  const numbers = await findRows(numbersAssignedTo(companyId, assignedTo), 2, transaction);
  const numberId = numbers.find((other) => other.id !== id)?.id ?? null;
  transaction.update(refTo(receptionistsOf(companyId), assignedTo), { numberId });
}
