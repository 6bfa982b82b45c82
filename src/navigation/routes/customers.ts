// ─── Routes: customers ───────────────────────────────────────────────────────

import type { CustomerEditorParams } from '../../components/customers/customerForm';
import { CustomerEditorScreen } from '../../screens/customers/CustomerEditorScreen';
import { HistoryScreen } from '../../screens/customers/HistoryScreen';
import { route } from '../route';

export const customersRoutes = {
  CustomerEditor: route<CustomerEditorParams | undefined>('customer', () => CustomerEditorScreen),
  History: route<{ number: string }>('history/:number', () => HistoryScreen),
};
