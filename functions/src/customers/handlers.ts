// ─── Customers: operation handlers ───────────────────────────────────────────

import type { customersOperations } from '#domain/api/customers';
import type { Handlers } from '../core/handlers';
import { deleteCustomer, saveCustomer } from './editing';

export const customersHandlers: Handlers<typeof customersOperations> = {
  saveCustomer,
  deleteCustomer: ({ customerId }, user) => deleteCustomer(customerId, user),
};
