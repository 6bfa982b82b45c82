// ─── Rules test: reports ─────────────────────────────────────────────────────

import { monthTotalsOf, storageUseOf, subjectTotalsOf, talliedCallsOf } from '#domain/model/report';
import { castForFile } from '../support/rules';
import { database } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

test.each([
  ['month totals', ['admin'], monthTotalsOf],
  ['subject totals', ['admin'], subjectTotalsOf],
  ['tallied calls', ['admin'], talliedCallsOf],
  ['storage figures', [], storageUseOf],
])('%s are read by %j, and written by nobody', async (_name, readers, collectionOf) => {
  const { path } = collectionOf(cast.company.id);
  await database.doc(`${path}/one`).set({ calls: 1 });

  expect(await whoCanGet(`${path}/one`)).toEqual(readers);
  expect(await whoCanList(path)).toEqual(readers);
  expect(await whoCanSet(`${path}/two`, { calls: 1 })).toEqual([]);
  expect(await whoCanUpdate(`${path}/one`, { calls: 0 })).toEqual([]);
  expect(await whoCanDelete(`${path}/one`)).toEqual([]);
});

test('no client asks for the Monday e-mail by itself', async () => {
  expect(await whoCanUpdate(`users/${cast.owner.id}`, { getsWeeklyReport: true })).toEqual([]);
});
