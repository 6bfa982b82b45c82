// ─── Customers: importing a list of them ─────────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import {
  planCustomerImport,
  type CustomerImportPlan,
  type ListedCustomer,
} from '#domain/customers/customerImportPlan';
import { newCustomer } from '#domain/customers/customerRows';
import type { BadRow } from '#domain/import/listRows';
import type { Company } from '#domain/model/company';
import { customerNumbersOf, customersOf } from '#domain/model/customer';
import type { User } from '#domain/model/user';
import { companyOf } from '../admin/lookups';
import { requireRoom } from '../core/allowances';
import { database, rowsWithIds } from '../core/database';
import { putCustomer } from './customerWrites';

async function planWithinCeiling(
  company: Company,
  rows: ListedCustomer[],
  transaction: Transaction,
): Promise<CustomerImportPlan> {
  const numbers = new Set(rows.flatMap((row) => row.numbers));
  const held = await rowsWithIds(customerNumbersOf(company.id), [...numbers], transaction);
  const plan = planCustomerImport(rows, held, company.country);
  if (plan.ready.length > 0) {
    await requireRoom(
      company,
      'customers',
      { from: customersOf(company.id) },
      transaction,
      plan.ready.length,
    );
  }
  return plan;
}

export async function previewCustomerImport(
  rows: ListedCustomer[],
  admin: User,
): Promise<CustomerImportPlan> {
  const company = await companyOf(admin);
  return database.runTransaction((reader) => planWithinCeiling(company, rows, reader), {
    readOnly: true,
  });
}

/** Judges the rows again, since colleagues may have saved customers since the preview. */
export async function importCustomers(
  rows: ListedCustomer[],
  admin: User,
): Promise<{ bad: BadRow[] }> {
  const company = await companyOf(admin);
  return database.runTransaction(async (transaction) => {
    const { ready, bad } = await planWithinCeiling(company, rows, transaction);
    for (const row of ready) putCustomer(transaction, company.id, newCustomer(randomUUID(), row));
    return { bad };
  });
}
