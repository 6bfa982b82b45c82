// ─── Hook: one meeting ───────────────────────────────────────────────────────

import { meetingsOf, type Meeting } from '#domain/model/meeting';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';

export function useMeeting(meetingId: string | undefined): LiveRow<Meeting> {
  const { company } = useAccount();
  return useLiveDocument(company.conferencing ? meetingsOf(company.id) : null, meetingId);
}
