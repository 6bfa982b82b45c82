// ─── Test: who is on call in which week ──────────────────────────────────────

import fc from 'fast-check';

import { rotaWith } from '#test/support/callHandlingRows';
import { fromThisWeek, swapsGiving, turnAt, weekAt } from '../rotaWeeks';

const LONDON = 'Europe/London';
const ROTA = rotaWith({ turnExtensionIds: ['ann', 'bo', 'cy'] });

const weekOf = (rota: typeof ROTA, at: string) => weekAt(rota, Date.parse(at), LONDON);

test.each([
  ['before the first turn', '2025-12-20T12:00Z', 'ann'],
  ['up to the hand-over', '2026-01-12T08:59:59Z', 'ann'],
  ['from the hand-over', '2026-01-12T09:00Z', 'bo'],
  ['when the turns come round', '2026-01-26T09:00Z', 'ann'],
  ['up to a hand-over in summer time', '2026-03-30T08:59+01:00', 'cy'],
  ['from a hand-over in summer time', '2026-03-30T09:00+01:00', 'ann'],
])('%s', (_case, at, who) => expect(weekOf(ROTA, at).extensionId).toBe(who));

test('a hand-over in the hour that the clocks repeat happens once', () => {
  const rota = { ...ROTA, startsOn: '2026-10-18', handOverTime: '01:30' };
  const times = ['00:15', '00:45', '01:15', '01:45'];
  const people = times.map((time) => weekOf(rota, `2026-10-25T${time}Z`).extensionId).join();
  expect(people).toMatch(/^ann(,ann)*(,bo)+$/);
});

test('a swap covers its one week, even if the hand-over day moves, and can be undone', () => {
  const week = weekOf(ROTA, '2026-01-14T12:00Z');
  const swaps = swapsGiving([], week, 'di');
  const wednesdays = ['07', '14', '21'].map((day) => `2026-01-${day}T12:00Z`);
  for (const startsOn of ['2026-01-02', '2026-01-05', '2026-01-06']) {
    const people = wednesdays.map((at) => weekOf({ ...ROTA, startsOn, swaps }, at).extensionId);
    expect(people).toEqual(['ann', 'di', 'cy']);
  }
  expect(swapsGiving(swaps, week, 'bo')).toEqual([]);
});

test('somebody is on call until another person is', () => {
  const now = Date.parse('2026-01-07T12:00Z');
  const untilOf = (...turnExtensionIds: string[]) =>
    turnAt({ ...ROTA, turnExtensionIds }, now, LONDON).until;
  expect(untilOf('ann', 'ann', 'bo')).toBe(Date.parse('2026-01-19T09:00Z'));
  expect(untilOf('ann')).toBeNull();
});

test('counting from the present week changes nobody’s week, in any time zone', () => {
  const rota = { ...ROTA, swaps: [{ midweek: '2026-04-02', extensionId: 'di' }] };
  const instant = fc.integer({ min: Date.parse('2025-12-20'), max: Date.parse('2026-05-01') });
  const zone = fc.constantFrom(LONDON, 'Pacific/Chatham', 'America/Los_Angeles');
  fc.assert(
    fc.property(instant, instant, zone, (one, other, timeZone) => {
      const [now, later] = [Math.min(one, other), Math.max(one, other)];
      const recounted = fromThisWeek(rota, now, timeZone);
      expect(weekAt(recounted, later, timeZone)).toEqual(weekAt(rota, later, timeZone));
      expect(recounted.turnExtensionIds[0]).toBe(weekAt(rota, now, timeZone).usualId);
    }),
  );
});
