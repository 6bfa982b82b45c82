// ─── Customers: the documents that are stored for one ────────────────────────

import type { Customer, CustomerDetails, CustomerNumber } from '../model/customer';
import { keypadKeysFor, sortKeyOf } from '../search';
import { customerSearchKeysFor } from './customerSearch';

export function detailsOf({
  name,
  organisation,
  numbers,
  email,
  detail,
}: CustomerDetails): CustomerDetails {
  return { name, organisation, numbers, email, detail };
}

export function newCustomer(id: string, details: CustomerDetails): Customer {
  return {
    ...detailsOf(details),
    id,
    sortKey: sortKeyOf(details.name),
    searchKeys: customerSearchKeysFor(details),
    keypadKeys: keypadKeysFor(`${details.name} ${details.organisation}`),
  };
}

export function numberRowsOf({ id, name, organisation, numbers }: Customer): CustomerNumber[] {
  return numbers.map((e164) => ({ id: e164, customerId: id, name, organisation }));
}
