// ─── API: customers ──────────────────────────────────────────────────────────

import { z } from 'zod';

import { editable } from '../admin/edit';
import { MAX_CUSTOMER_NUMBERS } from '../model/customer';
import { customerSchema } from '../schemas/customer';
import { idField } from '../schemas/fields';
import type { Operations } from './operation';

const customerInput = customerSchema.extend({
  id: idField,
  /** Other customers that become part of this one. */
  mergedIds: z.array(idField).max(MAX_CUSTOMER_NUMBERS).default([]),
});
export type CustomerInput = z.infer<typeof customerInput>;

/** The details of a refusal to take a number from the customer who has it. */
export const numberHolderDetails = z.object({ holderId: z.string(), holderName: z.string() });

export const customersOperations = {
  saveCustomer: { access: 'member', input: editable(customerInput) },
  deleteCustomer: { access: 'member', input: z.object({ customerId: idField }) },
} satisfies Operations;
