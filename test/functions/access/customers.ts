// ─── Access rows: customers ──────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { forAdmins, forOneself, type AccessRows } from '../../support/access';
import { someMobile } from '../../support/company';
import { addCustomer, ELEANOR } from '../../support/customers';

const somebody = () => ({ ...ELEANOR, numbers: [someMobile()] });

const list = () => ({ rows: [{ ...somebody(), line: 2 }] });

export const rows: AccessRows = {
  saveCustomer: { ...forOneself, input: () => ({ ...somebody(), id: randomUUID() }) },
  deleteCustomer: {
    ...forOneself,
    input: async ({ company }) => ({ customerId: (await addCustomer(company, somebody())).id }),
  },
  previewCustomerImport: { ...forAdmins, outsider: 'allowed', input: list },
  importCustomers: { ...forAdmins, outsider: 'allowed', input: list },
  exportCustomers: { ...forAdmins, outsider: 'allowed', input: () => ({ afterId: null }) },
};
