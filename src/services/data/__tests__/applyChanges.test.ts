// ─── Test: rows with their unconfirmed changes ───────────────────────────────

import { applyChanges } from '../applyChanges';
import { createRow, patchRow, removeRow } from '../rowChanges';
import { listEntry, unsentOf } from '../unsent';

const from = { path: 'tasks' };
const OPEN = { from, where: [['done', '==', false]], orderBy: [['at', 'desc']] };
const ROWS = [
  { id: 'c', done: false, at: 30 },
  { id: 'a', done: false, at: 10 },
];
const B = { id: 'b', done: false, at: 20 };

const queued = (change, state = 'waiting') => ({ ...change, unsent: { state } });
const apply = (changes, query = OPEN, rows = ROWS) =>
  applyChanges(
    query,
    rows,
    changes.map((change) => ({ ...queued(change), ...change })),
  );
const ids = (rows) => rows.map(({ id }) => id).join('');

test.each([
  ['a new row takes its place in the order', [createRow(from, B)], 'cba'],
  ['a new row that fails the filter stays out', [createRow(from, { ...B, done: true })], 'ca'],
  ['another collection is left alone', [removeRow({ path: 'notes' }, 'a')], 'ca'],
  ['a removed row goes', [removeRow(from, 'c')], 'a'],
  ['a row removed before it was sent goes', [createRow(from, B), removeRow(from, 'b')], 'ca'],
  ['a patch moves a row', [patchRow(from, 'a', { at: 40 })], 'ac'],
  ['a patch takes a row out', [patchRow(from, 'a', { done: true })], 'c'],
  [
    'an undone patch leaves it in',
    [true, false].map((done) => patchRow(from, 'a', { done })),
    'ca',
  ],
  ['a patch invents no row', [patchRow(from, 'b', { done: false })], 'ca'],
  [
    'a patch brings in a row that the user saw elsewhere',
    [patchRow(from, 'b', { done: false }, { before: { ...B, done: true } })],
    'cba',
  ],
  [
    'a patch skips a row that has moved on',
    [patchRow(from, 'c', { done: true }, { onlyIf: [['at', '<=', 20]] })],
    'ca',
  ],
])('%s', (_case, changes, expected) => expect(ids(apply(changes))).toBe(expected));

test.each([
  ['in', [10, 20], 20, true],
  ['in', [10], 20, false],
  ['array-contains', 'x', ['x'], true],
  ['array-contains', 'x', undefined, false],
  ['>', 0, 0, false],
  ['>=', 0, 0, true],
  ['<', 5, 4, true],
  ['<', 5, null, false],
])('the filter %s %j on %j gives %j', (operator, wanted, held, passes) => {
  const query = { from, where: [['held', operator, wanted]] };
  expect(apply([createRow(from, { id: 'b', held })], query, [])).toHaveLength(Number(passes));
});

test('the server’s version of a new row wins, and other rows stay the same objects', () => {
  const [c, a] = apply([createRow(from, { id: 'a', done: false, at: 99 })]);
  expect(a.at).toBe(10);
  expect(c).toBe(ROWS[0]);
});

test('each field tells of its own change, and the row of a failed one first', () => {
  const [row] = apply([
    patchRow(from, 'c', { at: 31 }),
    queued(patchRow(from, 'c', { title: 'New' }), 'failed'),
    { ...patchRow(from, 'c', { due: 5 }), unsent: null },
  ]);
  const states = [undefined, 'at', 'title', 'due'].map((field) => unsentOf(row, field)?.state);
  expect(states).toEqual(['failed', 'waiting', 'failed', undefined]);
  expect(Object.keys(row)).toEqual(['id', 'done', 'at', 'title', 'due']);
});

test('a list edit keeps the values that another device added', () => {
  const edit = (value, included) =>
    patchRow(from, 'a', {}, { listEdit: { field: 'own.blocked', value, included } });
  const stored = [{ id: 'a', own: { mode: 'voip', blocked: ['old', 'theirs'] } }];
  const [row] = apply([edit('mine', true), edit('old', false)], { from }, stored);

  expect(row.own).toEqual({ mode: 'voip', blocked: ['theirs', 'mine'] });
  expect(unsentOf(row, listEntry('own.blocked', 'mine'))).not.toBeNull();
  expect(unsentOf(row, listEntry('own.blocked', 'theirs'))).toBeNull();
});
