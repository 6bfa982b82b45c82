// ─── Service: what importing a list of customers would do ────────────────────

import type { ListedCustomer } from '#domain/customers/customerImportPlan';
import { readCustomers } from '#domain/customers/customerList';
import { customerSummary } from '#domain/customers/customerText';
import { countText } from '../../utils/countText';
import { perform } from '../server';
import {
  batchesOf,
  inLineOrder,
  type ListedRow,
  type ListPreview,
  type PickedList,
} from './listImport';

export async function previewCustomers(
  { table, headings }: PickedList,
  country: string,
): Promise<ListPreview> {
  const read = readCustomers(table, headings, country);
  const { ready, alreadyHere, bad } = await perform('previewCustomerImport', { rows: read.rows });
  const listed = (row: ListedCustomer): ListedRow => ({
    line: row.line,
    title: row.name,
    detail: customerSummary(row, country),
  });
  return {
    ready: ready.map(listed),
    alreadyHere: alreadyHere.map(listed),
    bad: inLineOrder(read.bad, bad),
    warnings: [],
    confirmLabel: `Add ${countText(ready.length, 'customer')}`,
    batches: batchesOf(ready, (rows) => perform('importCustomers', { rows })),
  };
}
