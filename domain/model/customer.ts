// ─── Model: Customer, a contact that the whole company shares ────────────────

import { companyCollection } from '../collection';

export const MAX_CUSTOMER_NUMBERS = 10;
export const MAX_DETAIL_LENGTH = 300;

/** What people type. Text that was left blank is empty. */
export interface CustomerDetails {
  name: string;
  organisation: string;
  /** In E.164, at least one. A number belongs to one customer. */
  numbers: string[];
  email: string;
  detail: string;
}

export interface Customer extends CustomerDetails {
  id: string;
  sortKey: string;
  searchKeys: string[];
  keypadKeys: string[];
}

export const customersOf = companyCollection<Customer>('customers');

/** Keyed by E.164 number, which keeps numbers unique and makes naming a caller a single read. */
export interface CustomerNumber {
  id: string;
  customerId: string;
  name: string;
  organisation: string;
}

export const customerNumbersOf = companyCollection<CustomerNumber>('customerNumbers');
