// ─── Customers: operation handlers ───────────────────────────────────────────

import type { customersOperations } from '#domain/api/customers';
import type { Handlers } from '../core/handlers';
import { deleteCustomer, saveCustomer } from './editing';
import { exportCustomers } from './exporting';
import { importCustomers, previewCustomerImport } from './importing';

export const customersHandlers: Handlers<typeof customersOperations> = {
  saveCustomer,
  deleteCustomer: ({ customerId }, user) => deleteCustomer(customerId, user),
  previewCustomerImport: ({ rows }, admin) => previewCustomerImport(rows, admin),
  importCustomers: ({ rows }, admin) => importCustomers(rows, admin),
  exportCustomers: ({ afterId }, admin) => exportCustomers(afterId, admin),
};
