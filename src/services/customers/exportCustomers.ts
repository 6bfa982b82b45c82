// ─── Service: every customer as a CSV file ───────────────────────────────────

import { format } from 'date-fns/format';

import { customerTable } from '#domain/customers/customerList';
import type { CustomerDetails } from '#domain/model/customer';
import { Refusal } from '#domain/refusal';
import { byName } from '#domain/search';
import { shareCsv } from '../media/shareCsv';
import { perform } from '../server';

async function customersAfter(afterId: string | null): Promise<CustomerDetails[]> {
  const { customers, nextAfterId } = await perform('exportCustomers', { afterId });
  return nextAfterId ? customers.concat(await customersAfter(nextAfterId)) : customers;
}

export async function exportCustomers(): Promise<void> {
  const customers = await customersAfter(null);
  if (customers.length === 0) throw new Refusal('not-found', 'There are no customers to export.');
  await shareCsv(
    `Customers ${format(Date.now(), 'yyyy-MM-dd')}`,
    customerTable(customers.sort(byName)),
  );
}
