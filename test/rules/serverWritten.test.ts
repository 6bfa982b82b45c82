// ─── Rules test: documents that only the server writes ───────────────────────

import { castForFile } from '../support/rules';
import { database } from '../support/server';

const COMPANY = ['owner', 'colleague', 'admin'];

const { cast, whoCanGet, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

const placeholders: string[] = [];

/** Stores a row that lacks its model's fields, unless the cast has a real one there. */
async function putPlaceholder(path: string, fields: object) {
  if (!(await database.doc(path).get()).exists) placeholders.push(path);
  await database.doc(path).set(fields, { merge: true });
}

// Later files run the schedules and migrations over this same database.
afterEach(() => Promise.all(placeholders.splice(0).map((path) => database.doc(path).delete())));

test.each([
  ['companies/ID', COMPANY],
  ['companies/ID/extensions/one', COMPANY],
  ['companies/ID/voicemailBoxes/one', COMPANY],
  ['companies/ID/receptionists/one', COMPANY],
  ['companies/ID/queues/one', COMPANY],
  ['companies/ID/rotas/one', COMPANY],
  ['companies/ID/musicOnHold/one', COMPANY],
  ['companies/ID/customers/one', COMPANY],
  ['companies/ID/customerNumbers/+447700900123', COMPANY],
  ['phoneNumbers/ID', COMPANY],
  ['companies/ID/callLogs/one', ['owner']],
  ['companies/ID/activeCalls/one', ['owner']],
  ['companies/ID/parkedCalls/one', COMPANY],
  ['companies/ID/ringingCalls/one', ['colleague']],
  ['companies/ID/extensionClaims/one', []],
  ['companies/ID/unknown/one', []],
  ['sipAccounts/ID', []],
  ['passwordCodes/ID', []],
  ['ssoConnections/ID', []],
  ['calls/ID', []],
  ['jobs/ID', []],
  ['switchChecks/ID', []],
  ['switches/ID/staleAccounts/ID', []],
  ['destinationUsage/ID', []],
  ['companies/ID/queueOffers/one', []],
  ['companies/ID/queueRosters/one', []],
  ['companies/ID/queueTickets/one', ['admin']],
  ['companies/ID/queueTurns/one', []],
  ['rateWindows/ID', []],
  ['bookmarks/ID', []],
  ['pendingUploads/ID', []],
  ['transcriptRequests/ID', []],
  ['mobileChecks/ID', []],
  ['accessCodes/ID', []],
])('%s is read by %j and written by no client', async (pattern, readers) => {
  const { company, owner, colleague } = cast;
  const path = pattern.replace('ID', company.id);
  const fields = {
    companyId: company.id,
    extensionId: owner.extensionId,
    userId: owner.id,
    teammateIds: [colleague.extensionId],
  };
  await putPlaceholder(path, fields);

  expect(await whoCanGet(path)).toEqual(readers);
  expect(await whoCanUpdate(path, { conferencing: true })).toEqual([]);
  expect(await whoCanUpdate(path, { texting: true })).toEqual([]);
  expect(await whoCanUpdate(path, { 'ceilings.numbers': 1000 })).toEqual([]);
  expect(await whoCanUpdate(path, { switchIds: ['second'] })).toEqual([]);
  expect(await whoCanSet(`${path}-new`, fields)).toEqual([]);
  expect(await whoCanDelete(path)).toEqual([]);
});

test('no client reads or writes the list of switches', async () => {
  const path = 'switches/first';
  await putPlaceholder(path, { id: 'first' });
  expect(await whoCanGet(path)).toEqual([]);
  expect(await whoCanUpdate(path, { isDraining: true })).toEqual([]);
  expect(await whoCanSet('switches/second', { id: 'second' })).toEqual([]);
});

test("nobody reads the operator's stock of numbers", async () => {
  const path = `phoneNumbers/stock-${cast.company.id}`;
  await putPlaceholder(path, { companyId: null });
  expect(await whoCanGet(path)).toEqual([]);
});
