// ─── Access rows: customers ──────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { forOneself, type AccessRows } from '../../support/access';
import { someMobile } from '../../support/company';
import { addCustomer, ELEANOR } from '../../support/customers';

const somebody = () => ({ ...ELEANOR, numbers: [someMobile()] });

export const rows: AccessRows = {
  saveCustomer: { ...forOneself, input: () => ({ ...somebody(), id: randomUUID() }) },
  deleteCustomer: {
    ...forOneself,
    input: async ({ company }) => ({ customerId: (await addCustomer(company, somebody())).id }),
  },
};
