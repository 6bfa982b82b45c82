// ─── Hook: whether a number can be saved as a customer ───────────────────────

import { useIsConnected } from '../../stores/networkStore';
import { useDirectLineHolder } from '../contacts/useDirectLineHolder';
import { useCustomerNumber } from './useCustomer';

/** False for a customer, a colleague or a withheld number, and until the server has said which. */
export function useIsStranger(storedNumber: string): boolean {
  const e164 = storedNumber.startsWith('+') ? storedNumber : null;
  const customer = useCustomerNumber(e164);
  const colleague = useDirectLineHolder(e164);
  const awaitsAnswer = useIsConnected() && customer.loading;
  return e164 !== null && !customer.row && !colleague && !awaitsAnswer;
}
