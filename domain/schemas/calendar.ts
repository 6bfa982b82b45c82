// ─── Schemas: opening hours and holidays ─────────────────────────────────────

import { z } from 'zod';

import { daysOfHoliday, MAX_HOLIDAYS, MAX_OPENING_PERIODS } from '../model/calendar';
import { dateField, scheduleField } from './fields';

export const holidayDaysSchema = z
  .object({ first: dateField, last: dateField })
  .refine(({ first, last }) => first <= last, {
    path: ['last'],
    error: 'The last day is before the first.',
  });

/** One day, or the first and the last as an ISO interval: "2027-12-24/2028-01-02". */
const holidayField = z
  .string()
  .max(21)
  .refine(
    (holiday) => holidayDaysSchema.safeParse(daysOfHoliday(holiday)).success,
    'A holiday is one day, or a first and a last day.',
  );

export const calendarSchema = z.object({
  /** Empty means always open. */
  openingHours: z.array(scheduleField).max(MAX_OPENING_PERIODS),
  holidays: z.array(holidayField).max(MAX_HOLIDAYS),
});
