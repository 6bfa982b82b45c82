// ─── Functions test: what the server accepts from the switch ─────────────────

import { randomUUID } from 'node:crypto';

import { FLAKY_TOKEN_PREFIX } from '#dev/servers/push/start';
import { COMPANIES } from '#domain/model/company';
import { linkDesk } from '../support/callHandling';
import { activeCallsOf, callLogOf, presenceOf } from '../support/callRecords';
import { addCompany, addDirectNumber, addEmployee, addNumber } from '../support/company';
import { addPushDevice } from '../support/push';
import { refTo } from '../support/server';
import {
  appAccountOf,
  dialFrom,
  newLegIds,
  postEvent,
  sendEvent,
  startLeg,
  switchClock,
} from '../support/switchEvents';

const CUSTOMER = '+447700900123';
const REFUSED = { do: 'hangUp', cause: 21 };
const BARRED = [
  ['+449098790000', 'Premium-rate numbers'],
  ['+12025550123', 'Allowed countries'],
];

async function addCaller() {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  const { e164 } = await addDirectNumber(robin);
  return { company, robin, e164, account: await appAccountOf(robin) };
}

test('an event without the secret, or a malformed one, is refused and changes nothing', async () => {
  const { robin, account } = await addCaller();
  const start = { ...newLegIds(), type: 'start', seq: 1, account, to: CUSTOMER };

  expect((await postEvent(start, '')).status).toBe(401);
  expect((await postEvent(start, 'x'.repeat(48))).status).toBe(401);
  expect((await postEvent({ ...start, callId: 'a/b' })).status).toBe(400);
  expect(await activeCallsOf(robin)).toEqual([]);
});

test('a caller ID must be the user’s own or the company’s shared one', async () => {
  const { company, robin, account } = await addCaller();
  const shared = await addNumber({ companyId: company.id, route: 'receptionist' });
  const allowed = await dialFrom(account, CUSTOMER, { callerId: shared.e164 });
  expect(allowed.step).toMatchObject({ number: CUSTOMER, callerNumber: shared.e164 });
  await allowed.end();

  const forgeries = [
    await addDirectNumber(await addEmployee(company, '102')),
    await addNumber({ companyId: (await addCompany()).id, route: 'receptionist' }),
    { e164: '+442079460999' },
  ];
  for (const { e164 } of forgeries) {
    const dialId = randomUUID();
    expect((await dialFrom(account, CUSTOMER, { callerId: e164, dialId })).step).toEqual(REFUSED);
    const notice = expect.stringContaining('not one of yours');
    expect((await activeCallsOf(robin))[0]).toMatchObject({ dialId, state: 'ended', notice });
  }
});

test.each(BARRED)('dialling %s is refused, naming “%s”', async (number, setting) => {
  const { robin, account } = await addCaller();
  expect((await dialFrom(account, number)).step).toEqual(REFUSED);
  expect(await activeCallsOf(robin)).toMatchObject([
    { state: 'ended', notice: expect.stringContaining(setting) },
  ]);
});

test.each(BARRED)('a SIP transfer to %s rings the referrer back', async (to, setting) => {
  const { robin, e164, account } = await addCaller();
  const caller = await startLeg({ account: 'trunk', from: CUSTOMER, to: e164 });
  await caller.send({ type: 'answered', legId: 'app', parentLegId: caller.legId, account });

  const step = await caller.send({
    type: 'start',
    seq: 2,
    account: 'trunk',
    to,
    referredBy: account,
  });
  expect(step).toMatchObject({ do: 'ring', accounts: [account] });
  expect(step).not.toHaveProperty('number');
  expect(await activeCallsOf(robin)).toMatchObject([{ notice: expect.stringContaining(setting) }]);
  await caller.end();
});

test('the trunk cannot dial out, and a number in stock is not in service', async () => {
  for (const to of [CUSTOMER, '101', '', (await addNumber()).e164]) {
    expect((await startLeg({ account: 'trunk', to })).step).toEqual({ do: 'hangUp', cause: 1 });
  }
});

test('racing calls cannot pass the cap, and an ended call frees its place', async () => {
  const { company, account } = await addCaller();
  await refTo(COMPANIES, company.id).update({ 'destinationPolicy.maxSimultaneousCalls': 2 });

  const calls = await Promise.all([1, 2, 3, 4].map(() => dialFrom(account, CUSTOMER)));
  expect(calls.filter(({ step }) => step.do === 'ring')).toHaveLength(2);
  for (const call of calls) await call.end();

  const later = await dialFrom(account, CUSTOMER);
  expect(later.step.do).toBe('ring');
  await later.end();
});

test('events that repeat and race get the same reply, and make one row and one push', async () => {
  const { robin, e164 } = await addCaller();
  const { username: desk } = await linkDesk(robin);
  const device = await addPushDevice(robin);
  const [ids, at] = [newLegIds(), switchClock()];
  const race = (...events: object[]) =>
    Promise.all(events.map((event) => sendEvent({ ...ids, at, ...event })));

  const start = { type: 'start', seq: 1, account: 'trunk', from: CUSTOMER, to: e164 };
  const [step, ...repeats] = await race(start, start, start);
  expect(step.accounts).toContain(desk);
  expect(repeats).toEqual([step, step]);

  const callee = { legId: 'desk', parentLegId: ids.legId, account: desk, answeredAt: at };
  const ended = { type: 'ended', at: at + 65_000 };
  const reports = [{ ...ended, ...callee }, ended, { type: 'answered', ...callee }];
  await race(...reports);
  await race(...reports);
  expect(await race(start)).toEqual([step]);

  expect(await callLogOf(robin)).toMatchObject([{ direction: 'in', durationSec: 65 }]);
  expect(await activeCallsOf(robin)).toMatchObject([{ state: 'ended' }]);
  expect(await presenceOf(robin)).toEqual([]);
  await device.latestWakeUp();
  expect(device.wakeUps()).toMatchObject([{ callId: ids.callId, callerNumber: CUSTOMER }]);
});

async function ringSleepingApp(token: string) {
  const { robin, e164 } = await addCaller();
  const device = await addPushDevice(robin, { token });
  const ids = newLegIds();
  const start = { ...ids, at: switchClock(), type: 'start', seq: 1, account: 'trunk', to: e164 };
  const reply = await (await postEvent(start)).json();
  return { device, start, reply, end: () => sendEvent({ ...ids, type: 'ended' }) };
}

test('a wake-up waits for the follow-up, even after a lost reply, and is retried there', async () => {
  const { device, start, reply, end } = await ringSleepingApp(FLAKY_TOKEN_PREFIX + randomUUID());
  expect(reply).toMatchObject({ do: 'ring', followUp: start.callId });
  expect(device.wakeUps()).toEqual([]);

  await sendEvent(start);
  expect(device.wakeUps()).toHaveLength(1);
  await end();
});

test('no wake-up is sent once the ring is over', async () => {
  const { device, reply, end } = await ringSleepingApp(randomUUID());
  await end();
  await sendEvent({ followUp: reply.followUp });
  expect(device.wakeUps()).toEqual([]);
  expect(device.alerts()).toMatchObject([{ title: 'Missed call' }]);
});
