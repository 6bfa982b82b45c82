// ─── Send queue: saving and deleting customers ───────────────────────────────

import type { Edited } from '#domain/admin/edit';
import type { CustomerInput } from '#domain/api/customers';
import type { Collection } from '#domain/collection';
import { newCustomer, numberRowsOf } from '#domain/customers/customerRows';
import { customerNumbersOf, customersOf, type Customer } from '#domain/model/customer';
import { createRow, patchRow, removeRow } from '../data/rowChanges';
import type { Sender } from '../sendQueue/sender';
import { perform } from '../server';

export interface RefusedSave {
  /** The queued item's. */
  id: string;
  input: Edited<CustomerInput>;
  failure: string;
}

/** Exists only on the device, so that a refused save is kept without passing for the customer. */
export const REFUSED_SAVES: Collection<RefusedSave> = { path: 'refusedCustomerSaves' };

const customerSave: Sender<Edited<CustomerInput>> = {
  send: (input) => perform('saveCustomer', input),
  changes(input, { id, account: { company }, failure }) {
    if (failure) return [createRow(REFUSED_SAVES, { id, input, failure })];

    const customer = newCustomer(input.id, input);
    const [customers, numbers] = [customersOf(company.id), customerNumbersOf(company.id)];
    return [
      createRow(customers, customer),
      patchRow(customers, customer.id, customer),
      ...numberRowsOf(customer).flatMap((number) => [
        createRow(numbers, number),
        patchRow(numbers, number.id, number, { onlyIf: [['customerId', '==', customer.id]] }),
      ]),
    ];
  },
};

const customerDeletion: Sender<Pick<Customer, 'id' | 'numbers'>> = {
  send: ({ id }) => perform('deleteCustomer', { customerId: id }),
  changes: ({ id, numbers }, { account: { company } }) => [
    removeRow(customersOf(company.id), id),
    ...numbers.map((e164) => removeRow(customerNumbersOf(company.id), e164)),
  ],
};

export const customerSenders = { customerSave, customerDeletion };
