// ─── Routes: customers ───────────────────────────────────────────────────────

import type { CustomerEditorParams } from '../../components/customers/customerForm';
import { CustomerEditorScreen } from '../../screens/customers/CustomerEditorScreen';
import { HistoryScreen } from '../../screens/customers/HistoryScreen';
import { route } from '../route';

export const customersRoutes = {
  CustomerEditor: route<CustomerEditorParams | undefined>('customer', () => CustomerEditorScreen),
  /** A list that knows whose the number is gives `customerId`, which saves a round trip. */
  History: route<{ number: string; customerId?: string }>('history/:number', () => HistoryScreen),
};
