// ─── Functions test: what routing a call reads ───────────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import type { Company } from '#domain/model/company';
import { extensionClaimsOf, extensionsOf } from '#domain/model/extension';
import { newExtension } from '#domain/people';
import { switchEventSchema } from '#domain/switchContract/events';
import { takeEvent } from '#functions/src/calls/takeEvent';
import { addReceptionist, addRule } from '../support/callHandling';
import { setupRoundTrips } from '../support/callSetups';
import { addCompany, addDirectNumber, addEmployee } from '../support/company';
import { addCustomer } from '../support/customers';
import { firestoreTraffic } from '../support/firestoreTraffic';
import { database, refTo } from '../support/server';
import { appAccountOf, newLegIds, switchClock } from '../support/switchEvents';

const CUSTOMER = '+447700900123';
const EXTENSIONS_PER_BATCH = 250;

async function addSpareExtensions({ id: companyId }: Company, count: number) {
  const numbers = Array.from({ length: count }, (_, index) => String(20_000 + index));
  while (numbers.length > 0) {
    const batch = database.batch();
    for (const number of numbers.splice(0, EXTENSIONS_PER_BATCH)) {
      const id = randomUUID();
      const details = { id, companyId, number, name: 'Desk', userId: null, voicemailBoxId: id };
      batch.set(refTo(extensionsOf(companyId), id), newExtension(details));
      batch.set(refTo(extensionClaimsOf(companyId), number), { id: number, extensionId: id });
    }
    await batch.commit();
  }
}

/** Runs a call's events in this process, where Firestore's replies can be counted. */
async function costOf(...events: object[]) {
  const ids = newLegIds();
  const take = (fields: object) =>
    takeEvent(switchEventSchema.parse({ ...ids, at: switchClock(), ...fields }));

  const { result, reads, roundTrips } = await firestoreTraffic(async () => {
    let reply;
    for (const [index, event] of events.entries()) reply = await take({ ...event, seq: index + 1 });
    return reply;
  });
  await take({ type: 'ended' });
  expect(result).toMatchObject({ do: 'ring' });
  return { reads, roundTrips };
}

async function costsWith(extensionCount: number) {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  await addSpareExtensions(company, extensionCount - 1);
  await addRule(robin, { action: 'ring_all' });
  const account = await appAccountOf(robin);
  const direct = await addDirectNumber(robin);
  const main = await addReceptionist(company, {});

  const callTo = (to: string) => ({ type: 'start', account: 'trunk', from: CUSTOMER, to });
  const press = (digits: string) => ({ type: 'finished', outcome: 'done', digits });
  return {
    direct: await costOf(callTo(direct.e164)),
    byNumber: await costOf(callTo(main.e164), press('101')),
    byName: await costOf(callTo(main.e164), press('*'), press('762')),
    outbound: await costOf({ type: 'start', account, to: CUSTOMER }),
  };
}

test('with 5,000 extensions, routing a call reads no more than with 10', async () => {
  const small = await costsWith(10);
  expect(small.direct.reads).toBeGreaterThan(0);
  expect(await costsWith(5000)).toEqual(small);
}, 180_000);

test('no call waits for more than four round trips, or five if a colleague’s is forwarded', async () => {
  const { single, chained } = await setupRoundTrips();
  expect(Object.entries(single).filter(([, count]) => count > 4)).toEqual([]);
  expect(chained).toEqual({ extensionToColleague: 5, extensionToOutside: 5 });
});

test('naming a customer adds no round trip', async () => {
  const company = await addCompany();
  await addCustomer(company, { numbers: [CUSTOMER] });
  const { single } = await setupRoundTrips(company);
  expect(Object.entries(single).filter(([, count]) => count > 4)).toEqual([]);
});
