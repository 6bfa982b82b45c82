// ─── Queries: customers ──────────────────────────────────────────────────────

import type { Query } from '../collection';
import { customersOf, type Customer } from '../model/customer';

/** An order that renaming cannot change, for paging through them all. */
export function customersById(companyId: string): Query<Customer> {
  return { from: customersOf(companyId), orderBy: [['id', 'asc']] };
}

export function customersByName(companyId: string): Query<Customer> {
  return { from: customersOf(companyId), orderBy: [['sortKey', 'asc']] };
}

export function customersWithSearchKey(companyId: string, key: string): Query<Customer> {
  return { ...customersByName(companyId), where: [['searchKeys', 'array-contains', key]] };
}

export function customersWithKeypadKey(companyId: string, key: string): Query<Customer> {
  return { ...customersByName(companyId), where: [['keypadKeys', 'array-contains', key]] };
}
