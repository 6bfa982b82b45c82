// ─── Test: time counted in opening hours ─────────────────────────────────────

import { OFFICE_HOURS } from '#test/support/callHandlingRows';
import { closureEnds } from '../admin/closureEnds';
import { addOpenMinutes } from '../openingHours';
import { calendarSchema } from '../schemas/calendar';

const OFFICE = { openingHours: [OFFICE_HOURS], holidays: ['2026-04-06'] };
const NIGHTS = { openingHours: [{ days: [6], start: '22:00', end: '03:10' }], holidays: [] };
const CHRISTMAS = { ...OFFICE, holidays: ['2026-12-24/2027-01-01'] };
const SNOW = { from: Date.parse('2026-01-05T10:10Z'), until: Date.parse('2026-01-05T14:05Z') };
const SNOWED_IN = { ...OFFICE, closure: { ...SNOW, greetingId: null } };

test.each([
  ['within a day', [OFFICE], '2026-01-05T10:00:20Z', 45, '2026-01-05T10:45:20Z'],
  ['from before opening', [OFFICE], '2026-01-05T06:12Z', 60, '2026-01-05T10:00Z'],
  ['into summer time', [OFFICE], '2026-03-27T16:30Z', 60, '2026-03-30T09:30+01:00'],
  ['out of summer time', [OFFICE], '2026-10-23T16:30+01:00', 60, '2026-10-26T09:30Z'],
  ['over a holiday', [OFFICE], '2026-04-04T12:00Z', 15, '2026-04-07T09:15+01:00'],
  ['over a range of holidays', [CHRISTMAS], '2026-12-23T16:50Z', 30, '2027-01-04T09:20Z'],
  ['over a closure', [SNOWED_IN], '2026-01-05T10:00Z', 30, '2026-01-05T14:25Z'],
  ['through the repeated hour', [NIGHTS], '2026-10-25T00:00+01:00', 245, '2026-10-25T03:05Z'],
  ['through the skipped hour', [NIGHTS], '2026-03-29T00:00Z', 135, '2026-04-04T22:05+01:00'],
  ['while either is open', [OFFICE, NIGHTS], '2026-01-09T16:50Z', 30, '2026-01-10T22:20Z'],
  ['with no hours at all', [], '2026-01-10T23:30Z', 60, '2026-01-11T00:30Z'],
])('%s', (_case, calendars, from, minutes, due) => {
  const at = addOpenMinutes(Date.parse(from), minutes, calendars, 'Europe/London');
  expect(new Date(at)).toEqual(new Date(due));
});

test.each([
  '2026-12-32',
  '2026-12-26/2026-12-24',
  '2026-12-24/',
  '2026-12-24/2026-12-25/2026-12-26',
])('%s is no holiday', (holiday) =>
  expect(calendarSchema.safeParse({ ...OFFICE, holidays: [holiday] }).success).toBe(false),
);

test('closing for the day or the week lasts until the next opening, or with no hours until midnight', () => {
  const [timeZone, thursday] = ['Europe/London', Date.parse('2026-04-02T11:00+01:00')] as const;
  expect(closureEnds({ timeZone, calendar: OFFICE }, thursday)).toEqual({
    hour: Date.parse('2026-04-02T12:00+01:00'),
    day: Date.parse('2026-04-03T09:00+01:00'),
    week: Date.parse('2026-04-07T09:00+01:00'),
  });
  expect(closureEnds({ timeZone }, thursday).day).toBe(Date.parse('2026-04-03T00:00+01:00'));
});
