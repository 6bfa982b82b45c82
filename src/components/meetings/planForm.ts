// ─── Meetings: between the form and a plan ───────────────────────────────────

import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';

import { meetingPlanSchema, type MeetingPlan } from '#domain/api/meetings';
import { USUAL_MINUTES } from '#domain/meetings/limits';
import type { Invitee, Meeting } from '#domain/model/meeting';
import { clockTimeField } from '#domain/schemas/fields';
import type { Choice } from '../ui/ChoiceSheet';

export const LENGTHS: Choice<number>[] = [
  { value: 15, label: '15 minutes' },
  { value: 30, label: '30 minutes' },
  { value: 45, label: '45 minutes' },
  { value: 60, label: '1 hour' },
  { value: 90, label: '1½ hours' },
  { value: 120, label: '2 hours' },
  { value: 240, label: '4 hours' },
];

export const planFormSchema = meetingPlanSchema.pick({ title: true, minutes: true }).extend({
  date: z.iso.date('Choose a date.'),
  time: clockTimeField,
  invitees: z.array(z.custom<Invitee>()),
});
export type PlanValues = z.infer<typeof planFormSchema>;

/** The date and time are the device's own. */
export function valuesOf(meeting: Meeting | null): PlanValues {
  const start = meeting?.listedAt ?? startOfHour(addHours(Date.now(), 1));
  return {
    title: meeting?.title ?? '',
    date: format(start, 'yyyy-MM-dd'),
    time: format(start, 'HH:mm'),
    minutes: meeting ? (meeting.endsAt - meeting.listedAt) / millisecondsInMinute : USUAL_MINUTES,
    invitees: meeting?.invitees ?? [],
  };
}

export function planFrom(
  meetingId: string,
  { title, minutes, date, time, invitees }: PlanValues,
): MeetingPlan {
  const startsAt = parseISO(`${date}T${time}`).getTime();
  return { meetingId, title, minutes, startsAt, inviteeIds: invitees.map(({ id }) => id) };
}
