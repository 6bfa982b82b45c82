// ─── Test: which answering rule holds ────────────────────────────────────────

import { pickAnsweringRule } from '../answeringRules';
import { instantOf } from '../localTime';

const LONDON = 'Europe/London';
const WEEKDAYS = [1, 2, 3, 4, 5];

const rule = (days: number[], start: string, end: string, priority = 0) => ({
  schedule: { days, start, end },
  priority,
});

const holds = (candidate: ReturnType<typeof rule>, instant: string, timeZone = LONDON) =>
  pickAnsweringRule([candidate], new Date(instant), timeZone) === candidate;

// 5 January 2026 is a Monday.
test.each([
  ['2026-01-05T08:59:59Z', false],
  ['2026-01-05T09:00:00Z', true],
  ['2026-01-05T16:59:59Z', true],
  ['2026-01-05T17:00:00Z', false],
  ['2026-01-10T12:00:00Z', false],
  ['2026-07-06T08:00:00Z', true],
  ['2026-07-06T16:00:00Z', false],
])('weekdays 09:00 to 17:00 in London at %s: %s', (instant, expected) => {
  expect(holds(rule(WEEKDAYS, '09:00', '17:00'), instant)).toBe(expected);
});

test.each([
  ['2026-01-04T05:00:00Z', false],
  ['2026-01-04T22:00:00Z', true],
  ['2026-01-05T05:59:00Z', true],
  ['2026-01-05T06:00:00Z', false],
  ['2026-01-05T22:00:00Z', false],
])('Sunday 22:00 to 06:00 runs into Monday, at %s: %s', (instant, expected) => {
  expect(holds(rule([7], '22:00', '06:00'), instant)).toBe(expected);
});

test.each([
  ['00:00', '2026-01-04T23:59:00Z', false],
  ['00:00', '2026-01-05T00:00:00Z', true],
  ['00:00', '2026-01-05T23:59:00Z', true],
  ['00:00', '2026-01-06T00:00:00Z', false],
  ['09:00', '2026-01-06T08:59:00Z', true],
  ['09:00', '2026-01-06T09:00:00Z', false],
])('Monday from %s to the same time is 24 hours, at %s: %s', (time, instant, expected) => {
  expect(holds(rule([1], time, time), instant)).toBe(expected);
});

test('the day is the company’s, not the server’s', () => {
  const monday = rule([1], '09:00', '17:00');
  expect(holds(monday, '2026-01-04T20:00:00Z', 'Pacific/Auckland')).toBe(true);
  expect(holds(monday, '2026-01-06T00:30:00Z', 'America/Los_Angeles')).toBe(true);
  expect(holds(monday, '2026-01-05T03:14:00Z', 'Asia/Kathmandu')).toBe(false);
  expect(holds(monday, '2026-01-05T03:15:00Z', 'Asia/Kathmandu')).toBe(true);
});

test('when the clocks go forward, the skipped hour never comes', () => {
  expect(holds(rule([7], '01:00', '02:00'), '2026-03-29T01:00:00Z')).toBe(false);
  expect(holds(rule([7], '01:30', '03:00'), '2026-03-29T00:59:00Z')).toBe(false);
  expect(holds(rule([7], '01:30', '03:00'), '2026-03-29T01:00:00Z')).toBe(true);
  expect(holds(rule([6], '22:00', '06:00'), '2026-03-29T05:00:00Z')).toBe(false);
});

test('when the clocks go back, the repeated hour counts both times', () => {
  const smallHours = rule([7], '01:00', '02:00');
  expect(holds(smallHours, '2026-10-25T00:30:00Z')).toBe(true);
  expect(holds(smallHours, '2026-10-25T01:30:00Z')).toBe(true);
  expect(holds(smallHours, '2026-10-25T02:00:00Z')).toBe(false);
  expect(holds(rule([7], '00:00', '00:00'), '2026-10-25T23:30:00Z')).toBe(true);
});

test('the lowest priority that matches wins, and the list is left as it was', () => {
  const rules = Object.freeze([
    rule(WEEKDAYS, '00:00', '00:00', 10),
    rule(WEEKDAYS, '09:00', '17:00', 2),
    rule([6, 7], '00:00', '00:00', -1),
  ]);
  expect(pickAnsweringRule(rules, Date.parse('2026-01-05T10:00Z'), LONDON)).toBe(rules[1]);
  expect(pickAnsweringRule(rules, Date.parse('2026-01-05T20:00Z'), LONDON)).toBe(rules[0]);
  expect(pickAnsweringRule([], 0, LONDON)).toBeUndefined();
});

test('a date and time on the company’s clock is the right instant', () => {
  const evening = { date: '2026-07-06', time: '20:00' };
  expect(instantOf(evening, LONDON)).toBe(Date.parse('2026-07-06T19:00Z'));
  expect(instantOf(evening, 'America/New_York')).toBe(Date.parse('2026-07-07T00:00Z'));
});
