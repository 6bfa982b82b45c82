// ─── Hook: what to call a number ─────────────────────────────────────────────

import { displayNumber } from '#domain/phoneDisplay';
import { extensionNumbered } from '#domain/queries/contacts';
import { useAccount } from '../../context/AccountContext';
import { useCustomerNumber } from '../customers/useCustomer';
import { useLiveList } from '../data/useLiveList';
import { useDeviceContacts } from './useDeviceContacts';
import { useDirectLineHolder } from './useDirectLineHolder';

function useColleagueName(number: string | null): string | undefined {
  const { company } = useAccount();
  const isOutside = number?.startsWith('+');
  const holder = useDirectLineHolder(isOutside ? number : null);
  const { rows } = useLiveList(number && !isOutside ? extensionNumbered(company.id, number) : null);
  return (holder ?? rows[0])?.name;
}

/** The phone's name for it, else a customer's, the one given or a colleague's. Null if none. */
export function useKnownName(storedNumber: string, fallbackName?: string | null): string | null {
  const customer = useCustomerNumber(storedNumber).row;
  const atHand = useDeviceContacts().names.get(storedNumber) ?? customer?.name ?? fallbackName;
  const colleague = useColleagueName(atHand ? null : storedNumber);
  return atHand || colleague || null;
}

/** The known name, or else the number as it is shown. */
export function usePartyName(storedNumber: string, fallbackName?: string | null): string {
  const { company } = useAccount();
  return useKnownName(storedNumber, fallbackName) ?? displayNumber(storedNumber, company.country);
}
