// ─── Test: texts under repeats, failures, STOP and changes of staff ──────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { missedRecord } from '#dev/seed/outsideCalls';
import { eventsAddress, postIncoming } from '#dev/servers/sms/events';
import { textLinesOf, textsOf, textThreadsOf, threadIdOf } from '#domain/model/text';
import { outgoingText } from '#domain/texts/thread';
import { changeCompany } from '#functions/src/admin/company';
import { closeNow } from '#functions/src/admin/openingHours';
import { HAND_OVER_TEXT } from '#functions/src/texts/handOver';
import { sendText } from '#functions/src/texts/sending';
import { noteOutcome } from '#functions/src/texts/textWrites';
import { performAs } from '../support/api';
import { addDirectNumber } from '../support/company';
import { addCustomer } from '../support/customers';
import { firestoreTraffic } from '../support/firestoreTraffic';
import { duringOutage } from '../support/outage';
import { addPushDevice } from '../support/push';
import { addCallRecord } from '../support/ringBacks';
import { findRow, refTo, settings } from '../support/server';
import { textsTo } from '../support/sms';
import { addTextingOffice } from '../support/texts';

jest.mock('firebase-functions/logger');

let office: Awaited<ReturnType<typeof addTextingOffice>>;

beforeEach(async () => {
  office = await addTextingOffice();
});
afterEach(() => jest.restoreAllMocks());

const receive = (text: string, stamp = {}, address = eventsAddress(settings())) =>
  postIncoming(address, { from: office.mobile, to: office.sales.e164, text }, stamp);
const thread = () => findRow(textThreadsOf(office.company.id), threadIdOf(office.ends));
const firstAttemptAt = (textId: string) => ({ companyId: office.company.id, textId, attempt: 1 });

/** It has no job, so no other test's run of the schedule can send it. */
async function putText(details: object) {
  const text = { ...outgoingText({ ...office.draft(), sender: null }, Date.now()), ...details };
  await refTo(textsOf(office.company.id), text.id).set(text);
  return text;
}

test('an incoming text needs the secret, makes no twin, and alerts those who answer', async () => {
  const { company, amara, priya, mobile, ends, texts } = office;
  await addCustomer(company, { name: 'Daniel Osei', numbers: [mobile] });
  const [member, other] = await Promise.all([addPushDevice(amara), addPushDevice(priya)]);

  const wrong = eventsAddress({ ...settings(), SMS_EVENTS_SECRET: 'wrong' });
  await expect(receive('Forged', {}, wrong)).rejects.toThrow('403');
  const id = randomUUID();
  await receive('Is it ready?', { id });
  await receive('Is it ready?', { id });

  expect(await texts()).toMatchObject([{ body: 'Is it ready?' }]);
  expect(member.alerts()).toMatchObject([{ title: 'Text from Daniel Osei', body: 'Is it ready?' }]);
  expect(other.alerts()).toEqual([]);

  await receive('Hello?');
  await performAs(amara, 'markTextsRead', { ...ends, readCount: 1 });
  expect(await thread()).toMatchObject({ receivedCount: 2, readCount: 1, isUnread: true });
});

test('a repeated request sends once, and a late report moves nothing back', async () => {
  const { tom, mobile, draft, untilStatus } = office;
  const input = draft();
  await performAs(tom, 'sendText', input);
  await performAs(tom, 'sendText', input);
  await untilStatus(input.id, 'delivered');
  await noteOutcome(firstAttemptAt(input.id), { status: 'sent' });

  expect(textsTo(mobile)).toEqual(['Hello']);
  expect((await thread())?.last).toMatchObject({
    status: 'delivered',
    sender: { name: 'Tom Reed' },
  });
});

test('a lost reply is told as such, and only a person sends it again', async () => {
  const { tom, amara, mobile, draft, stored, untilStatus } = office;
  const input = draft();
  await duringOutage('SMS_GATEWAY_URL', () => sendText(input, tom));
  await HAND_OVER_TEXT.run(firstAttemptAt(input.id));
  expect(await stored(input.id)).toMatchObject({ status: 'unconfirmed' });
  expect(textsTo(mobile)).toEqual([]);

  for (const person of [tom, amara]) {
    await performAs(person, 'retryText', { textId: input.id, attempt: 1 });
  }
  await untilStatus(input.id, 'delivered');
  expect(textsTo(mobile)).toEqual(['Hello']);
});

