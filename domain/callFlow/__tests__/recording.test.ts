// ─── Tests: which calls are recorded, and when their sound is kept ───────────

import { stopRecordingIfJoined } from '../flow/recorder';
import { Office } from './office';
import { callIn, CUSTOMER, dialOut, type PretendCall } from './pretendCall';
import { PretendSwitch } from './pretendSwitch';

function openOffice() {
  const office = new Office();
  return { office, robin: office.hire('101'), sam: office.hire('102') };
}

async function answered(call: PretendCall) {
  const exchange = new PretendSwitch(call);
  exchange.answer('callee');
  await exchange.settle();
  return exchange;
}

async function hearNotices(exchange: PretendSwitch, ...legIds: string[]) {
  expect(exchange.idsHearingNotice().sort()).toEqual(legIds.sort());
  for (const id of legIds) exchange.finish(id, 'done');
  await exchange.settle();
}

async function recordedCall() {
  const staff = openOffice();
  staff.office.record({ kind: 'number', id: staff.robin.e164, mode: 'always' });
  const exchange = await answered(await callIn(staff.office, staff.robin.e164));
  await hearNotices(exchange, exchange.call.id, 'callee');
  return { ...staff, exchange, customer: exchange.call.id };
}

test('nothing is kept until both have heard the announcement to its end', async () => {
  const { office, robin } = openOffice();
  const queue = office.addQueue([robin]);
  office.record({ kind: 'queue', id: queue.id, mode: 'always' });
  const exchange = await answered(await callIn(office, queue.e164));

  exchange.finish('callee', 'done');
  await exchange.settle();
  expect(exchange.recordedIds()).toEqual([]);
  expect(exchange.rowOf(robin)?.recording).toBe('announcing');

  await hearNotices(exchange, exchange.call.id);
  expect(exchange.recordedIds()).toEqual([exchange.call.id, 'callee']);
  expect(exchange.rowOf(robin)?.recording).toBe('on');
});

test('a desk phone’s transfer on another switch ends the recording from that moment', async () => {
  const { office, robin } = openOffice();
  office.record({ kind: 'extension', id: robin.id, mode: 'always' });
  const exchange = await answered(await dialOut(office, robin.desk, CUSTOMER));
  const { call } = exchange;
  await hearNotices(exchange, call.id, 'callee');

  const at = call.pass(60).now;
  async function joinOn(switchId?: string) {
    const joined = { type: 'joined', callId: 'x', legId: 'x', account: robin.desk, at } as const;
    await call.change((flow) => stopRecordingIfJoined(flow, robin.id, { ...joined, switchId }));
    await exchange.settle();
  }
  await joinOn();
  expect(exchange.recordedIds()).toContain('callee');

  call.pass(3);
  await joinOn('standby');
  expect(exchange.recordedIds()).toEqual([]);
  expect(exchange.heardBy('callee')).toEqual([call.id]);
  await expect(exchange.command(robin, { kind: 'record' })).rejects.toThrow('can’t be recorded');

  call.pass(60);
  exchange.hangUp('callee');
  await exchange.settle();
  expect(call.effectsOf('fileRecording')).toMatchObject([{ recording: { overrunMs: 3500 } }]);
});

test('a call that shows a line is recorded when somebody asks, if the line says so', async () => {
  const { office, robin } = openOffice();
  office.record({ kind: 'number', id: robin.e164, mode: 'onRequest' });
  const exchange = await answered(await dialOut(office, robin.app, CUSTOMER));
  expect(exchange.rowOf(robin)?.recording).toBe('available');
  expect(exchange.call.effectsOf('redirect')).toEqual([]);

  await exchange.command(robin, { kind: 'record' });
  await hearNotices(exchange, exchange.call.id, 'callee');
  expect(exchange.recordedIds()).toEqual(['callee', exchange.call.id]);
});

test.each([
  ['an emergency call', '999', true],
  ['a helpline', '116123', true],
  ['a call between colleagues', '102', true],
  ['a company whose plan has lost recording', CUSTOMER, false],
])('%s is never recorded', async (_what, to, isInPlan) => {
  const { office, robin } = openOffice();
  office.record({ kind: 'extension', id: robin.id, mode: 'always' });
  office.company.recording = isInPlan;
  const exchange = await answered(await dialOut(office, robin.desk, to));

  expect(exchange.heardBy('callee')).toEqual([exchange.call.id]);
  expect(exchange.rowOf(robin)).not.toHaveProperty('recording');
  await expect(exchange.command(robin, { kind: 'record' })).rejects.toThrow('can’t be recorded');
});

test('the screen says paused only once the switch has stopped', async () => {
  const { exchange, robin, customer } = await recordedCall();
  await exchange.give(robin, { kind: 'pauseRecording' });
  expect(exchange.rowOf(robin)?.recording).toBe('on');

  await exchange.settle();
  expect(exchange.rowOf(robin)?.recording).toBe('paused');
  expect([exchange.recordedIds(), exchange.heardBy(customer)]).toEqual([[], ['callee']]);

  await exchange.command(robin, { kind: 'record' });
  expect(exchange.recordedIds()).toEqual([customer, 'callee']);
});

test('a colleague who was only consulted is not recorded, and may not listen', async () => {
  const { exchange, robin, customer } = await recordedCall();
  await exchange.command(robin, { kind: 'attendedTransfer', to: '102' });
  exchange.answer('sam');
  await exchange.settle();
  expect([exchange.recordedIds(), exchange.heardBy('sam')]).toEqual([[], ['callee']]);

  await exchange.command(robin, { kind: 'cancelTransfer' });
  exchange.hangUp(customer);
  await exchange.settle();
  await exchange.call.hangUp();
  expect(exchange.call.effectsOf('fileRecording')).toMatchObject([
    { recording: { details: { listenerIds: [robin.user.id], outsideE164: CUSTOMER } } },
  ]);
});

test('whoever takes a transfer hears the announcement first', async () => {
  const { exchange, robin, customer } = await recordedCall();
  await exchange.command(robin, { kind: 'transfer', to: '102' });
  exchange.answer('sam');
  expect(exchange.recordedIds()).toEqual([]);

  await exchange.settle();
  await hearNotices(exchange, 'sam');
  expect(exchange.recordedIds()).toEqual([customer, 'sam']);
});

test('a person’s setting applies once they take the call, and not while they are consulted', async () => {
  const { office, robin, sam } = openOffice();
  office.record({ kind: 'extension', id: sam.id, mode: 'always' });
  const exchange = await answered(await callIn(office, robin.e164));
  await exchange.command(robin, { kind: 'attendedTransfer', to: '102' });
  exchange.answer('asked');
  await exchange.command(robin, { kind: 'cancelTransfer' });
  expect(exchange.rowOf(robin)).not.toHaveProperty('recording');

  await exchange.command(robin, { kind: 'transfer', to: '102' });
  exchange.answer('sam');
  await exchange.settle();
  await hearNotices(exchange, exchange.call.id, 'sam');
});

test('the app learns of the announcement while the number is still ringing', async () => {
  const { office, robin } = openOffice();
  office.record({ kind: 'extension', id: robin.id, mode: 'always' });
  const { records } = await dialOut(office, robin.app, CUSTOMER);
  expect(records.activeCalls).toMatchObject([{ state: 'ringing', announcementDue: true }]);
});
