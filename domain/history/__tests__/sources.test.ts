// ─── Test: what a timeline asks for, and shows once ──────────────────────────

import fc from 'fast-check';

import { eachCallOnce, entryOf } from '../entries';
import { historyPageSize, historyQueries } from '../sources';

const idsOf = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, place) => `${prefix}${place}`);

const readerOf = (queues: number, boxes: number, isAdmin = false) => ({
  companyId: 'alder',
  extensionId: 'ext',
  isAdmin,
  queueIds: idsOf('queue', queues),
  boxIds: ['own', ...idsOf('box', boxes)],
  sharedBoxIds: idsOf('box', boxes),
  textLineIds: idsOf('+4420', boxes),
});

test('every query is one that Firestore takes, and together they fit the first read', () => {
  const numberCount = fc.integer({ min: 1, max: 10 });
  fc.assert(
    fc.property(
      fc.nat(20),
      fc.nat(20),
      numberCount,
      fc.boolean(),
      (queues, boxes, numbers, isAdmin) => {
        const queries = historyQueries(readerOf(queues, boxes, isAdmin), idsOf('+44', numbers));
        const all = Object.values(queries).flat();
        for (const { where } of all) {
          const choices = where
            .filter(([, operator]) => operator === 'in')
            .map(([, , values]) => values.length);
          expect(choices.reduce((product, count) => product * count)).toBeLessThanOrEqual(30);
        }
        expect(all.length * historyPageSize(queries)).toBeLessThanOrEqual(44);
      },
    ),
  );
});

test('a call that the user had is shown as their own row, and a colleague’s as its record', () => {
  const entries = [
    entryOf('call', { id: 'mine-ext', startedAt: 3 }),
    entryOf('record', { id: 'mine', startedAt: 2 }),
    entryOf('record', { id: 'theirs', startedAt: 1 }),
  ];
  expect(eachCallOnce(entries, 'ext').map(({ id }) => id)).toEqual([
    'call:mine-ext',
    'record:theirs',
  ]);
});
