// ─── Test: a caller’s standing, whatever order the news comes in ─────────────

import fc from 'fast-check';

import { missedRecord, placedRecord } from '#dev/seed/outsideCalls';
import type { CallRecord } from '../../model/callRecord';
import { conversationIn, missedAtOf } from '../conversation';
import { EMPTY_LEDGER, returnOf, standingOf, withCall } from '../ledger';

const CALLER = '+447700900123';
const ROBIN = { id: 'robin', name: 'Robin' };

const anyCall = fc.record({ at: fc.integer({ min: 1, max: 30 }), talked: fc.boolean() });
const anyCalls = fc.array(anyCall, { maxLength: 12 }).map((calls) =>
  calls.map(({ at, talked }, place) => ({
    ...(talked ? placedRecord(CALLER, at, ROBIN) : missedRecord(CALLER, at)),
    id: `call-${place}`,
  })),
);
const anyNews = anyCalls.chain((calls) =>
  fc.record({
    calls: fc.constant(calls),
    firstThoughtMissed: fc.subarray(calls),
    news: fc.shuffledSubarray([...calls, ...calls], { minLength: calls.length * 2 }),
  }),
);

const ledgerOf = (records: CallRecord[]) => records.reduce(withCall, EMPTY_LEDGER);

test('repeats, corrections and any order give the same ledger', () => {
  fc.assert(
    fc.property(anyNews, ({ calls, firstThoughtMissed, news }) => {
      const drafts = firstThoughtMissed.map(({ id }) => missedRecord(CALLER, 15, { id }));
      expect(ledgerOf([...drafts, ...news])).toEqual(ledgerOf(calls));
    }),
  );
});

test('a miss is returned by the first conversation after it, and waits if there is none', () => {
  fc.assert(
    fc.property(anyNews, ({ calls, news }) => {
      const ledger = ledgerOf(news);
      const { misses, closing } = standingOf(ledger);
      const waitingIds = closing ? [] : misses.map(({ callId }) => callId);
      const talks = calls.flatMap(({ answeredAt }) => answeredAt ?? []);

      for (const { id, startedAt } of calls.filter(({ talkSec }) => talkSec === 0)) {
        const firstTalk = Math.min(...talks.filter((at) => at >= startedAt));
        expect(returnOf(ledger, id)?.at ?? Infinity).toBe(firstTalk);
        expect(waitingIds.includes(id)).toBe(firstTalk === Infinity);
      }
    }),
  );
});

test('a long run of conversations does not reopen an old miss', () => {
  const talks = Array.from({ length: 150 }, (_, place) => placedRecord(CALLER, place + 2, ROBIN));
  const ledger = ledgerOf([missedRecord(CALLER, 1), ...talks]);
  expect(ledger.conversations).toHaveLength(100);
  expect(standingOf(ledger).misses).toEqual([]);
});

const answered = { outcome: 'answered', answeredAt: 5, answeredBy: ROBIN, talkSec: 9 } as const;

test.each<[string, Partial<CallRecord>, string]>([
  ['a call that was answered', answered, 'conversation'],
  ['one picked up as the caller hung up', { ...answered, talkSec: 0 }, 'miss'],
  ['one taken by an answering service', { ...answered, answeredBy: null }, 'neither'],
  ['a withheld caller', { outsideE164: '' }, 'neither'],
  ['a fax', { kind: 'fax' }, 'neither'],
  ['our own call that rang out', { direction: 'out', placedBy: ROBIN }, 'neither'],
])('%s', (_call, details, verdict) => {
  const record = missedRecord(CALLER, 1, details);
  expect(conversationIn(record) !== undefined).toBe(verdict === 'conversation');
  expect(missedAtOf(record) !== undefined).toBe(verdict === 'miss');
});
