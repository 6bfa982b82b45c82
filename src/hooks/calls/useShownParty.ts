// ─── Hook: the two lines that name the other party ───────────────────────────

import { displayPartyNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../contacts/usePartyName';

export interface ShownParty {
  title: string;
  /** The number, unless that is the title already. */
  subtitle: string | null;
}

export function useShownParty(number: string, name: string | null): ShownParty {
  const shownNumber = displayPartyNumber(number, name, useAccount().company.country);
  const knownName = useKnownName(number, name);
  return { title: knownName ?? shownNumber, subtitle: knownName && shownNumber };
}
