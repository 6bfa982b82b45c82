// ─── Tests: what ending a meeting leaves of it ───────────────────────────────

import fc from 'fast-check';

import { localTimeOf } from '../../localTime';
import type { Meeting, Repeat } from '../../model/meeting';
import { afterSitting, afterSkipping } from '../sittings';

const HALF_HOUR = 30 * 60_000;
const at = Date.parse;

const meetingAt = (start: string, every?: Repeat['every'], timeZone = 'Europe/London') =>
  ({
    state: 'live',
    revision: 0,
    startsAt: at(start),
    listedAt: at(start),
    endsAt: at(start) + HALF_HOUR,
    repeat: every && { every, timeZone },
  }) as Meeting;

const endedOnTime = (meeting: Meeting) => afterSitting(meeting, 'ended', meeting.endsAt);

test.each([undefined, 'week'] as const)(
  'Monday’s meeting stands after a trial on Saturday (%s)',
  (every) => {
    const meeting = meetingAt('2027-01-11T09:00Z', every);
    const saturday = at('2027-01-09T12:00Z');
    expect(afterSitting(meeting, 'ended', saturday)).toEqual({
      ...meeting,
      state: 'scheduled',
      sittingEndedAt: saturday,
      lockedInIds: null,
    });
  },
);

test('a single meeting ends for good once it has started, and an endless series only by cancelling', () => {
  expect(endedOnTime(meetingAt('2027-01-11T09:00Z'))).toMatchObject({
    state: 'ended',
    cancelled: false,
  });
  const series = meetingAt('2027-01-11T09:00Z', 'day');
  expect(endedOnTime(series)).toMatchObject({ state: 'scheduled', revision: 0 });
  expect(afterSitting(series, 'cancelled', series.endsAt)).toMatchObject({
    state: 'ended',
    cancelled: true,
    revision: 1,
  });
});

test('a series ends with the occurrence on its last day, which is its own zone’s', () => {
  const series = meetingAt('2027-01-11T20:00-05:00', 'day', 'America/New_York');
  series.repeat!.lastDate = '2027-01-12';
  const last = endedOnTime(series);
  expect(last).toMatchObject({ state: 'scheduled', listedAt: at('2027-01-13T01:00Z') });
  expect(afterSitting(last, 'ended', last.listedAt - 1).state).toBe('scheduled');
  expect(afterSkipping(last, series.endsAt)).toBeUndefined();
  expect(endedOnTime(last)).toMatchObject({ state: 'ended', cancelled: false });
});

test('an occurrence can be skipped only until it starts, and while nobody is in it', () => {
  const series = endedOnTime(meetingAt('2027-01-11T09:00Z', 'week'));
  expect(afterSkipping(series, series.listedAt - 1)?.listedAt).toBe(at('2027-01-25T09:00Z'));
  expect(afterSkipping(series, series.listedAt)).toBeUndefined();
  expect(afterSkipping({ ...series, state: 'live' }, series.listedAt - 1)).toBeUndefined();
});

test('ending an occurrence twice skips none', () => {
  const series = meetingAt('2027-01-11T09:00Z', 'week');
  const twice = afterSitting(endedOnTime(series), 'ended', series.endsAt + 1);
  expect(twice).toMatchObject({
    listedAt: at('2027-01-18T09:00Z'),
    endsAt: at('2027-01-18T09:30Z'),
  });
});

test.each([
  ['2027-03-22T09:00Z', 'week', '2027-03-29T08:00Z'],
  ['2027-10-30T08:00Z', 'day', '2027-10-31T09:00Z'],
] as const)('%s every %s keeps its local time when the clocks change', (start, every, next) => {
  expect(endedOnTime(meetingAt(start, every)).listedAt).toBe(at(next));
});

test('an hour that the clocks skip moves only that day’s occurrence', () => {
  const sunday = endedOnTime(meetingAt('2027-03-27T01:30Z', 'day'));
  expect(sunday.listedAt).toBe(at('2027-03-28T02:30+01:00'));
  expect(endedOnTime(sunday).listedAt).toBe(at('2027-03-29T01:30+01:00'));
});

test('however late a series is tidied, it lists the first occurrence that is not over', () => {
  const zones = fc.constantFrom('Europe/London', 'America/New_York', 'Australia/Lord_Howe');
  const property = fc.property(zones, fc.nat(20_000), (zone, hoursLate) => {
    const series = meetingAt('2027-01-11T20:00Z', 'week', zone);
    const now = series.endsAt + hoursLate * 2 * HALF_HOUR;
    const { listedAt, endsAt } = afterSitting(series, 'ended', now);

    const { day, time } = localTimeOf(series.listedAt, zone);
    expect(localTimeOf(listedAt, zone)).toMatchObject({ day, time });
    expect(endsAt).toBeGreaterThan(now);
    expect(endsAt - now).toBeLessThanOrEqual((7 * 48 + 2) * HALF_HOUR);
  });
  fc.assert(property, { seed: 1 });
});
