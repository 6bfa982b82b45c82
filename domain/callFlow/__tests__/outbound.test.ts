// ─── Test: calls that a company's own phones make ────────────────────────────

import { closeVanishedLegs, awaitsResult } from '../engine/vanished';
import { dropLeg, redirect } from '../flow/commands';
import { Office, type Worker } from './office';
import { callIn, CUSTOMER, dialOut } from './pretendCall';

let office: Office;
let robin: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
});

async function talkToCustomer() {
  const call = await dialOut(office, robin.desk, CUSTOMER);
  await call.answer('trunk');
  return call;
}

test('a desk phone shows the number that its user prefers', async () => {
  const { e164: main } = office.addReceptionist();
  const shown = async () => (await dialOut(office, robin.desk, CUSTOMER)).step;
  expect(await shown()).toMatchObject({ callerNumber: robin.e164 });
  robin.user.preferences.callerId = main;
  expect(await shown()).toMatchObject({ callerNumber: main });
  robin.user.preferences.callerId = office.hire('102').e164;
  expect(await shown()).toMatchObject({ callerNumber: robin.e164 });
});

test.each([
  ['busy', 17, 'That number is busy.'],
  ['timeout', 19, 'No answer.'],
  ['unavailable', 27, 'That number could not be reached.'],
])('a call that is %s ends with cause %d and says why', async (outcome, cause, words) => {
  const call = await dialOut(office, robin.app, CUSTOMER, { dialId: 'mine' });
  expect(await call.finish(outcome)).toEqual({ do: 'hangUp', cause });
  expect(call.records).toMatchObject({
    activeCalls: [{ state: 'ended', dialId: 'mine', notice: expect.stringContaining(words) }],
    callLogs: [{ direction: 'out', durationSec: 0 }],
    payerIds: [],
  });
});

test('an emergency call from a desk phone passes every cap and bar', async () => {
  Object.assign(office.company.destinationPolicy, { allowedCountries: [], maxDailyUses: 0 });
  expect((await dialOut(office, robin.desk, '999')).step).toMatchObject({ number: '999' });
});

test('the company’s own number is reached without the carrier', async () => {
  const sam = office.hire('102');
  const call = await dialOut(office, robin.app, sam.e164);
  expect(call.step).toMatchObject({ accounts: [sam.app, sam.desk], callerNumber: '101' });
  expect(call.records.payerIds).toEqual([]);
});

test('a fax’s pages are filed once, even if they come after the call was closed', async () => {
  const call = await callIn(office, office.addNumber('fax', robin.id));
  expect(call.step).toMatchObject({ do: 'receiveFax' });
  await call.change((flow) => closeVanishedLegs(flow, [call.id]));
  expect(awaitsResult(call.call)).toBe(true);

  await call.hangUp({ recording: 'pages' });
  await call.hangUp({ recording: 'pages' });
  expect(awaitsResult(call.call)).toBe(false);
  expect(call.effects).toMatchObject([{ kind: 'fileFax', fax: { extensionId: robin.id } }]);
  expect(call.records.callRecords).toMatchObject([{ kind: 'fax', outsideE164: CUSTOMER }]);
});

test('a callee can be transferred before the news of their answer arrives', async () => {
  const sam = office.hire('102');
  const call = await dialOut(office, robin.desk, CUSTOMER);
  await call.pass(5).finish();

  const transfer = { type: 'start', account: 'trunk', to: '102', referredBy: robin.desk };
  const step = await call.ask(transfer, 'callee');
  expect(step).toMatchObject({ accounts: [sam.app, sam.desk], callerNumber: CUSTOMER });
});

test('a user who takes a call to their own mobile is still known by their extension', async () => {
  const sam = office.hire('102');
  office.hire('103');
  robin.user.mobileNumber = '+447700900777';
  const call = await dialOut(office, sam.desk, '101');
  await call.answer(robin.desk);
  await call.ask({ type: 'start', to: robin.user.mobileNumber, referredBy: robin.desk });
  await call.answer('trunk', 'mobile');

  const step = await call.ask({ type: 'start', to: '103', referredBy: sam.desk }, 'mobile');
  expect(step).toMatchObject({ callerNumber: '101', callerName: 'Robin Hale from Person 102' });
  const samsRow = call.records.callLogs.find(({ extensionId }) => extensionId === sam.id);
  expect(JSON.stringify(samsRow?.events)).not.toContain('900777');
});

test('someone who is not on a call cannot transfer it', async () => {
  const call = await talkToCustomer();
  const transfer = { type: 'start', to: CUSTOMER, referredBy: office.hire('102').desk };
  expect(await call.ask(transfer, 'callee')).toEqual({ do: 'hangUp', cause: 21 });
});

test('a command overtakes a step that finishes while it is on its way', async () => {
  const call = await talkToCustomer();
  const wait = { do: 'wait', seconds: 60 } as const;
  await call.change((flow) => redirect(flow, [flow.call.legs[0], wait]));

  expect(await call.finish()).toEqual(wait);
  expect(await call.ask({ type: 'commanded', commandId: 'c1' })).toEqual(wait);
});

test('dropping a leg twice hangs it up once', async () => {
  const call = await talkToCustomer();
  await call.change((flow) => dropLeg(flow, flow.call.legs[0]));
  await call.change((flow) => dropLeg(flow, flow.call.legs[0]));
  expect(call.effectsOf('hangUp').filter(({ legId }) => legId === call.id)).toHaveLength(1);
});

test('a call that the switch lost ends within a minute of its last sighting', async () => {
  const call = await talkToCustomer();
  await call.pass(60).change((flow) => closeVanishedLegs(flow, []));
  expect(call.call.endedAt).toBeNull();

  const checkedAt = call.now;
  await call.pass(3600).change((flow) => closeVanishedLegs(flow, [call.id, 'callee'], checkedAt));
  expect(call.records).toMatchObject({
    callLogs: [{ durationSec: 120 }],
    presence: { liveCallIds: [] },
  });
  expect(call.call.endedAt).toBe(call.now);
});
