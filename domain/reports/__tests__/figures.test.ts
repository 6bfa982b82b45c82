// ─── Tests: what calls add to the reports ────────────────────────────────────

import fc from 'fast-check';

import { callIn, dialOut } from '../../callFlow/__tests__/pretendCall';
import { PretendSwitch } from '../../callFlow/__tests__/pretendSwitch';
import { outcomeOf } from '../../callFlow/records/outcome';
import type { CallRecord } from '../../model/callRecord';
import type { TalliedCall } from '../../model/report';
import { TRUNK } from '../../switchContract/events';
import { comparedRange, periodAround, periodWithKey } from '../periods';
import { countsIn, missedByHourIn } from '../ranges';
import { COUNTERS, tagOf } from '../tags';
import { talliedCallOf } from '../talliedCall';
import { applyCall, type Totals } from '../totals';
import { ended, openOffice, SCRIPTED_DATE, scriptedDay } from './scriptedDay';

const DAY = periodAround(SCRIPTED_DATE, 'day');

const tallied = (record: CallRecord, zone = 'Europe/London') => talliedCallOf(record, zone);

function totalsOf(calls: TalliedCall[]): Totals {
  const totals: Totals = { months: new Map(), subjects: new Map() };
  for (const call of calls) applyCall(totals, call, 1);
  return totals;
}

async function talliedDay() {
  const { records, returned } = await scriptedDay();
  const all = { ...records, leftQueue: { ...records.leftQueue, returned } };
  const calls = Object.values(all).map((record) => tallied(record));
  const { months, subjects } = totalsOf(calls);
  const shares = [...subjects.values()].filter(({ period }) => period === DAY.key);
  return { records, calls, months: [...months.values()], shares };
}

test('a day’s figures count a transfer and a repeated event once', async () => {
  const { months } = await talliedDay();
  expect(countsIn(months, DAY)).toEqual({
    calls: 6,
    incoming: 5,
    answered: 2,
    missed: 3,
    gaveUp: 2,
    voicemail: 1,
    rungBack: 1,
    rungBackInAnHour: 1,
    ringBackSec: 30 * 60,
    notRungBack: 2,
    outgoing: 1,
    talked: 3,
    waitSec: 14 + 6,
    talkSec: 30 + 60 + 120,
  });
  expect(missedByHourIn(months, DAY, '1')).toEqual({ 12: 2, 15: 1 });
  expect(missedByHourIn(months, DAY, '2')).toEqual({});
  expect(months[0].carrierSec).toEqual({ incoming: 44 + 70 + 15 + 3 + 35, 'GB/landline': 120 });
});

test('lines, queues and people each get their own part', async () => {
  const { shares } = await talliedDay();
  const countsOf = (kind: string, name: string) =>
    shares.find((share) => share.kind === kind && share.name === name)?.counts;

  expect(countsOf('line', 'Robin Hale')).toMatchObject({ incoming: 2, answered: 1, talkSec: 60 });
  expect(countsOf('queue', 'Sales')).toMatchObject({ incoming: 2, gaveUp: 1, waitSec: 8 });
  expect(countsOf('person', 'Robin Hale')).toMatchObject({
    answered: 1,
    missed: 1,
    outgoing: 1,
    talkSec: 20 + 120,
  });
  expect(countsOf('person', 'Sam Reed')).toMatchObject({
    answered: 1,
    joined: 1,
    talkSec: 30 + 40,
  });
});

test('every figure has exactly as many calls behind it as it counts', async () => {
  const { calls, months, shares } = await talliedDay();
  const company = { subject: undefined, counts: countsIn(months, DAY) };
  for (const { subject, counts } of [company, ...shares]) {
    for (const counter of COUNTERS) {
      const behind = calls.filter(({ tags }) => tags.includes(tagOf({ counter, subject })));
      expect(behind).toHaveLength(counts[counter] ?? 0);
    }
  }
});

test('a caller who is answered, sent to a queue and gives up is lost only by the queue', async () => {
  const { office, robin, queue } = openOffice();
  const call = await callIn(office, robin.e164);
  const exchange = new PretendSwitch(call);
  exchange.answer('robin');
  await exchange.command(robin, {
    kind: 'transferToLine',
    to: { kind: 'queue', target: queue.id },
  });
  const { counts, shares } = tallied(await ended(call.pass(50)));

  expect(counts).toMatchObject({ incoming: 1, answered: 1 });
  expect(shares.find(({ kind }) => kind === 'queue')?.counts).toEqual({
    calls: 1,
    incoming: 1,
    missed: 1,
    gaveUp: 1,
  });
});

