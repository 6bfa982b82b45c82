// ─── Functions test: faxes when a service fails ──────────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import { TEST_NUMBERS } from '#dev/testNumbers';
import { applyChange } from '#domain/callFlow/engine/advance';
import { dialFax } from '#domain/callFlow/routing/fax/sending';
import { callIdOfAttempt, type FaxAttempt } from '#domain/fax/transmission';
import { callRecordsOf } from '#domain/model/callRecord';
import { COMPANIES } from '#domain/model/company';
import { reconcile } from '#functions/src/calls/reconcile';
import { transact } from '#functions/src/calls/store/transact';
import { dialAttempt } from '#functions/src/fax/dialJob';
import { requeueAttempt } from '#functions/src/fax/dialling';
import { fileIncomingFax } from '#functions/src/fax/receiving';
import { JOB_KINDS } from '#functions/src/jobs/kinds';
import { runDueJobs } from '#functions/src/jobs/runJobs';
import { carryOverFaxCalls } from '#functions/src/migrations/faxCalls';
import { switchControl } from '#functions/src/switch/switchControl';
import type { Employee } from '../support/company';
import { eventually } from '../support/eventually';
import {
  addFax,
  addFaxOffice,
  faxesListedFor,
  findFax,
  settledFax,
  SUPPLIER,
} from '../support/fax/faxes';
import { duringOutage } from '../support/outage';
import { database, findRow, passMinute, refTo } from '../support/server';
import { sendEvent } from '../support/switchEvents';

jest.mock('firebase-functions/logger', () => ({ write: jest.fn() }));
afterEach(() => jest.restoreAllMocks());

const DELIVERY = { type: 'ended', faxStatus: 'success', faxPages: 2 };
const ANSWER = { type: 'commanded', seq: 1, commandId: 'c1' };

let robin: Employee;
let ownE164: string;
beforeEach(async () => ({ robin, directNumber: ownE164 } = await addFaxOffice()));

/** A two-page fax, queued for a try that has no job. */
async function queuedFax(minutesAgo = 0) {
  const attemptId = randomUUID();
  const remoteE164 = TEST_NUMBERS.fax.e164;
  const details = { direction: 'out', status: 'queued', pages: 2, attemptId, remoteE164 } as const;
  const { id, companyId, extensionId } = await addFax(robin, details);

  const at = Date.now() - minutesAgo * millisecondsInMinute;
  const attempt: FaxAttempt = {
    id: attemptId,
    fax: { id, companyId, extensionId },
    ownE164,
    queuedAt: at,
  };
  const callId = callIdOfAttempt(attemptId);
  return {
    attempt,
    callId,
    latest: () => findFax(robin, id),
    settled: () => settledFax(robin, id),
    send: (fields: object) => sendEvent({ callId, legId: callId, at, ...fields }),
  };
}

/** One whose call the switch has never heard of. */
async function faxInProgress(state: 'dialling' | 'live', minutesAgo: number) {
  const fax = await queuedFax(minutesAgo);
  await transact(fax.callId, (reader, call) =>
    applyChange(reader, call, fax.attempt.queuedAt, async (flow) => {
      await dialFax(flow, fax.attempt);
      flow.effects.splice(0);
    }),
  );
  if (state === 'live') await fax.send(ANSWER);
  return fax;
}

test('a call that brought no page leaves nothing, and unreadable pages are reported', async () => {
  jest.spyOn(switchControl, 'readRecording').mockResolvedValue(Buffer.from('II*\0\0\0\0\0'));
  jest.spyOn(switchControl, 'removeRecording').mockResolvedValue();
  const { companyId, extensionId } = robin;
  const fax = { companyId, extensionId, recording: 'pages', remoteE164: SUPPLIER, createdAt: 1 };

  await fileIncomingFax({ ...fax, id: 'wrongNumber', pages: 0, isComplete: false });
  expect(await faxesListedFor(robin)).toEqual([]);

  await fileIncomingFax({ ...fax, id: 'spoilt', pages: 1, isComplete: true });
  expect(await faxesListedFor(robin)).toMatchObject([{ status: 'failed', mediaKey: null }]);
});

test('a fax is not dialled while the store is down, and goes when it is back', async () => {
  const { attempt, callId, settled } = await queuedFax();
  const originate = jest.spyOn(switchControl, 'originate');
  expect(await duringOutage('MEDIA_BUCKET_URL', () => dialAttempt(attempt))).toEqual({
    left: attempt,
  });
  expect(originate).not.toHaveBeenCalled();

  await dialAttempt(attempt);
  expect(await settled()).toMatchObject({ status: 'delivered' });
  expect(await findRow(callRecordsOf(robin.companyId), callId)).toMatchObject({
    kind: 'fax',
    direction: 'out',
    outcome: 'answered',
    outsideE164: TEST_NUMBERS.fax.e164,
    businessE164: ownE164,
    placedBy: { id: robin.extensionId },
  });
});

