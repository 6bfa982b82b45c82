// ─── Functions test: faxes when a service fails ──────────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import { TEST_NUMBERS } from '#dev/testNumbers';
import { FAX_CALLS, type Fax, type FaxCall } from '#domain/model/fax';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { switchEventSchema, type EventOf } from '#domain/switchContract/events';
import { dialFax } from '#functions/src/fax/dialling';
import { faxCalls } from '#functions/src/fax/faxCalls';
import { reconcileFaxCallsWithoutSwitch } from '#functions/src/fax/reconciling';
import { switchControl } from '#functions/src/switch/switchControl';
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
import { findRow, refTo, runScheduled } from '../support/server';

jest.mock('firebase-functions/logger', () => ({ write: jest.fn() }));
afterEach(() => jest.restoreAllMocks());

const endingOf = (id: string, details: object) =>
  switchEventSchema.parse({
    type: 'ended',
    callId: `fax-${id}`,
    legId: id,
    at: Date.now(),
    ...details,
  }) as EventOf<'ended'>;

/** A two-page fax in the middle of a try that no trigger has heard of. */
async function faxInProgress(status: Fax['status'], state: FaxCall['state'], minutesAgo: number) {
  const { robin, directNumber } = await addFaxOffice();
  const id = randomUUID();
  const remoteE164 = TEST_NUMBERS.fax.e164;
  const fax = await addFax(robin, {
    direction: 'out',
    status,
    pages: 2,
    attemptId: id,
    remoteE164,
  });
  const call: FaxCall = {
    id,
    fax,
    direction: 'out',
    legId: `fax-${id}`,
    remoteE164,
    ownE164: directNumber,
    state,
    since: Date.now() - minutesAgo * millisecondsInMinute,
    mostPages: 2,
  };
  await refTo(FAX_CALLS, id).set({ ...call, state: 'closed' });
  return { robin, fax, call, open: () => refTo(FAX_CALLS, id).set(call) };
}

/** A call to Sam's fax number that has left this file on the switch. */
async function faxLeftOnSwitch(tiff: Uint8Array, details: object) {
  const { company, sam, faxNumber } = await addFaxOffice();
  const legId = randomUUID();
  const number = (await findRow(PHONE_NUMBERS, faxNumber))!;
  await faxCalls.start({ legId } as EventOf<'start'>, {
    companyId: company.id,
    number,
    user: null,
    from: SUPPLIER,
  });

  jest.spyOn(switchControl, 'readRecording').mockResolvedValue(tiff);
  jest.spyOn(switchControl, 'removeRecording').mockResolvedValue();
  return { sam, end: () => faxCalls.ended(endingOf(legId, { recording: legId, ...details })) };
}

test('a call that brought no page leaves nothing, and unreadable pages are reported', async () => {
  const rubbish = Buffer.from('II*\0\0\0\0\0');
  const wrongNumber = await faxLeftOnSwitch(rubbish, { faxStatus: 'failed' });
  await wrongNumber.end();
  expect(await faxesListedFor(wrongNumber.sam)).toEqual([]);

  const spoilt = await faxLeftOnSwitch(rubbish, { faxStatus: 'success', faxPages: 1 });
  await spoilt.end();
  expect(await faxesListedFor(spoilt.sam)).toMatchObject([{ status: 'failed', mediaKey: null }]);
});

test('a fax is not dialled while the store is down, and goes when it is back', async () => {
  const { robin, fax, call, open } = await faxInProgress('queued', 'waiting', 0);
  const originate = jest.spyOn(switchControl, 'originate');
  await open();
  await duringOutage('MEDIA_BUCKET_URL', () => dialFax(call));
  expect(originate).not.toHaveBeenCalled();

  await runScheduled('reconcileCalls');
  expect(await settledFax(robin, fax.id)).toMatchObject({ status: 'delivered' });
});

test('a fax that could not be dialled for an hour fails', async () => {
  const { robin, fax, open } = await faxInProgress('queued', 'waiting', 61);
  await open();
  await runScheduled('reconcileCalls');
  expect((await settledFax(robin, fax.id)).error).toMatch(/within an hour/);
});

test('a fax whose call vanished fails, until the switch says that it was delivered', async () => {
  const { robin, fax, call, open } = await faxInProgress('sending', 'live', 2);
  await open();
  await eventually(async () => {
    await runScheduled('reconcileCalls');
    return (await findFax(robin, fax.id))?.error?.includes('The call was lost');
  });

  await faxCalls.ended(endingOf(call.id, { faxStatus: 'success', faxPages: 2 }));
  expect(await findFax(robin, fax.id)).toMatchObject({ status: 'delivered', error: null });
});

test('a fax that the switch fails to dial is queued again, and then goes', async () => {
  const { robin, fax, call, open } = await faxInProgress('queued', 'waiting', 0);
  jest.spyOn(switchControl, 'originate').mockRejectedValue(new Error('Timed out'));
  await open();
  await dialFax(call);
  expect(await findFax(robin, fax.id)).toMatchObject({ status: 'queued' });

  await runScheduled('reconcileCalls');
  expect(await settledFax(robin, fax.id)).toMatchObject({ status: 'delivered' });
});

test('a fax whose call vanished before the answer is dialled again', async () => {
  const { robin, fax, open } = await faxInProgress('sending', 'dialling', 1);
  await open();
  await runScheduled('reconcileCalls');
  expect(await settledFax(robin, fax.id)).toMatchObject({ status: 'delivered' });
});

test('of two calls for one try, only the first to be answered gets the pages', async () => {
  const { call, open } = await faxInProgress('sending', 'dialling', 0);
  await open();
  async function stepFor(at: number) {
    const ids = { callId: call.legId, legId: call.legId, commandId: 'send' };
    return (await faxCalls.next({ type: 'commanded', ...ids, seq: 1, at })).do;
  }

  const at = Date.now();
  const steps = [await stepFor(at), await stepFor(at), await stepFor(at + 1)];
  expect(steps).toEqual(['sendFax', 'sendFax', 'hangUp']);
});

test.each([
  ['dialling', 1, { status: 'queued' }],
  ['dialling', 61, { status: 'failed', error: expect.stringContaining('within an hour') }],
  ['live', 29, { status: 'sending' }],
  ['live', 31, { status: 'failed', error: expect.stringContaining('The call was lost') }],
] as const)('with no switch, a fax %s for %d minutes', async (state, minutes, outcome) => {
  const { robin, fax, open } = await faxInProgress('sending', state, minutes);
  await open();
  await reconcileFaxCallsWithoutSwitch();
  expect(await findFax(robin, fax.id)).toMatchObject(outcome);
});

test('a retry is called off when the try before it turns out to have been delivered', async () => {
  const { robin, fax, call: retry, open } = await faxInProgress('queued', 'waiting', 0);
  const earlier: FaxCall = { ...retry, id: randomUUID(), state: 'closed' };
  await Promise.all([open(), refTo(FAX_CALLS, earlier.id).set(earlier)]);
  await faxCalls.ended(endingOf(earlier.id, { faxStatus: 'success', faxPages: 2 }));

  const originate = jest.spyOn(switchControl, 'originate');
  await dialFax(retry);
  expect(originate).not.toHaveBeenCalled();
  expect(await findFax(robin, fax.id)).toMatchObject({ status: 'delivered' });
});