test('a caller who asks to be rung back has not given up', async () => {
  const { leftQueue } = (await scriptedDay()).records;
  const events = [
    ...leftQueue.events,
    { type: 'ringBackRequested', at: leftQueue.endedAt } as const,
  ];
  const { counts, shares } = tallied({ ...leftQueue, events, outcome: outcomeOf(events) });

  expect(counts).toEqual({ calls: 1, incoming: 1, missed: 1, notRungBack: 1 });
  expect(shares.map((share) => share.counts.gaveUp)).toEqual([undefined, undefined]);
});

test('a forwarded call uses two of the carrier’s lines, and a call to a colleague none', async () => {
  const { office, robin, sam } = openOffice();
  office.addRule(robin, { action: 'forward', targetE164: '+447700900777' });
  const forwarded = await callIn(office, robin.e164);
  await forwarded.pass(10).answer(TRUNK);
  const internal = await dialOut(office, robin.app, '102');
  await internal.answer(sam.app);

  expect((await ended(forwarded.pass(60))).carrierSec).toEqual({ incoming: 70, ownMobile: 60 });
  expect((await ended(internal.pass(60))).carrierSec).toEqual({});
});

test('correcting records, in any order, gives the totals of their last versions', async () => {
  const { calls } = await talliedDay();
  const news = fc.array(fc.tuple(fc.nat(3), fc.constantFrom(...calls)), { minLength: 1 });
  fc.assert(
    fc.property(news, (versions) => {
      const totals = totalsOf([]);
      const latest = new Map<number, TalliedCall>();
      for (const [id, version] of versions) {
        const before = latest.get(id);
        if (before) applyCall(totals, before, -1);
        applyCall(totals, version, 1);
        latest.set(id, version);
      }
      expect(totals).toEqual(totalsOf([...latest.values()]));
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['2026-03-29T00:59Z', 'Europe/London', '2026-03-29', '00:59'],
  ['2026-03-29T01:00Z', 'Europe/London', '2026-03-29', '02:00'],
  ['2026-03-29T23:00Z', 'Europe/London', '2026-03-30', '00:00'],
  ['2026-10-24T23:00Z', 'Europe/London', '2026-10-25', '00:00'],
  ['2026-10-25T00:30Z', 'Europe/London', '2026-10-25', '01:30'],
  ['2026-10-25T01:30Z', 'Europe/London', '2026-10-25', '01:30'],
  ['2026-10-25T23:59Z', 'Europe/London', '2026-10-25', '23:59'],
  ['2026-12-31T11:00Z', 'Pacific/Auckland', '2027-01-01', '00:00'],
])('a call at %s in %s counts on %s at %s', async (instant, zone, date, time) => {
  const { leftMenu } = (await scriptedDay()).records;
  const call = tallied({ ...leftMenu, startedAt: Date.parse(instant) }, zone);
  const months = [...totalsOf([call]).months.values()];

  expect(call).toMatchObject({ date, time });
  expect(missedByHourIn(months, periodAround(date, 'day'))).toEqual({ [time.slice(0, 2)]: 1 });
});

test.each([
  ['week_2026-01-05', '2026-01-07', '2025-12-29', '2025-12-31'],
  ['week_2026-01-05', '2026-06-01', '2025-12-29', '2026-01-04'],
  ['month_2026-03-01', '2026-03-30', '2026-02-01', '2026-02-28'],
  ['month_2026-04-01', '2026-04-30', '2026-03-01', '2026-03-31'],
  ['year_2026-01-01', '2026-02-10', '2025-01-01', '2025-02-10'],
])('%s, seen on %s, is compared with %s to %s', (key, today, from, to) => {
  expect(comparedRange(periodWithKey(key)!, today)).toEqual({ from, to });
});

test.each(['', 'week', 'decade_2026-01-05', 'day_2026-02-31'])('"%s" names no period', (key) => {
  expect(periodWithKey(key)).toBeUndefined();
});
