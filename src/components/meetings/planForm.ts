// ─── Meetings: between the form and a plan ───────────────────────────────────

import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';

import { meetingPlanSchema, type MeetingPlan } from '#domain/api/meetings';
import { addressListField } from '#domain/meetings/guestAddresses';
import { USUAL_MINUTES } from '#domain/meetings/limits';
import type { InvitedGuest, Invitee, Meeting } from '#domain/model/meeting';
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

export const REPEATS: Choice<MeetingPlan['repeatsEvery']>[] = [
  { value: null, label: 'Never' },
  { value: 'day', label: 'Every day' },
  { value: 'week', label: 'Every week' },
];

const typedPlan = meetingPlanSchema
  .pick({ title: true, minutes: true })
  .extend({
    repeatsEvery: meetingPlanSchema.shape.repeatsEvery,
    lastDate: meetingPlanSchema.shape.lastDate,
    invitedGuests: z.array(z.custom<InvitedGuest>()),
    /** Addresses that are typed but not yet added. Saving invites them too. */
    typedGuests: addressListField,
    date: z.iso.date('Choose a date.'),
    time: clockTimeField,
    invitees: z.array(z.custom<Invitee>()),
  })
  .superRefine(({ invitedGuests, typedGuests }, context) => {
    const guests = withAddresses(invitedGuests, typedGuests);
    const [issue] = meetingPlanSchema.shape.invitedGuests.safeParse(guests).error?.issues ?? [];
    if (issue) context.addIssue({ code: 'custom', path: ['typedGuests'], message: issue.message });
  });
export type PlanValues = z.input<typeof typedPlan>;
export type ValidPlan = Omit<MeetingPlan, 'meetingId'>;

export function withAddresses(
  guests: InvitedGuest[],
  emails: string[],
  name: string = '',
): InvitedGuest[] {
  const added = [...new Set(emails)].filter(
    (email) => !guests.some((guest) => guest.email === email),
  );
  return [...guests, ...added.map((email) => ({ email, name }))];
}

/** The date and time are the device's own. */
export function valuesOf(meeting: Meeting | null): PlanValues {
  const start = meeting?.listedAt ?? startOfHour(addHours(Date.now(), 1));
  return {
    title: meeting?.title ?? '',
    date: format(start, 'yyyy-MM-dd'),
    time: format(start, 'HH:mm'),
    minutes: meeting ? (meeting.endsAt - meeting.listedAt) / millisecondsInMinute : USUAL_MINUTES,
    repeatsEvery: meeting?.repeat?.every ?? null,
    lastDate: meeting?.repeat?.lastDate ?? null,
    invitees: meeting?.invitees ?? [],
    invitedGuests: meeting?.invitedGuests ?? [],
    typedGuests: '',
  };
}

export const planFormSchema = typedPlan.transform(
  ({ date, time, lastDate, invitees, invitedGuests, typedGuests, ...plan }): ValidPlan => ({
    ...plan,
    startsAt: parseISO(`${date}T${time}`).getTime(),
    lastDate: plan.repeatsEvery && lastDate,
    inviteeIds: invitees.map(({ id }) => id),
    invitedGuests: withAddresses(invitedGuests, typedGuests),
  }),
);
