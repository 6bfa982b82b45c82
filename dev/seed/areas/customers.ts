// ─── Seed: customers, with a few callers left for the user to save ───────────

import { randomUUID } from 'node:crypto';

import { newCustomer } from '#domain/customers/customerRows';
import type { CustomerDetails } from '#domain/model/customer';
import { database } from '#functions/src/core/database';
import { putCustomer } from '#functions/src/customers/customerWrites';
import { TEST_NUMBERS } from '../../testNumbers';
import type { Sample } from '../company';

const CUSTOMERS: CustomerDetails[] = [
  {
    name: 'Eleanor Hartley',
    organisation: 'Hartley & Finch',
    numbers: [TEST_NUMBERS.echo.e164, '+447700900318'],
    email: 'eleanor@hartleyfinch.example',
    detail: 'Drawing room refit. Best reached before noon.',
  },
  {
    name: 'Marlowe Joinery',
    organisation: '',
    numbers: [TEST_NUMBERS.tone.e164, '+441134960777'],
    email: 'workshop@marlowejoinery.example',
    detail: 'Ask for Owen. The second number is their fax.',
  },
  {
    name: 'Daniel Osei',
    organisation: '',
    numbers: ['+447700900461'],
    email: 'daniel.osei@post.example',
    detail: 'Waiting for a kitchen quote.',
  },
  {
    name: 'Sofia Marchetti',
    organisation: 'The Lantern Hotel',
    numbers: ['+442079460612'],
    email: 'sofia@lanternhotel.example',
    detail: 'Twelve guest rooms, due in spring.',
  },
  {
    name: 'Bríd Gallagher',
    organisation: 'Quayside Dental',
    numbers: ['+441614960205'],
    email: '',
    detail: '',
  },
];

export function seed({ company }: Pick<Sample, 'company'>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const details of CUSTOMERS) {
      putCustomer(transaction, company.id, newCustomer(randomUUID(), details));
    }
  });
}
