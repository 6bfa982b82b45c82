// ─── Rules test: what only admins, or nobody, may read ───────────────────────

import { collection, deleteDoc, doc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { assembleCast, type Cast } from '../support/rules';
import { database } from '../support/server';

let cast: Cast;
beforeAll(async () => {
  cast = await assembleCast();
});
afterAll(() => cast.close());

test.each([
  ['companies/ID/changes', ['admin']],
  ['companies/ID/unsentInvitations', []],
  ['numberRequests', []],
])('%s is listed by %j and written by no client', async (pattern, readers) => {
  const { company, admin, whoCan } = cast;
  const path = pattern.replace('ID', company.id);
  const fields = { companyId: company.id, actorId: admin.id };
  await database.collection(path).doc(company.id).set(fields);
  const ours = where('companyId', '==', company.id);

  expect(await whoCan((client) => getDocs(query(collection(client, path), ours)))).toEqual(readers);
  expect(await whoCan((client) => setDoc(doc(client, path, 'new'), fields))).toEqual([]);
  expect(await whoCan((client) => setDoc(doc(client, path, company.id), fields))).toEqual([]);
  expect(await whoCan((client) => deleteDoc(doc(client, path, company.id)))).toEqual([]);
});
