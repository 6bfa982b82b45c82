// ─── History: who last spoke to a number ─────────────────────────────────────

import { lastContactsOf, type LastContact } from '#domain/model/history';
import { database, findRow, refTo } from '../core/database';

/** Safe to repeat and in any order, since only a later conversation replaces the stored one. */
export function recordContact(
  companyId: string,
  { number, by, at }: Omit<LastContact, 'id'>,
): Promise<void> {
  const contacts = lastContactsOf(companyId);
  return database.runTransaction(async (transaction) => {
    const stored = await findRow(contacts, number, transaction);
    if (stored && stored.at >= at) return;
    transaction.set(refTo(contacts, number), { id: number, number, by, at });
  });
}
