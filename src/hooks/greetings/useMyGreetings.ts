// ─── Hook: the user's greetings, and the one that callers hear ───────────────

import type { Greeting } from '#domain/model/audio';
import { greetingsOwnedBy } from '#domain/queries/voicemail';
import { useAccount } from '../../context/AccountContext';
import { unsentOf, type Unsent } from '../../services/data/unsent';
import type { LiveRows } from '../data/useLiveList';
import { useNamedList } from '../data/useNamedList';
import { useMyBoxes } from '../voicemail/useMyBoxes';

interface MyGreetings {
  greetings: LiveRows<Greeting>;
  /** Null for the standard greeting. */
  chosenId: string | null;
  chosenName: string;
  unsentChoice: Unsent | null;
  /** An admin has given the box one of the company's greetings. */
  isCompanyGreeting: boolean;
}

export const STANDARD_GREETING = 'Standard greeting';

export function useMyGreetings(): MyGreetings {
  const { user, company, extension } = useAccount();
  const greetings = useNamedList(greetingsOwnedBy(company.id, user.id));
  const ownBox = useMyBoxes().rows.find(({ id }) => id === extension?.voicemailBoxId);

  const chosenId = ownBox?.greetingId ?? null;
  const chosen = greetings.rows.find(({ id }) => id === chosenId);
  const allKnown = !greetings.loading && !greetings.hasMore;
  return {
    greetings,
    chosenId,
    chosenName: chosenId ? (chosen?.name ?? 'Recorded greeting') : STANDARD_GREETING,
    unsentChoice: unsentOf(ownBox, 'greetingId'),
    isCompanyGreeting: chosenId !== null && !chosen && allKnown,
  };
}
