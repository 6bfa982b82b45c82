// ─── Test: quiet hours ───────────────────────────────────────────────────────

import { isQuietAt } from '../quietHours';

const except = { days: [1, 2, 3, 4, 5], start: '08:00', end: '18:00' };
const hours = { on: true, except, timeZone: 'Europe/London' };

test.each([
  ['a working morning', '2027-01-08T08:00Z', {}, false],
  ['the end of the day', '2027-01-08T18:00Z', {}, true],
  ['the end of a summer’s day', '2027-07-09T17:00Z', {}, true],
  ['Saturday noon', '2027-01-09T12:00Z', {}, true],
  ['early morning abroad', '2027-01-08T12:00Z', { timeZone: 'America/New_York' }, true],
  ['Saturday with them off', '2027-01-09T12:00Z', { on: false }, false],
  ['Saturday in no real zone', '2027-01-09T12:00Z', { timeZone: 'Nowhere' }, false],
])('%s', (_when, instant, changes, isQuiet) => {
  expect(isQuietAt({ ...hours, ...changes }, Date.parse(instant))).toBe(isQuiet);
});