test('a fax that could not be dialled for an hour fails', async () => {
  const { attempt, settled } = await queuedFax(61);
  await requeueAttempt(attempt);
  await passMinute();
  expect((await settled()).error).toMatch(/within an hour/);
});

test('a fax whose call vanished fails, until the switch says that it was delivered', async () => {
  const { latest, settled, send } = await faxInProgress('live', 10);
  // With no earlier check, the call ended long enough ago to be cleared.
  await database.recursiveDelete(database.collection('switchChecks'));
  await passMinute();
  expect((await settled()).error).toContain('The call was lost');

  await send(DELIVERY);
  expect(await latest()).toMatchObject({ status: 'delivered', error: null });
});

test('a fax that the switch fails to dial is queued again, and then goes', async () => {
  const { attempt, latest, settled } = await queuedFax();
  jest.spyOn(switchControl, 'originate').mockRejectedValue(new Error('Timed out'));
  await dialAttempt(attempt);
  expect(await latest()).toMatchObject({ status: 'queued' });

  await passMinute();
  expect(await settled()).toMatchObject({ status: 'delivered' });
});

test('a fax whose call vanished before the answer is dialled again', async () => {
  const { settled } = await faxInProgress('dialling', 1);
  await passMinute();
  expect(await settled()).toMatchObject({ status: 'delivered' });
});

test('an answer may be repeated, but a call that has been replaced gets no pages', async () => {
  const [current, replaced] = [
    await faxInProgress('dialling', 0),
    await faxInProgress('dialling', 0),
  ];
  await requeueAttempt(replaced.attempt);

  const steps = [
    await current.send(ANSWER),
    await current.send(ANSWER),
    await replaced.send(ANSWER),
  ];
  expect(steps.map((step) => step.do)).toEqual(['sendFax', 'sendFax', 'hangUp']);
});

test('faxes that are dialled together keep to the cap on simultaneous calls', async () => {
  await refTo(COMPANIES, robin.companyId).update({ 'destinationPolicy.maxSimultaneousCalls': 2 });
  const originate = jest.spyOn(switchControl, 'originate').mockResolvedValue();
  const faxes = await Promise.all([queuedFax(), queuedFax(), queuedFax()]);

  const unfinished = await Promise.all(faxes.map(({ attempt }) => dialAttempt(attempt)));
  expect(originate).toHaveBeenCalledTimes(2);
  expect(unfinished.filter(Boolean)).toHaveLength(1);
});

test.each([
  ['dialling', 1, { status: 'queued' }],
  ['dialling', 61, { status: 'failed', error: expect.stringContaining('within an hour') }],
  ['live', 29, { status: 'sending' }],
  ['live', 31, { status: 'failed', error: expect.stringContaining('The call was lost') }],
] as const)('with no switch, a fax %s for %d minutes', async (state, minutes, outcome) => {
  const { latest } = await faxInProgress(state, minutes);
  jest.spyOn(switchControl, 'liveLegIds').mockRejectedValue(new Error('Timed out'));
  await reconcile();
  await runDueJobs(JOB_KINDS);
  expect(await latest()).toMatchObject(outcome);
});

test('a retry is called off when the try before it turns out to have been delivered', async () => {
  const { attempt, latest, send } = await faxInProgress('live', 0);
  await requeueAttempt(attempt);
  const retry = { ...attempt, id: (await latest())!.attemptId! };
  await send(DELIVERY);

  const originate = jest.spyOn(switchControl, 'originate');
  await dialAttempt(retry);
  expect(originate).not.toHaveBeenCalled();
  expect(await latest()).toMatchObject({ status: 'delivered' });
});

test.each(['waiting', 'live'])(
  'a fax that the first release left %s is delivered',
  async (state) => {
    const { attempt, callId: legId, latest, send } = await queuedFax();
    const remoteE164 = TEST_NUMBERS.fax.e164;
    const stored = {
      ...attempt,
      direction: 'out',
      legId,
      remoteE164,
      state,
      since: Date.now(),
      mostPages: 2,
    };
    await database.doc(`faxCalls/${attempt.id}`).set(stored);
    if (state === 'live') await send(DELIVERY);

    await carryOverFaxCalls();
    await passMinute();
    await eventually(async () => (await latest())?.status === 'delivered');
    expect((await database.doc(`faxCalls/${attempt.id}`).get()).exists).toBe(false);
  },
);
