// ─── Test: the Away sheet's values ───────────────────────────────────────────

import { awayFormSchema, awayValuesOf, usualReturnDays } from '../awayForm';

const FRIDAY = new Date(2027, 0, 8, 16).getTime();
const blank = awayValuesOf(undefined, FRIDAY);

beforeEach(() => jest.useFakeTimers({ now: FRIDAY }));
afterEach(() => jest.useRealTimers());

test('it starts as voicemail until Monday morning, and drops a cover who is not used', () => {
  const until = new Date(2027, 0, 11, 8).getTime();
  const away = awayFormSchema.parse({ ...blank, coverId: 'sam' });
  expect(away).toEqual({ until, coverId: null, greetingId: null });
});

test('a booking keeps its start when it is edited, until it has begun', () => {
  const booked = awayFormSchema.parse({ ...blank, starts: 'later' });
  expect(booked.from).toBe(new Date(2027, 0, 9, 8).getTime());
  expect(awayFormSchema.parse(awayValuesOf(booked, FRIDAY))).toEqual(booked);
  expect(awayValuesOf(booked, booked.from!).starts).toBe('now');
});

test.each([
  [{ starts: 'later', leavingDate: '' }, 'leavingDate', 'Choose a date'],
  [{ starts: 'later', leavingTime: '' }, 'leavingTime', 'Choose a time'],
  [{ starts: 'later', leavingDate: '2027-01-08' }, 'leavingDate', 'has passed'],
  [{ starts: 'later', leavingDate: '2027-01-12' }, 'date', 'after you leave'],
  [{ date: '2027-01-08' }, 'date', 'has passed'],
  [{ date: '2072-01-11' }, 'date', 'within a year'],
  [{ date: '' }, 'date', 'Choose a date'],
  [{ callsGoTo: 'colleague' }, 'coverId', 'Choose a colleague'],
])('%j is refused beside its field', (typed, field, words) => {
  expect(awayFormSchema.safeParse({ ...blank, ...typed }).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(words) },
  ]);
});

test('no two of the usual days are the same day', () => {
  const labelsOn = (day: number) =>
    usualReturnDays(new Date(2027, 0, day).getTime()).map(({ label }) => label);
  expect(labelsOn(10)).toEqual(['Monday', 'In a week']);
  expect(labelsOn(11)).toEqual(['Tomorrow', 'Monday']);
});
