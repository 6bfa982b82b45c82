// ─── Customers: saving, merging and deleting ─────────────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import type { Edited } from '#domain/admin/edit';
import type { CustomerInput } from '#domain/api/customers';
import { newCustomer } from '#domain/customers/customerRows';
import { mergeCustomers } from '#domain/customers/mergeCustomers';
import type { Company } from '#domain/model/company';
import {
  customerNumbersOf,
  customersOf,
  MAX_CUSTOMER_NUMBERS,
  MAX_DETAIL_LENGTH,
  type CustomerDetails,
} from '#domain/model/customer';
import type { User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { Refusal } from '#domain/refusal';
import { customerSchema } from '#domain/schemas/customer';
import { companyOf } from '../admin/lookups';
import { mergeEdit, type EditRules } from '../admin/mergeEdit';
import { requireRoom } from '../core/allowances';
import { database, findRow, rowsWithIds } from '../core/database';
import { putCustomer, removeCustomer } from './customerWrites';

const CUSTOMER_EDIT: EditRules<CustomerDetails> = {
  names: {
    name: 'name',
    organisation: 'organisation',
    numbers: 'number',
    email: 'e-mail address',
    detail: 'detail',
  },
  lists: { numbers: String },
  quoted: ['name', 'organisation', 'email', 'detail'],
  schema: customerSchema,
};

async function requireNoOtherHolder(
  company: Company,
  numbers: string[],
  ownIds: string[],
  transaction: Transaction,
): Promise<void> {
  const held = await rowsWithIds(customerNumbersOf(company.id), numbers, transaction);
  const taken = held.find(({ customerId }) => !ownIds.includes(customerId));
  if (!taken) return;

  const message = `${displayNumber(taken.id, company.country)} is already saved for ${taken.name}.`;
  throw new Refusal('already-exists', message, {
    holderId: taken.customerId,
    holderName: taken.name,
  });
}

function requireMergeFits({ numbers, detail }: CustomerDetails): void {
  if (numbers.length > MAX_CUSTOMER_NUMBERS) {
    const message = `Together they have more than ${MAX_CUSTOMER_NUMBERS} numbers. Remove some first.`;
    throw new Refusal('failed-precondition', message);
  }
  if (detail.length > MAX_DETAIL_LENGTH) {
    throw new Refusal(
      'failed-precondition',
      'Together their details are too long. Shorten one first.',
    );
  }
}

export async function saveCustomer(input: Edited<CustomerInput>, user: User): Promise<void> {
  const company = await companyOf(user);
  const customers = customersOf(company.id);
  const ownIds = [...new Set([input.id, ...input.mergedIds])];

  await database.runTransaction(async (transaction) => {
    const replaced = await rowsWithIds(customers, ownIds, transaction);
    const before = replaced.find(({ id }) => id === input.id);
    // A repeat of the request that added them must not undo what has been edited since.
    if (before && !input.edit) return;

    const edited = mergeEdit(input, before, CUSTOMER_EDIT);
    const details = replaced.filter((other) => other !== before).reduce(mergeCustomers, edited);
    requireMergeFits(details);
    await requireNoOtherHolder(company, details.numbers, ownIds, transaction);
    if (replaced.length === 0) {
      await requireRoom(company, 'customers', { from: customers }, transaction);
    }

    for (const customer of replaced) removeCustomer(transaction, company.id, customer);
    putCustomer(transaction, company.id, newCustomer(input.id, details));
  });
}

export function deleteCustomer(customerId: string, { companyId }: User): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const customer = await findRow(customersOf(companyId), customerId, transaction);
    if (customer) removeCustomer(transaction, companyId, customer);
  });
}
