// ─── Calls: applying the destination policy outside a call ───────────────────

import { destinationRefusal, USAGE, usageAfter } from '#domain/destinationPolicy';
import { COMPANIES, type Company } from '#domain/model/company';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { database, findRow, refTo, requireRow } from '../core/database';

/** For a number that is being saved, not used: refuses a barred one, and counts nothing. */
export function checkDestination(company: Company, e164: string, field?: string): void {
  const refusal = destinationRefusal(company, e164);
  if (refusal) throw new Refusal(refusal.code, refusal.message, field ? { field } : {});
}

/** Refuses a barred number or a spent allowance; otherwise counts one fax or text message. */
export async function authoriseDestination(
  user: User,
  e164: string,
  field?: string,
): Promise<void> {
  const company = await requireRow('company', COMPANIES, user.companyId);
  checkDestination(company, e164, field);

  await database.runTransaction(async (transaction) => {
    const use = { payerId: user.id, e164, at: Date.now() };
    const changed = await usageAfter(company, use, (id) => findRow(USAGE, id, transaction));
    for (const [id, usage] of changed) transaction.set(refTo(USAGE, id), usage);
  });
}
