// ─── Test: a caller who is a customer ────────────────────────────────────────

import { customerNumbersOf } from '../../model/customer';
import { COMPANY_ID, Office, type Worker } from './office';
import { callIn, CUSTOMER, dialOut } from './pretendCall';

const NAME = 'Eleanor Hartley';
const ENTRY = { id: CUSTOMER, customerId: 'eleanor', name: NAME, organisation: '' };

let office: Office;
let robin: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
  office.put(customerNumbersOf(COMPANY_ID), ENTRY);
});

test('phones, the wake-up and the missed-call alert have the name, not the carrier’s', async () => {
  const call = await callIn(office, robin.e164, { fromName: 'WIRELESS CALLER' });
  expect(call.step).toMatchObject({ do: 'ring', callerName: NAME });
  expect(call.effectsOf('wakeUp')).toMatchObject([{ wakeUp: { callerName: NAME } }]);

  await call.hangUp();
  expect(call.records.callLogs).toMatchObject([{ remoteName: NAME }]);
  expect(call.effectsOf('alertMissedCall')).toMatchObject([{ alert: { body: NAME } }]);
});

test('the name is there however slow its read is', async () => {
  const find = office.find.bind(office);
  office.find = async (collection, id) => {
    if (id === CUSTOMER) await new Promise((resolve) => setTimeout(resolve, 20));
    return find(collection, id);
  };
  expect((await callIn(office, robin.e164)).step).toMatchObject({ callerName: NAME });
});

test('the name passes through a queue and a menu', async () => {
  const named = { callerName: expect.stringContaining(NAME) };
  const menu = await callIn(office, office.addReceptionist().e164);
  await menu.press('101');
  expect(menu.step).toMatchObject(named);

  const queued = await callIn(office, office.addQueue([office.hire('102')]).e164);
  if (queued.step?.do !== 'ring') await queued.finish();
  expect(queued.step).toMatchObject(named);
});

test('a customer is not screened, but another company’s is', async () => {
  robin.extension.screeningOn = true;
  const { step } = await callIn(office, robin.e164);
  expect(step).toMatchObject({ do: 'ring' });
  expect(step).not.toHaveProperty('confirm');

  office.rowsOf(customerNumbersOf(COMPANY_ID)).clear();
  office.put(customerNumbersOf('another'), ENTRY);
  expect((await callIn(office, robin.e164)).step).toMatchObject({ do: 'record' });
});

test('a call to a customer is named for the caller, and the carrier is not told', async () => {
  const call = await dialOut(office, robin.app, CUSTOMER);
  expect(call.records.activeCalls).toMatchObject([{ remoteName: NAME }]);
  expect(JSON.stringify(call.step)).not.toContain(NAME);
});
