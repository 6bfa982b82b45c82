// ─── Functions test: pushes ──────────────────────────────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { DEAD_TOKEN_PREFIX, FLAKY_TOKEN_PREFIX } from '#dev/servers/push/start';
import { callUuid } from '#domain/callUuid';
import { DEFAULT_PREFERENCES } from '#domain/model/user';
import type { Alert } from '#domain/push';
import { logFailure } from '#functions/src/core/log';
import { devicesOf, forgetToken } from '#functions/src/push/registrations';
import { sendAlert, sendAlerts, sendWakeUp } from '#functions/src/push/send';
import { performAs } from '../support/api';
import { addCompany, addPerson, type Person } from '../support/company';
import { firestoreTraffic } from '../support/firestoreTraffic';
import { duringOutage } from '../support/outage';
import { addPushDevice } from '../support/push';
import { runScheduled } from '../support/server';

jest.mock('#functions/src/core/log');

const ALERT: Alert = { title: 'New fax', body: '2 pages', target: { opens: 'fax', faxId: 'one' } };
const WAKE_UP = { callId: '1700000000.1', callerNumber: '+441134960482', callerName: 'Pennine' };

let person: Person;
beforeEach(async () => {
  const preferences = { ...DEFAULT_PREFERENCES, mutedNotifications: ['chat' as const] };
  person = await addPerson(await addCompany(), { preferences });
});

const send = (onceKey = 'one', alert = ALERT) =>
  sendAlert([person.id], 'fax', alert, `${person.id}/${onceKey}`);
const wake = async () => sendWakeUp(await devicesOf(person.id), WAKE_UP);

test('an alert reaches each device once, however often it is sent', async () => {
  const devices = [await addPushDevice(person), await addPushDevice(person, { platform: 'ios' })];
  await Promise.all([send(), send()]);
  await send();
  await runScheduled('retryJobs');
  expect(devices.map((device) => device.alerts())).toEqual([[ALERT], [ALERT]]);
});

test('a muted kind is not sent, and long text is cut between characters', async () => {
  const device = await addPushDevice(person);
  await sendAlert([person.id], 'chat', ALERT, person.id);
  await send('long', { ...ALERT, body: '🐦'.repeat(4000) });
  expect(device.alerts()).toEqual([{ ...ALERT, body: `${'🐦'.repeat(180)}…` }]);
});

test('an alert waits out a gateway that is down; a wake-up does not', async () => {
  const device = await addPushDevice(person);
  await duringOutage('PUSH_GATEWAY_URL', () => Promise.all([send(), wake()]));
  await Promise.all([runScheduled('retryJobs'), runScheduled('retryJobs')]);

  await device.latestAlert();
  expect(device.alerts()).toEqual([ALERT]);
  expect(device.wakeUps()).toEqual([]);
});

test('a failure that gorush lists is logged, and tried again for that device alone', async () => {
  const steady = await addPushDevice(person);
  const flaky = await addPushDevice(person, { token: FLAKY_TOKEN_PREFIX + randomUUID() });
  await send();
  expect(logFailure).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ service: 'push', cause: { code: 'ServiceUnavailable' } }),
    expect.objectContaining({ deviceId: flaky.registration.id }),
  );

  await runScheduled('retryJobs');
  await flaky.latestAlert();
  expect([steady.alerts(), flaky.alerts()]).toEqual([[ALERT], [ALERT]]);
});

test('a retry skips a device that has signed out since', async () => {
  const [gone, kept] = [await addPushDevice(person), await addPushDevice(person)];
  await duringOutage('PUSH_GATEWAY_URL', async () => {
    const realFetch = fetch;
    jest.spyOn(global, 'fetch').mockImplementationOnce(async (...request) => {
      await forgetToken(gone.registration.token);
      return realFetch(...request);
    });
    await send();
  });
  await runScheduled('retryJobs');

  expect(await kept.latestAlert()).toEqual(ALERT);
  expect(gone.alerts()).toEqual([]);
});

test('each user gets the first alert that they have not muted', async () => {
  const device = await addPushDevice(person);
  const audiences = (['chat', 'mention', 'fax'] as const).map((kind) => ({
    userIds: [person.id],
    kind,
    alert: { ...ALERT, title: kind },
  }));
  await sendAlerts(audiences, person.id);
  expect(device.alerts()).toMatchObject([{ title: 'mention' }]);
});

test('an alert to 250 people costs about a read for each, and two writes in all', async () => {
  const userIds = [person.id, ...Array.from({ length: 249 }, () => randomUUID())];
  const [muted, ...others] = await Promise.all(userIds.map((id) => addPushDevice({ id })));

  const cost = await firestoreTraffic(() => sendAlert(userIds, 'chat', ALERT, person.id));
  expect(cost).toMatchObject({ reads: 276, writes: 2 });
  expect([muted, others[0], others[248]].map(({ alerts }) => alerts())).toEqual([
    [],
    [ALERT],
    [ALERT],
  ]);
});

test('a wake-up is a VoIP push on iOS, and only data on Android', async () => {
  const voipToken = randomUUID();
  const iphone = await addPushDevice(person, { platform: 'ios', voipToken });
  const android = await addPushDevice(person);
  await wake();

  expect(iphone.received()[0].notification).toMatchObject({
    tokens: [voipToken],
    topic: 'com.dialfinch.app.voip',
    push_type: 'voip',
    data: { ...WAKE_UP, uuid: callUuid(WAKE_UP.callId) },
  });
  expect(android.received()[0].notification).toEqual({
    notif_id: `${person.id}/${android.registration.id}`,
    tokens: [android.registration.token],
    platform: 2,
    priority: 'high',
    android: { priority: 'high', ttl: '10s' },
    data: WAKE_UP,
  });
});

test('a dead token is dropped, and its neighbours stay', async () => {
  await addPushDevice(person, { token: DEAD_TOKEN_PREFIX + randomUUID() });
  const iphone = await addPushDevice(person, { platform: 'ios', voipToken: DEAD_TOKEN_PREFIX });
  await send();
  await wake();
  expect(await devicesOf(person.id)).toEqual([{ ...iphone.registration, voipToken: null }]);
});

test('a signed-out device has its own token forgotten, and no other', async () => {
  const [gone, kept] = [await addPushDevice(person), await addPushDevice(person)];
  await performAs(null, 'forgetPushToken', { token: gone.registration.token });
  expect(await devicesOf(person.id)).toEqual([kept.registration]);
});
