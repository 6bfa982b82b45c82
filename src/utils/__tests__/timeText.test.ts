// ─── Test: dates and durations ───────────────────────────────────────────────

import { dayText, durationText, lengthInUnits } from '../timeText';

const now = new Date(2027, 0, 7, 0, 5).getTime();

test.each([
  [new Date(2027, 0, 7, 0, 1), 'Today'],
  [new Date(2027, 0, 6, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8, 9), 'Tomorrow'],
  [new Date(2027, 0, 2), 'Sat 2 Jan'],
  [new Date(2026, 11, 24), '24 Dec 2026'],
])('%s is %j', (at, text) => expect(dayText(at.getTime(), now)).toBe(text));

test.each([
  [7.9, '0:07'],
  [750, '12:30'],
  [3765, '1:02:45'],
  [-2, '0:00'],
])('%d seconds is %j', (seconds, text) => expect(durationText(seconds)).toBe(text));

test.each([
  [0, '0 s'],
  [7.9, '7 s'],
  [120, '2 min'],
  [352, '5 min 52 s'],
  [3765, '1 h 2 min'],
])('in a list, %d seconds is %j', (seconds, text) =>
  expect(lengthInUnits(seconds)).toBe(text.replaceAll(' ', '\u00a0')),
);
