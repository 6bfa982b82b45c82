// ─── Meetings: a stored one, as the plan that its host edits ─────────────────

import { millisecondsInMinute } from 'date-fns/constants';

import type { MeetingPlan } from '../api/meetings';
import type { Meeting } from '../model/meeting';

export function storedPlanOf(meeting: Meeting): MeetingPlan {
  const { id, title, startsAt, listedAt, endsAt, invitees, invitedGuests = [], repeat } = meeting;
  return {
    meetingId: id,
    title,
    startsAt: startsAt === null ? null : listedAt,
    minutes: (endsAt - listedAt) / millisecondsInMinute,
    inviteeIds: invitees.map((invitee) => invitee.id),
    invitedGuests,
    repeatsEvery: repeat?.every ?? null,
    lastDate: repeat?.lastDate ?? null,
  };
}
