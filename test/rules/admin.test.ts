// ─── Rules test: what only admins, or nobody, may read ───────────────────────

import { where } from 'firebase/firestore';

import { castForFile } from '../support/rules';
import { database } from '../support/server';

const { cast, whoCanList, whoCanSet, whoCanDelete } = castForFile();

test.each([
  ['companies/ID/changes', ['admin']],
  ['companies/ID/unsentInvitations', ['admin']],
  ['numberRequests', []],
])('%s is listed by %j and written by no client', async (pattern, readers) => {
  const { company, admin } = cast;
  const path = pattern.replace('ID', company.id);
  const fields = { companyId: company.id, actorId: admin.id };
  await database.collection(path).doc(company.id).set(fields);
  const ours = where('companyId', '==', company.id);

  expect(await whoCanList(path, ours)).toEqual(readers);
  expect(await whoCanSet(`${path}/new`, fields)).toEqual([]);
  expect(await whoCanSet(`${path}/${company.id}`, fields)).toEqual([]);
  expect(await whoCanDelete(`${path}/${company.id}`)).toEqual([]);
});
