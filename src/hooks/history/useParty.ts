// ─── Hook: the customer behind a number, and all their numbers ───────────────

import type { Customer } from '#domain/model/customer';
import { useIsConnected } from '../../stores/networkStore';
import { useCustomerWithNumber } from '../customers/useCustomer';

interface OutsideParty {
  customer: Customer | null;
  /** Null until it is known whose the number is. Offline, the number stands alone. */
  numbers: string[] | null;
}

export function useParty(number: string, listedId?: string): OutsideParty {
  const { row: customer, loading } = useCustomerWithNumber(number, listedId);
  const awaitsAnswer = useIsConnected() && loading;
  return { customer, numbers: awaitsAnswer ? null : (customer?.numbers ?? [number]) };
}
