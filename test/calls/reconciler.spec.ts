// ─── Call test: the reconciler, which acts on every call and so is tested alone ───

import '../support/environment';

import { mock } from 'node:test';

import { expect, test } from '@playwright/test';

import { CALLS } from '#domain/model/callState';
import { extensionsOf } from '#domain/model/extension';
import { switchEventSchema } from '#domain/switchContract/events';
import { reconcile } from '#functions/src/calls/reconcile';
import { JOB_KINDS } from '#functions/src/jobs/kinds';
import { runDueJobs } from '#functions/src/jobs/runJobs';
import { switchControl } from '#functions/src/switch/switchControl';
import { activeCallsOf, callLogOf, presenceOf } from '../support/callRecords';
import { addCompany, addDirectNumber, addEmployee } from '../support/company';
import { toneWav } from '../support/media';
import { duringOutage } from '../support/outage';
import { addPushDevice } from '../support/push';
import { findRow, refTo, runScheduled } from '../support/server';
import { appAccountOf, dialFrom, newLegIds, startLeg } from '../support/switchEvents';
import { boxOf, messagesIn } from '../support/voicemail';

const CUSTOMER = '+447700900123';
const HOUR_MS = 3_600_000;

test.afterEach(() => mock.restoreAll());

async function addRobin() {
  const robin = await addEmployee(await addCompany(), '101');
  return { robin, e164: (await addDirectNumber(robin)).e164, account: await appAccountOf(robin) };
}

test('a call that the switch no longer has is closed and logged', async () => {
  const { robin, account } = await addRobin();
  const at = Date.now();
  const { legId, send } = await startLeg({ account, to: CUSTOMER, at });
  await send({ type: 'answered', legId: 'callee', parentLegId: legId, account: 'trunk', at });

  await runScheduled('reconcileCalls');
  expect(await activeCallsOf(robin)).toMatchObject([{ state: 'ended' }]);
  expect(await callLogOf(robin)).toMatchObject([{ direction: 'out', remoteE164: CUSTOMER }]);
  expect(await presenceOf(robin)).toEqual([]);
});

test('a call that ended a while ago is cleared, and its log row stays', async () => {
  const { robin, account } = await addRobin();
  const at = Date.now() - HOUR_MS;
  const { callId, send } = await startLeg({ account, to: CUSTOMER, at });
  await send({ type: 'ended', at });

  await runScheduled('reconcileCalls');
  expect(await findRow(CALLS, callId)).toBeUndefined();
  expect(await activeCallsOf(robin)).toEqual([]);
  expect(await callLogOf(robin)).toHaveLength(1);
});

test('a call still ends when its extension was deleted in the middle of it', async () => {
  const { robin, account } = await addRobin();
  const { callId, end } = await dialFrom(account, CUSTOMER);
  await refTo(extensionsOf(robin.companyId), robin.extensionId).delete();

  await end();
  expect(await findRow(CALLS, callId)).toMatchObject({ endedAt: expect.any(Number) });
  expect(await presenceOf(robin)).toBeUndefined();
});

test('a kept message outlasts a media store that is down, and arrives once', async () => {
  const { robin, e164 } = await addRobin();
  const device = await addPushDevice(robin);
  const at = Date.now();
  const ending = { type: 'ended', at, serverDownSince: at, to: e164, from: CUSTOMER };
  const event = switchEventSchema.parse({ ...newLegIds(), ...ending, recording: 'message' });

  // This switch goes on offering the event and the recording, however often they are taken.
  mock.method(switchControl, 'undeliveredEvents', async () => [{ name: 'kept', event }]);
  mock.method(switchControl, 'removeUndeliveredEvent', async () => {});
  mock.method(switchControl, 'readRecording', async (name: string) =>
    name === 'message' ? toneWav(700) : undefined,
  );
  const removed: string[] = [];
  mock.method(switchControl, 'removeRecording', async (name: string) => void removed.push(name));

  await duringOutage('MEDIA_BUCKET_URL', reconcile);
  expect(await messagesIn(boxOf(robin))).toEqual([]);
  expect(removed).not.toContain('message');

  await reconcile();
  await runDueJobs(JOB_KINDS);
  await reconcile();
  expect(await messagesIn(boxOf(robin))).toMatchObject([{ fromE164: CUSTOMER }]);
  expect(await callLogOf(robin)).toMatchObject([{ direction: 'missed' }]);
  expect(device.alerts().map(({ target }) => target.opens)).toEqual(['call', 'voicemail']);
  expect(removed).toContain('message');
});
