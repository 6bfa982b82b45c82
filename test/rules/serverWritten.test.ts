// ─── Rules test: documents that only the server writes ───────────────────────

import { castForFile } from '../support/rules';
import { database } from '../support/server';

const COMPANY = ['owner', 'colleague', 'admin'];

const { cast, whoCanGet, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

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
  await database.doc(path).set(fields, { merge: true });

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
  await database.doc(path).set({ id: 'first' });
  const allowed = [await whoCanGet(path), await whoCanUpdate(path, { isDraining: true })];
  await database.doc(path).delete();
  expect([...allowed, await whoCanSet(path, { id: 'first' })]).toEqual([[], [], []]);
});

test("nobody reads the operator's stock of numbers", async () => {
  const path = `phoneNumbers/stock-${cast.company.id}`;
  await database.doc(path).set({ companyId: null });
  expect(await whoCanGet(path)).toEqual([]);
});
