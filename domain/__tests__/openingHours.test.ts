// ─── Test: time counted in opening hours ─────────────────────────────────────

import { OFFICE_HOURS } from '#test/support/callHandlingRows';
import { addOpenMinutes } from '../openingHours';

const OFFICE = { openingHours: [OFFICE_HOURS], holidays: ['2026-04-06'] };
const NIGHTS = { openingHours: [{ days: [6], start: '22:00', end: '03:10' }], holidays: [] };

test.each([
  ['within a day', [OFFICE], '2026-01-05T10:00:20Z', 45, '2026-01-05T10:45:20Z'],
  ['from before opening', [OFFICE], '2026-01-05T06:12Z', 60, '2026-01-05T10:00Z'],
  ['into summer time', [OFFICE], '2026-03-27T16:30Z', 60, '2026-03-30T09:30+01:00'],
  ['out of summer time', [OFFICE], '2026-10-23T16:30+01:00', 60, '2026-10-26T09:30Z'],
  ['over a holiday', [OFFICE], '2026-04-04T12:00Z', 15, '2026-04-07T09:15+01:00'],
  ['through the repeated hour', [NIGHTS], '2026-10-25T00:00+01:00', 245, '2026-10-25T03:05Z'],
  ['through the skipped hour', [NIGHTS], '2026-03-29T00:00Z', 135, '2026-04-04T22:05+01:00'],
  ['while either is open', [OFFICE, NIGHTS], '2026-01-09T16:50Z', 30, '2026-01-10T22:20Z'],
  ['with no hours at all', [], '2026-01-10T23:30Z', 60, '2026-01-11T00:30Z'],
])('%s', (_case, calendars, from, minutes, due) => {
  const at = addOpenMinutes(Date.parse(from), minutes, calendars, 'Europe/London');
  expect(new Date(at)).toEqual(new Date(due));
});
