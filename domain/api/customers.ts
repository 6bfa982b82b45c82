// ─── API: customers ──────────────────────────────────────────────────────────

import { z } from 'zod';

import { editable } from '../admin/edit';
import type { CustomerImportPlan } from '../customers/customerImportPlan';
import { IMPORT_BATCH_SIZE, MAX_IMPORT_ROWS } from '../import/listFormat';
import type { BadRow } from '../import/listRows';
import { MAX_CUSTOMER_NUMBERS, type CustomerDetails } from '../model/customer';
import { customerSchema } from '../schemas/customer';
import { idField } from '../schemas/fields';
import { returns, type Operations } from './operation';

const customerInput = customerSchema.extend({
  id: idField,
  /** Other customers that become part of this one. */
  mergedIds: z.array(idField).max(MAX_CUSTOMER_NUMBERS).default([]),
});
export type CustomerInput = z.infer<typeof customerInput>;

/** The details of a refusal to take a number from the customer who has it. */
export const numberHolderDetails = z.object({ holderId: z.string(), holderName: z.string() });

const listedCustomers = z.array(customerSchema.extend({ line: z.number().int().positive() }));

export interface CustomerPage {
  customers: CustomerDetails[];
  /** Asks for the next page. Null after the last. */
  nextAfterId: string | null;
}

export const customersOperations = {
  saveCustomer: { access: 'member', input: editable(customerInput) },
  deleteCustomer: { access: 'member', input: z.object({ customerId: idField }) },
  previewCustomerImport: {
    access: 'admin',
    input: z.object({ rows: listedCustomers.max(MAX_IMPORT_ROWS) }),
    output: returns<CustomerImportPlan>(),
  },
  importCustomers: {
    access: 'admin',
    input: z.object({ rows: listedCustomers.max(IMPORT_BATCH_SIZE) }),
    output: returns<{ bad: BadRow[] }>(),
  },
  exportCustomers: {
    access: 'admin',
    input: z.object({ afterId: idField.nullable() }),
    output: returns<CustomerPage>(),
  },
} satisfies Operations;
