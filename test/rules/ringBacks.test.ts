// ─── Rules test: callers to ring back ────────────────────────────────────────

import { where } from 'firebase/firestore';

import type { Query } from '#domain/collection';
import { ringBackLedgersOf, ringBacksOf, type RingBack } from '#domain/model/ringBack';
import { openRingBacks, openRingBacksFor } from '#domain/queries/ringBacks';
import { castForFile } from '../support/rules';
import { database } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

const whoCanRun = ({ from, where: filters = [] }: Query<RingBack>) =>
  whoCanList(from.path, ...filters.map((filter) => where(...filter)));

test.each([
  ['an entry', ['owner', 'admin'], ringBacksOf],
  ['a ledger', [], ringBackLedgersOf],
])('%s is read by %j and written by no client', async (_what, readers, collectionOf) => {
  const path = `${collectionOf(cast.company.id).path}/+447700900123`;
  const fields = { isOpen: true, readerIds: [cast.owner.extensionId] };
  await database.doc(path).set(fields);

  expect(await whoCanGet(path)).toEqual(readers);
  expect(await whoCanSet(`${path}4`, fields)).toEqual([]);
  expect(await whoCanUpdate(path, { isOpen: false })).toEqual([]);
  expect(await whoCanDelete(path)).toEqual([]);
});

test('only admins list them all', async () => {
  const { company, owner } = cast;
  expect(await whoCanRun(openRingBacks(company.id))).toEqual(['admin']);
  expect(await whoCanRun(openRingBacksFor(company.id, owner.extensionId))).toEqual([
    'owner',
    'admin',
  ]);
});
