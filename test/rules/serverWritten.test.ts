// ─── Rules test: documents that only the server writes ───────────────────────

import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { assembleCast, type Cast } from '../support/rules';
import { database } from '../support/server';

const COMPANY = ['owner', 'colleague', 'admin'];

let cast: Cast;
beforeAll(async () => {
  cast = await assembleCast();
});
afterAll(() => cast.close());

test.each([
  ['companies/ID', COMPANY],
  ['companies/ID/extensions/one', COMPANY],
  ['companies/ID/voicemailBoxes/one', COMPANY],
  ['companies/ID/receptionists/one', COMPANY],
  ['companies/ID/queues/one', COMPANY],
  ['companies/ID/musicOnHold/one', COMPANY],
  ['phoneNumbers/ID', COMPANY],
  ['companies/ID/callLogs/one', ['owner']],
  ['companies/ID/activeCalls/one', ['owner']],
  ['companies/ID/extensionClaims/one', []],
  ['companies/ID/unknown/one', []],
  ['sipAccounts/ID', []],
  ['ssoConnections/ID', []],
  ['calls/ID', []],
  ['callEffects/ID', []],
  ['destinationUsage/ID', []],
  ['companies/ID/queueTickets/one', []],
  ['companies/ID/queueTurns/one', []],
  ['rateWindows/ID', []],
  ['mobileChecks/ID', []],
  ['accessCodes/ID', []],
])('%s is read by %j and written by no client', async (pattern, readers) => {
  const { company, owner, whoCan } = cast;
  const path = pattern.replace('ID', company.id);
  const fields = { companyId: company.id, extensionId: owner.extensionId, userId: owner.id };
  await database.doc(path).set(fields, { merge: true });

  expect(await whoCan((client) => getDoc(doc(client, path)))).toEqual(readers);
  expect(await whoCan((client) => updateDoc(doc(client, path), { conferencing: true }))).toEqual(
    [],
  );
  expect(await whoCan((client) => setDoc(doc(client, `${path}-new`), fields))).toEqual([]);
  expect(await whoCan((client) => deleteDoc(doc(client, path)))).toEqual([]);
});

test("nobody reads the operator's stock of numbers", async () => {
  const path = `phoneNumbers/stock-${cast.company.id}`;
  await database.doc(path).set({ companyId: null });
  expect(await cast.whoCan((client) => getDoc(doc(client, path)))).toEqual([]);
});
