// ─── Hooks: one customer, by id or by number ─────────────────────────────────

import {
  customerNumbersOf,
  customersOf,
  type Customer,
  type CustomerNumber,
} from '#domain/model/customer';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';

function useCustomer(customerId: string | null | undefined): LiveRow<Customer> {
  return useLiveDocument(customersOf(useAccount().company.id), customerId);
}

/** The name and organisation behind a stored number. Extensions and withheld numbers have none. */
export function useCustomerNumber(storedNumber: string | null): LiveRow<CustomerNumber> {
  const e164 = storedNumber?.startsWith('+') ? storedNumber : null;
  return useLiveDocument(customerNumbersOf(useAccount().company.id), e164);
}

/** The whole customer who has this number. `listedId` stands in while the number is looked up. */
export function useCustomerWithNumber(
  storedNumber: string | null,
  listedId?: string,
): LiveRow<Customer> {
  const number = useCustomerNumber(storedNumber);
  const customerId = number.loading ? listedId : number.row?.customerId;
  const customer = useCustomer(customerId);
  return customerId ? customer : { ...number, row: null };
}
