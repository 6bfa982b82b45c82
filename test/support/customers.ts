// ─── Test support: customers ─────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { detailsOf, newCustomer } from '#domain/customers/customerRows';
import type { CustomerDetails } from '#domain/model/customer';
import { customersByName } from '#domain/queries/customers';
import { database, findRows } from './server';
import { putCustomer } from '#functions/src/customers/customerWrites';

export const ELEANOR: CustomerDetails = {
  name: 'Eleanor Hartley',
  organisation: '',
  numbers: ['+447700900123'],
  email: '',
  detail: '',
};

export async function addCustomer(company: { id: string }, details: Partial<CustomerDetails> = {}) {
  const customer = newCustomer(randomUUID(), { ...ELEANOR, ...details });
  await database.runTransaction(async (writes) => putCustomer(writes, company.id, customer));
  return customer;
}

export async function customersIn(company: { id: string }) {
  return (await findRows(customersByName(company.id), 100)).map(detailsOf);
}
