// ─── Customers: the name behind a number, outside a call ─────────────────────

import { customerNumbersOf } from '#domain/model/customer';
import { findRow } from '../core/database';

/** Null for a stranger, an extension or a withheld number. */
export async function customerNameOf(companyId: string, number: string): Promise<string | null> {
  if (!number.startsWith('+')) return null;
  return (await findRow(customerNumbersOf(companyId), number))?.name ?? null;
}
