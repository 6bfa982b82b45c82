// ─── Hook: the meetings that this user hosts or is invited to ────────────────

import type { Meeting } from '#domain/model/meeting';
import { comingMeetings, pastMeetings } from '#domain/queries/meetings';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export type Period = 'coming' | 'past';

export function useMeetings(period: Period): LiveRows<Meeting> {
  const { company, user } = useAccount();
  const query = period === 'coming' ? comingMeetings : pastMeetings;
  return useLiveList(query(company.id, user.id));
}
