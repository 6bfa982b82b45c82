// ─── Customers: what importing each row of a list would do ───────────────────

import type { BadRow, Numbered } from '../import/listRows';
import type { CustomerDetails, CustomerNumber } from '../model/customer';
import { displayNumber } from '../phoneDisplay';

export type ListedCustomer = CustomerDetails & Numbered;

export interface CustomerImportPlan {
  ready: ListedCustomer[];
  alreadyHere: ListedCustomer[];
  bad: BadRow[];
}

/** An import only adds. A row is already here when one customer has all of its numbers. */
export function planCustomerImport(
  rows: ListedCustomer[],
  held: CustomerNumber[],
  country: string,
): CustomerImportPlan {
  const plan: CustomerImportPlan = { ready: [], alreadyHere: [], bad: [] };
  const holders = new Map(held.map((holder) => [holder.id, holder]));
  const firstLines = new Map<string, number>();

  function problemWith(e164: string): string {
    const number = displayNumber(e164, country);
    const holder = holders.get(e164);
    return holder
      ? `${number} is already saved for ${holder.name}.`
      : `${number} is also in row ${firstLines.get(e164)}.`;
  }

  for (const row of rows) {
    const { line, name, numbers } = row;
    const holderIds = new Set(numbers.map((e164) => holders.get(e164)?.customerId));
    const taken = numbers.find((e164) => holders.has(e164) || firstLines.has(e164));

    if (holderIds.size === 1 && !holderIds.has(undefined)) {
      plan.alreadyHere.push(row);
    } else if (taken) {
      plan.bad.push({ line, label: name, problem: problemWith(taken) });
    } else {
      plan.ready.push(row);
      for (const e164 of numbers) firstLines.set(e164, line);
    }
  }
  return plan;
}
