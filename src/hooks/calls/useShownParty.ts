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
  const subtitle = organisation ? `${organisation} · ${shownNumber}` : shownNumber;
  return { title: knownName ?? shownNumber, subtitle: knownName && subtitle };
}
