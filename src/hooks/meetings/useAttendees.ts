// ─── Hook: everybody in a meeting, a page at a time ──────────────────────────

import type { Attendee, MeetingOutline } from '#domain/model/meeting';
import { attendeesIn } from '#domain/queries/meetings';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useAttendees({ companyId, id }: MeetingOutline): LiveRows<Attendee> {
  return useLiveList(attendeesIn(companyId, id));
}
