// ─── Hook: those who are waiting to be admitted ──────────────────────────────

import { MOST_ANSWERED_AT_ONCE } from '#domain/api/guests';
import type { Guest } from '#domain/model/guest';
import type { MeetingOutline } from '#domain/model/meeting';
import { waitingGuests } from '#domain/queries/guests';
import { useLiveList } from '../data/useLiveList';

/** The longest waiting. Any more follow as these are answered. */
export function useWaitingGuests({ companyId, id }: MeetingOutline): Guest[] {
  return useLiveList(waitingGuests(companyId, id), MOST_ANSWERED_AT_ONCE).rows;
}
