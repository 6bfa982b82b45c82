// ─── Test: callers who are owed a call ───────────────────────────────────────

import { OFFICE_HOURS } from '#test/support/callHandlingRows';
import { PHONE_NUMBERS } from '../../model/phoneNumber';
import { CALLS } from '../../model/callState';
import { ringBacksOf } from '../../model/ringBack';
import { entryOf } from '../../ringBack/entry';
import { handlerAt } from '../../ringBack/handling';
import { EMPTY_LEDGER, withCall } from '../../ringBack/ledger';
import { startCallBack } from '../features/callBack';
import { COMPANY_ID, Office, type Worker } from './office';
import { callIn, CUSTOMER, dialOut, MONDAY_10AM, MONDAY_8PM, PretendCall } from './pretendCall';

const MINUTE = 60_000;

let office: Office;
let robin: Worker;
let sam: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin');
  sam = office.hire('102', 'Sam');
  sam.user.mobileNumber = '+447700900777';
});

const storedEntry = () => office.rowsOf(ringBacksOf(COMPANY_ID)).get(CUSTOMER)!;

const store = ({ id, call }: PretendCall) =>
  office.put(CALLS, { id, state: JSON.stringify(call), endedAt: call.endedAt });

async function giveUp(call: PretendCall) {
  await call.pass(3).hangUp();
  if (call.effectsOf('updateRingBack').length === 0) return undefined;
  const ledger = withCall(EMPTY_LEDGER, call.records.callRecords[0]);
  const entry = await entryOf(office, { id: CUSTOMER, companyId: COMPANY_ID }, ledger);
  return office.put(ringBacksOf(COMPANY_ID), entry!);
}

async function carrierCallBy(worker: Worker) {
  const call = new PretendCall(office);
  await call.change((flow) =>
    startCallBack(flow, worker, { dialId: 'd', to: CUSTOMER, callerId: null }),
  );
  return call;
}

test('a caller who gives up in a menu is shared by everybody that it leads to', async () => {
  const { id: target } = office.addQueue([sam]);
  const { e164 } = office.addReceptionist({ menu: [{ digit: '1', kind: 'queue', target }] });
  expect(await giveUp(await callIn(office, e164))).toMatchObject({
    readerIds: [sam.id],
    dueAt: null,
    misses: [{ how: 'gaveUpInMenu', lineName: 'Main menu' }],
  });
});

test('withheld and blocked callers, and an owner checking their box, get no entry', async () => {
  expect(await giveUp(await callIn(office, robin.e164, { from: '' }))).toBeUndefined();

  robin.extension.doNotDisturb = true;
  office.setPin(robin.box.id, '482913');
  const owner = await callIn(office, robin.e164);
  await owner.press('*');
  await owner.press('482913');
  expect(await giveUp(owner)).toBeUndefined();

  sam.user.preferences.blockedNumbers = [CUSTOMER];
  expect(await giveUp(await callIn(office, sam.e164))).toBeUndefined();
});

test('a direct line’s deadline is counted in the receptionist’s hours', async () => {
  office.addReceptionist({ openingHours: [OFFICE_HOURS] });
  office.rowsOf(PHONE_NUMBERS).get(robin.e164)!.ringBackMinutes = 30;
  const entry = await giveUp(await callIn(office, robin.e164, { at: MONDAY_8PM }));
  expect(entry?.dueAt).toBe(Date.parse('2026-01-06T09:30Z'));
});

test('the call goes out from the number that they dialled, if the user may show it', async () => {
  const { e164 } = office.addQueue([robin]);
  await giveUp(await callIn(office, e164));
  const viaQueue = await dialOut(office, sam.app, CUSTOMER, { callerId: sam.e164 });
  expect(viaQueue.step).toMatchObject({ callerNumber: e164 });
  expect(viaQueue.records.activeCalls).toMatchObject([{ callerIdUsed: e164 }]);
  await viaQueue.hangUp();
  expect(viaQueue.records.callLogs).toMatchObject([{ callerIdUsed: e164 }]);
  expect(viaQueue.records.callRecords).toMatchObject([{ businessE164: e164 }]);

  await giveUp(await callIn(office, robin.e164));
  expect((await dialOut(office, sam.desk, CUSTOMER)).step).toMatchObject({
    callerNumber: sam.e164,
  });
});

test('while one person rings, a second is refused on any phone', async () => {
  await giveUp(await callIn(office, robin.e164));
  const first = await dialOut(office, robin.desk, CUSTOMER);
  store(first);

  const refusal = 'Robin is on the phone to them now.';
  for (const account of [sam.app, sam.desk]) {
    const second = await dialOut(office, account, CUSTOMER);
    expect([second.step.do, second.call.participants[0].notice]).toEqual(['hangUp', refusal]);
  }
  await expect(carrierCallBy(sam)).rejects.toThrow(refusal);

  await first.hangUp();
  expect(storedEntry().liveCall).toBeNull();
  await carrierCallBy(sam);
  expect(storedEntry().liveCall?.by.name).toBe('Sam');
});

test('a claim lapses, and a call that no longer exists holds nobody up', async () => {
  await giveUp(await callIn(office, robin.e164));
  await dialOut(office, robin.desk, CUSTOMER);
  const second = await dialOut(office, sam.desk, CUSTOMER);
  expect(second.step.do).toBe('ring');

  await second.hangUp();
  expect(handlerAt(storedEntry(), MONDAY_10AM + 29 * MINUTE)?.name).toBe('Sam');
  expect(handlerAt(storedEntry(), MONDAY_10AM + 30 * MINUTE)).toBeNull();
});

test('a caller who rings again and is answered is not rung meanwhile', async () => {
  await giveUp(await callIn(office, robin.e164));
  const again = await callIn(office, robin.e164);
  expect(storedEntry().liveCall).toBeNull();
  await again.answer(robin.app);
  store(again);
  expect((await dialOut(office, sam.desk, CUSTOMER)).step.do).toBe('hangUp');
});

describe('a queue’s offer to ring back', () => {
  async function hearPosition(offersRingBack: boolean, from = CUSTOMER) {
    robin.extension.liveCallIds = ['another'];
    const call = await callIn(office, office.addQueue([robin], { offersRingBack }).e164, { from });
    await call.waitOut();
    return call;
  }

  test('comes with the position, and key 1 leaves the line', async () => {
    const call = await hearPosition(true);
    expect(call.step).toMatchObject({ sounds: ['queue-youarenext', 'dialfinch/ring-back-offer'] });
    expect(await call.press('1')).toMatchObject({
      sounds: ['dialfinch/ring-back-promise', 'vm-goodbye'],
    });
    expect(call.records.tickets).toEqual([]);
    expect(await giveUp(call)).toMatchObject({ misses: [{ how: 'asked', lineName: 'Sales' }] });
  });

  test('keeps the place of a caller who presses another key', async () => {
    const call = await hearPosition(true);
    expect((await call.press('2')).do).toBe('music');
    expect(call.records.tickets).toMatchObject([{ waitingSince: MONDAY_10AM }]);
  });

  test('is not made unless the admin chose it, nor to a withheld number', async () => {
    expect((await hearPosition(false)).step.do).toBe('play');
    expect((await hearPosition(true, '')).step.do).toBe('play');
  });
});
