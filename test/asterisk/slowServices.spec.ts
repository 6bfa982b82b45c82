// ─── Asterisk test: services that are slow, hang, or lose what they hold ─────

import '../support/environment';

import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { REPLY_DEADLINE_SECONDS } from '#domain/switchContract/steps';
import { sendAlert } from '#functions/src/push/send';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from '../support/api';
import { seatRobin } from '../support/asterisk/deskCall';
import { bringBack, hang, slowDown, takeDown, undoFaults } from '../support/asterisk/faults';
import { fillDiskFor } from '../support/asterisk/spool';
import { command, holdWithMusic, latestCallOf, MUSIC, test } from '../support/callControl';
import { addReceptionist, addRule, addToneGreeting } from '../support/callHandling';
import { callLogOf } from '../support/callRecords';
import { STACK_FOLDER } from '../support/folders';
import { addOffice } from '../support/phoneApp';
import { addPushDevice } from '../support/push';
import { runScheduled } from '../support/server';
import { appAccountOf } from '../support/switchEvents';
import { expect, TONES } from '../support/telephony/fixtures';

/** Generous for a busy machine, and far less than any download or request is allowed. */
const PROMPTLY_MS = 10_000;

const serverLog = () => readFileSync(join(STACK_FOLDER, 'functions.log'), 'utf8');

test.afterEach(undoFaults);

test('a store that hangs costs one company its music, and others nothing', async ({
  office,
  trunk,
  deskPhone,
}) => {
  const stranger = await seatRobin(deskPhone);
  await hang('media');
  const { customer } = await office.talk('in');
  await command(office.robin, { kind: 'hold' });
  await customer.doesNotHear(TONES.middle);

  expect(await stranger.desk.register()).toBe(200);
  await trunk.call(stranger.direct);
  await stranger.desk.nextCall(undefined, PROMPTLY_MS);
  await stranger.desk.call('999');
  await trunk.nextCall('999', PROMPTLY_MS);

  await customer.hearsSound();
  await customer.doesNotHear(MUSIC);
});

test('a desk phone’s hold key plays the company’s music with no service to ask', async ({
  office,
}) => {
  const { customer, desk } = await office.talk('in');
  await holdWithMusic(desk, customer);
  await desk.resume();
  await customer.hears(TONES.middle);

  await hang('media', 'functions');
  await desk.hold();
  await customer.hears(MUSIC, PROMPTLY_MS);
});

test('a late greeting gives way to the stock menu, and is there for the next caller', async ({
  office,
  trunk,
}) => {
  const { company, sam, samsDesk } = office;
  const { e164 } = await addReceptionist(company, {
    greetingId: await addToneGreeting(company, 'receptionist', TONES.highest),
    menu: [{ digit: '2', kind: 'extension', target: sam.extensionId }],
  });
  await slowDown('media', 4000);

  const first = await trunk.call(e164);
  await first.hearsSound();
  await first.doesNotHear(TONES.highest);
  expect(first.framesOf(TONES.highest)).toBeLessThan(10);
  await first.press('2');
  await samsDesk.nextCall();

  await (await trunk.call(e164)).hears(TONES.highest, PROMPTLY_MS);
});

test('Functions that take 4.5 s ring the phone, and the caller hears ringing meanwhile', async ({
  trunk,
  deskPhone,
}) => {
  const { direct, desk } = await seatRobin(deskPhone);
  await slowDown('functions', 4500);

  const caller = await trunk.call(direct);
  await expect.poll(() => caller.status).toBe(180);
  expect(desk.incoming).toEqual([]);
  (await desk.nextCall()).answer(TONES.middle);
  await caller.hears(TONES.middle);
});

test('Functions that hang are given up, and the switch takes the call itself', async ({
  trunk,
  deskPhone,
}) => {
  const { direct, desk } = await seatRobin(deskPhone);
  await hang('functions');

  const caller = await trunk.call(direct);
  await desk.call('999');
  await trunk.nextCall('999', PROMPTLY_MS);
  await caller.answered(REPLY_DEADLINE_SECONDS * 1000 + PROMPTLY_MS);
  await caller.hearsSound();
});

test('a wake-up is retried while the call rings, and holds up no other phone', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, direct, desk, device } = await seatRobin(deskPhone);
  await appAccountOf(robin);
  await takeDown('push');
  const logged = serverLog().length;

  await trunk.call(direct);
  await desk.nextCall();
  await expect.poll(() => serverLog().slice(logged)).toContain('The push gateway failed');
  await bringBack('push');
  await expect.poll(device.wakeUps).toHaveLength(1);
});

test('a transfer wakes the app that it rings', async ({ office }) => {
  const { robin, sam, talk } = office;
  const [device] = await Promise.all([addPushDevice(sam), appAccountOf(sam), talk('in')]);
  await command(robin, { kind: 'transfer', to: '102' });
  await expect.poll(device.wakeUps).toHaveLength(1);
});

test('a gateway that takes 3 s to reply sends an alert once', async () => {
  const { employee } = await addOffice();
  const device = await addPushDevice(employee);
  const alert = { title: 'New fax', body: '', target: { opens: 'fax', faxId: 'one' } } as const;
  await slowDown('push', 3000);

  await sendAlert([employee.id], 'fax', alert, employee.id);
  await bringBack('push');
  await runScheduled('retryJobs');
  expect(device.alerts()).toEqual([alert]);
});

for (const ending of ['presses hash', 'hangs up']) {
  test(`with the disk full, owner and operator are told when the caller ${ending}`, async ({
    trunk,
    deskPhone,
  }) => {
    const { robin, direct, device } = await seatRobin(deskPhone);
    await addRule(robin, { action: 'ring_desk', ringSeconds: 1 });
    const caller = await trunk.call(direct, { tone: TONES.high });
    const { providerCallId: callId } = await latestCallOf(robin);
    // The steps are the ring, the greeting and the recording.
    const freeDisk = fillDiskFor(callId, 3);

    await caller.hearsSound();
    await caller.press('1');
    await device.latestAlert();
    await caller.hearsSilence();
    await (ending === 'hangs up' ? caller.hangUp() : caller.press('#'));

    const path = expect.arrayContaining(['the message could not be recorded']);
    await expect.poll(() => callLogOf(robin)).toMatchObject([{ direction: 'missed', path }]);
    const errors = () => serverLog().match(/.*RECORDING_FAILED.*/g) ?? [];
    await expect.poll(errors).toContainEqual(expect.stringContaining(callId));
    freeDisk();
  });
}

test('a switch that is rebuilt empty gets its accounts back unasked', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, desk } = await seatRobin(deskPhone);
  const app = await performAs(robin, 'openLine', { deviceId: 'phone' });
  await takeDown('switch');
  rmSync(join(STACK_FOLDER, 'asterisk/astdb.sqlite3'));
  await bringBack('switch');
  expect(await desk.register()).toBe(401);

  async function appsAfterARun() {
    await runScheduled('restoreSipAccounts');
    return switchControl.readRestorePoint('app');
  }
  await expect.poll(appsAfterARun, { timeout: 90_000 }).toBe('complete');

  expect(await desk.register()).toBe(200);
  await desk.call('999');
  await trunk.nextCall('999');
  await deskPhone({ username: app.account, password: app.password });
});
