// ─── Status: the Away sheet's values, in the device's own time ───────────────

import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { Away } from '#domain/model/extension';
import { clockTimeField } from '#domain/schemas/fields';
import {
  BACK_BEFORE_LEAVING,
  bookedAwayAt,
  LONGEST_STATUS_MS,
  STATUS_TOO_LONG,
} from '#domain/status';
import type { Segment } from '../ui/Segments';
import { morningOf } from './statusEnds';

const HAS_PASSED = 'That time has passed. Choose a later one.';

const typedAway = z.object({
  starts: z.enum(['now', 'later']),
  leavingDate: z.string(),
  leavingTime: z.string(),
  date: z.iso.date('Choose a date.'),
  time: clockTimeField,
  callsGoTo: z.enum(['voicemail', 'colleague']),
  coverId: z.string().nullable(),
  greetingId: z.string().nullable(),
});
export type AwayValues = z.infer<typeof typedAway>;

export const awayFormSchema = typedAway.transform((values, context): Away => {
  const complain = (field: keyof AwayValues, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  const until = parseISO(`${values.date}T${values.time}`).getTime();
  if (until <= Date.now()) complain('date', HAS_PASSED);
  if (until > Date.now() + LONGEST_STATUS_MS) complain('date', STATUS_TOO_LONG);

  const isCovered = values.callsGoTo === 'colleague';
  if (isCovered && !values.coverId) complain('coverId', 'Choose a colleague.');
  const away = { until, coverId: isCovered ? values.coverId : null, greetingId: values.greetingId };
  if (values.starts === 'now') return away;

  const { leavingDate, leavingTime } = values;
  const from = parseISO(`${leavingDate}T${leavingTime}`).getTime();
  if (!leavingTime) complain('leavingTime', 'Choose a time.');
  else if (Number.isNaN(from)) complain('leavingDate', 'Choose a date.');
  else if (from <= Date.now()) complain('leavingDate', HAS_PASSED);
  else if (until <= from) complain('date', BACK_BEFORE_LEAVING);
  return { ...away, from };
});

function dateOf(at: Date | number): string {
  return lightFormat(at, 'yyyy-MM-dd');
}

export function awayValuesOf(away: Away | undefined, now: number): AwayValues {
  const until = away?.until ?? morningOf(nextMonday(now));
  const bookedFrom = bookedAwayAt({ away }, now)?.from;
  const from = bookedFrom ?? morningOf(addDays(now, 1));
  return {
    starts: bookedFrom ? 'later' : 'now',
    leavingDate: dateOf(from),
    leavingTime: lightFormat(from, 'HH:mm'),
    date: dateOf(until),
    time: lightFormat(until, 'HH:mm'),
    callsGoTo: away?.coverId ? 'colleague' : 'voicemail',
    coverId: away?.coverId ?? null,
    greetingId: away?.greetingId ?? null,
  };
}

export function usualReturnDays(now: number): Segment<string>[] {
  const tomorrow = { label: 'Tomorrow', value: dateOf(addDays(now, 1)) };
  const monday = { label: 'Monday', value: dateOf(nextMonday(now)) };
  const inAWeek = { label: 'In a week', value: dateOf(addDays(now, 7)) };
  return [tomorrow, monday, inAWeek].filter((day) => day === monday || day.value !== monday.value);
}
