// ─── Hook: the two lines that name the other party ───────────────────────────

import { displayPartyNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../contacts/usePartyName';
import { useCustomerNumber } from '../customers/useCustomer';

export interface ShownParty {
  title: string;
  /** The number, unless that is the title already, after a customer's organisation. */
  subtitle: string | null;
}

export function useShownParty(number: string, name: string | null): ShownParty {
  const shownNumber = displayPartyNumber(number, name, useAccount().company.country);
  const knownName = useKnownName(number, name);
  const organisation = useCustomerNumber(number).row?.organisation;
  const unbroken = shownNumber.replace(/ /g, '\u00a0');
  const subtitle = organisation ? `${organisation} · ${unbroken}` : shownNumber;
  return { title: knownName ?? shownNumber, subtitle: knownName && subtitle };
}
