// ─── Customers: storing one together with its numbers ────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { numberRowsOf } from '#domain/customers/customerRows';
import { customerNumbersOf, customersOf, type Customer } from '#domain/model/customer';
import { refTo } from '../core/database';

export function putCustomer(transaction: Transaction, companyId: string, customer: Customer): void {
  transaction.set(refTo(customersOf(companyId), customer.id), customer);
  for (const number of numberRowsOf(customer)) {
    transaction.set(refTo(customerNumbersOf(companyId), number.id), number);
  }
}

export function removeCustomer(
  transaction: Transaction,
  companyId: string,
  { id, numbers }: Customer,
): void {
  transaction.delete(refTo(customersOf(companyId), id));
  for (const e164 of numbers) transaction.delete(refTo(customerNumbersOf(companyId), e164));
}
