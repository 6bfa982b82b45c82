// ─── Hook: what to call the outside end of a thread ──────────────────────────

import { displayNumber } from '#domain/phoneDisplay';
import { takesReplies } from '#domain/texts/thread';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../contacts/usePartyName';

export function useCorrespondent(outsideNumber: string): { name: string; isKnown: boolean } {
  const { country } = useAccount().company;
  // A short code must not pass for the colleague who has that extension.
  const e164 = takesReplies(outsideNumber) ? outsideNumber : '';
  const known = useKnownName(e164);
  const number = e164 ? displayNumber(e164, country) : outsideNumber;
  return { name: known ?? number, isKnown: known !== null };
}