test('a server that died while handing a text over does not send it again', async () => {
  const { mobile, stored } = office;
  const text = await putText({ handover: 'begun' });
  await HAND_OVER_TEXT.run(firstAttemptAt(text.id));
  expect(await stored(text.id)).toMatchObject({ status: 'unconfirmed' });
  expect(textsTo(mobile)).toEqual([]);
});

test('a busy gateway leaves a text queued, until it goes, is stopped or is given up', async () => {
  const { mobile, stored, untilStatus } = office;
  const [goes, stopped, late] = await Promise.all(
    ['Goes', 'Stopped', 'Late'].map((body) => putText({ body })),
  );
  const busy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response('', { status: 503 }));
  await expect(HAND_OVER_TEXT.run(firstAttemptAt(goes.id))).rejects.toThrow('sms');
  busy.mockRestore();
  expect(await stored(goes.id)).toMatchObject({ status: 'queued' });

  await HAND_OVER_TEXT.run(firstAttemptAt(goes.id));
  await HAND_OVER_TEXT.giveUp(firstAttemptAt(late.id));
  await receive('STOP');
  await HAND_OVER_TEXT.run(firstAttemptAt(stopped.id));

  await untilStatus(goes.id, 'delivered');
  for (const { id } of [stopped, late])
    expect(await stored(id)).toMatchObject({ status: 'failed' });
  expect(textsTo(mobile)).toEqual(['Goes']);
});

test('a gateway that refuses the login fails the text', async () => {
  const input = office.draft();
  jest.replaceProperty(settings(), 'SMS_PASSWORD', 'wrong');
  await sendText(input, office.tom);
  expect(await office.stored(input.id)).toMatchObject({ status: 'failed' });
});

test('STOP holds until a later START', async () => {
  await receive('Unsubscribe.');
  await receive('START', { at: Date.now() - 60_000 });
  await expect(office.send()).rejects.toThrow('stop texting');

  await receive('start');
  await office.send('Welcome back');
  expect(textsTo(office.mobile)).toEqual(['Welcome back']);
});

test('the destination policy and the limit on parts apply', async () => {
  const { company, tom, priya, draft, send, mobile } = office;
  const abroad = { ...draft(), outsideNumber: '+12025550123' };
  await expect(performAs(tom, 'sendText', abroad)).rejects.toThrow('Allowed countries');
  await expect(send('я'.repeat(671))).rejects.toThrow('10 parts');

  await performAs(priya, 'saveDestinationPolicy', {
    ...company.destinationPolicy,
    maxDailyUses: 1,
  });
  await send();
  await expect(send()).rejects.toThrow('Daily use');
  expect(textsTo(mobile)).toHaveLength(1);
});

test('a line follows who answers its number today, and the plan', async () => {
  const { company, sales, amara, priya, send, draft } = office;
  const line = () => findRow(textLinesOf(company.id), sales.e164);

  await performAs(priya, 'saveNumber', {
    ...sales,
    route: 'extension',
    assignedTo: amara.extensionId,
  });
  expect(await line()).toMatchObject({ isShared: false, memberExtensionIds: [amara.extensionId] });
  await expect(send()).rejects.toThrow('Only those who answer');

  await changeCompany(priya, { texting: false }, () => 'Turned texts off');
  expect(await line()).toBeUndefined();
  await expect(performAs(amara, 'sendText', draft())).rejects.toThrow('plan');
});

test('closing the company reads no more when it has more lines', async () => {
  const { amara, priya } = office;
  const closure = { until: Date.now() + 3_600_000, greetingId: null };
  const readsToClose = async () => (await firestoreTraffic(() => closeNow(closure, priya))).reads;

  const withOneLine = await readsToClose();
  await Promise.all(Array.from({ length: 5 }, () => addDirectNumber(amara)));
  expect(await readsToClose()).toBe(withOneLine);
});

test('a missed mobile caller is texted once a day, and only when the number says so', async () => {
  const { company, sales, priya, mobile, texts } = office;
  const miss = (caller: string) =>
    addCallRecord(company.id, missedRecord(caller, Date.now(), { businessE164: sales.e164 }));
  await miss(mobile);
  expect(await texts()).toEqual([]);

  await performAs(priya, 'saveNumber', { ...sales, missedCallText: 'Sorry we missed you' });
  const [landline, abroad] = ['+442079460612', '+33639980123'];
  for (const caller of [mobile, mobile, landline, abroad]) await miss(caller);
  expect(textsTo(mobile)).toEqual(['Sorry we missed you']);
  expect([...(await texts(landline)), ...(await texts(abroad))]).toEqual([]);
});
