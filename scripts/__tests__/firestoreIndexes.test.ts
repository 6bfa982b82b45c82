// ─── Test: every query has the index that Firestore will ask for ─────────────

import { readFileSync } from 'node:fs';

import { assembleIndexes, declaredQueries, indexFor, type Index } from '../firestoreIndexes';
import { fromRoot } from '../paths';

const from = { path: 'companies/any/things' };

test('equalities alone, or one sorted field, need no index', () => {
  expect(
    indexFor({
      from,
      where: [
        ['a', '==', 1],
        ['b', 'in', [1]],
      ],
    }),
  ).toBeUndefined();
  expect(indexFor({ from, where: [['a', '<', 1]], orderBy: [['a', 'desc']] })).toBeUndefined();
});

test('matched fields come first, then sorted ones, then ranges', () => {
  const index = indexFor({
    from,
    where: [
      ['c', '>', 1],
      ['a', 'array-contains', 1],
    ],
    orderBy: [['b', 'desc']],
  });
  expect(index?.fields).toEqual([
    { fieldPath: 'a', arrayConfig: 'CONTAINS' },
    { fieldPath: 'b', order: 'DESCENDING' },
    { fieldPath: 'c', order: 'ASCENDING' },
  ]);
});

test('firestore.indexes.json serves every declared query', async () => {
  const { indexes, fieldOverrides } = JSON.parse(
    readFileSync(fromRoot('firestore.indexes.json'), 'utf8'),
  );
  const needed: Index[] = (await declaredQueries()).flatMap((query) => indexFor(query) ?? []);
  expect(needed.map(({ collectionGroup }) => collectionGroup)).toContain('callLogs');

  for (const index of needed) {
    const { collectionGroup, fields } = index;
    const wanted = fields.length > 1 ? index : { collectionGroup, fieldPath: fields[0].fieldPath };
    expect([...indexes, ...fieldOverrides]).toContainEqual(expect.objectContaining(wanted));
  }
});

test.each(['jobs', 'rateWindows'])('%s has a TTL policy', async (collectionGroup) => {
  const { fieldOverrides } = JSON.parse(await assembleIndexes());
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'expireAt',
    ttl: true,
    indexes: [],
  });
});
