// ─── Call tests: what a recording holds, and what it leaves out ──────────────

import { callRecordingsOf } from '#domain/model/callRecording';
import { samplesOf } from '#functions/src/audio/clips';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from '../support/api';
import {
  acceptCallBack,
  appLogin,
  callBack,
  command,
  CUSTOMER,
  expectCallOf,
  latestCallOf,
  MUSIC,
  OTHER,
  pull,
  ROBIN,
  SUPPLIER,
  test,
} from '../support/callControl';
import type { Employee } from '../support/company';
import { eventually } from '../support/eventually';
import { recordCallsOf } from '../support/recordings';
import { findRow } from '../support/server';
import { expect, type PhoneCall } from '../support/telephony/fixtures';
import { holdsTone } from '../support/telephony/tones';

/** Said only at moments that must be left out. */
const PRIVATE = 2200;
const [LATER, LAST] = [2600, 3000];
const FRAME_SAMPLES = 160;
const STRAY_FRAMES = 1;

const expectRecording = (employee: Employee, recording: string) =>
  expectCallOf(employee).toMatchObject({ recording });

async function sayTo(listener: PhoneCall, speaker: PhoneCall, hz: number) {
  speaker.say(hz);
  await listener.hears(hz);
}

/** The customer says something while they wait, and has finished before anybody is back. */
async function mutter(customer: PhoneCall) {
  customer.say(PRIVATE);
  await customer.doesNotHear(ROBIN);
  customer.say(CUSTOMER);
  await customer.hearsSound();
}

async function tonesRecordedFor(employee: Employee) {
  const { providerCallId: callId } = await latestCallOf(employee);
  await eventually(() => findRow(callRecordingsOf(employee.companyId), callId), 20_000);
  const onSwitch = `call-${callId.replaceAll('.', '-')}`;
  await expect.poll(() => switchControl.readRecording(onSwitch)).toBeUndefined();

  const { url } = await performAs(employee, 'openRecording', { callId, purpose: 'listen' });
  const samples = samplesOf(new Uint8Array(await (await fetch(url)).arrayBuffer()));
  const frames = Array.from({ length: samples.length / FRAME_SAMPLES }, (_, index) =>
    samples.subarray(index * FRAME_SAMPLES, (index + 1) * FRAME_SAMPLES),
  );
  return [CUSTOMER, ROBIN, OTHER, MUSIC, PRIVATE, LATER, LAST].filter(
    (hz) => frames.filter((frame) => holdsTone(frame, hz)).length > STRAY_FRAMES,
  );
}

test('a line’s recording follows the customer through hold, a transfer and a park', async ({
  office,
  trunk,
}) => {
  const { company, robin, sam, direct, robinsDesk, samsDesk } = office;
  await recordCallsOf(company.id, { kind: 'number', id: direct, mode: 'always' });
  const customer = await trunk.call(direct, { tone: CUSTOMER });
  const robins = (await robinsDesk.nextCall()).answer(0);

  await expectRecording(robin, 'announcing');
  await customer.hearsSound();
  await expectRecording(robin, 'on');
  await sayTo(customer, robins, ROBIN);

  await command(robin, { kind: 'attendedTransfer', to: '102' });
  const sams = (await samsDesk.nextCall()).answer(PRIVATE);
  await Promise.all([robins.hears(PRIVATE), mutter(customer)]);
  await command(robin, { kind: 'completeTransfer' });
  await expectRecording(sam, 'announcing');
  await sayTo(customer, sams, OTHER);

  await command(sam, { kind: 'park' });
  await sams.ended();
  await mutter(customer);
  await robinsDesk.call('*71', { tone: LATER });
  await customer.hears(LATER);
  await customer.hangUp();

  expect(await tonesRecordedFor(sam)).toEqual([CUSTOMER, ROBIN, OTHER, LATER]);
});

test('a desk call is recorded on request, paused by a code, and switched to the mobile', async ({
  office,
  deskPhone,
}) => {
  const { company, robin, robinsDesk, talk } = office;
  await recordCallsOf(company.id, { kind: 'extension', id: robin.extensionId, mode: 'onRequest' });
  const { customer, desk } = await talk('out');
  await sayTo(desk, customer, PRIVATE);
  await command(robin, { kind: 'record' });
  customer.say(CUSTOMER);
  await expectRecording(robin, 'on');
  await Promise.all([customer.hears(ROBIN), desk.doesNotHear(PRIVATE)]);

  await desk.hold();
  await expectCallOf(robin).toMatchObject({ heldOnDesk: true });
  await mutter(customer);
  await desk.resume();
  await sayTo(desk, customer, OTHER);

  await desk.hold();
  await (await robinsDesk.call('*92')).ended();
  await desk.resume();
  await expectRecording(robin, 'paused');
  await sayTo(desk, customer, PRIVATE);
  await sayTo(desk, customer, LATER);
  await command(robin, { kind: 'record' });
  await expectCallOf(robin).toMatchObject({ recording: 'on', state: 'active' });

  const { providerCallId: callId } = await latestCallOf(robin);
  const app = await deskPhone(await appLogin(robin));
  await performAs(robin, 'switchToMobile', { callId });
  const mobile = await pull(app, callId, ROBIN);
  await expectCallOf(robin).toMatchObject({ device: 'app' });
  await sayTo(customer, mobile, LAST);
  await mobile.hangUp();

  // The switch plays a desk phone's hold music inside the conversation.
  const tones = (await tonesRecordedFor(robin)).filter((hz) => hz !== MUSIC);
  expect(tones).toEqual([CUSTOMER, ROBIN, OTHER, LATER, LAST]);
});

test('a carrier call is recorded, with a colleague once they have heard the announcement', async ({
  office,
  trunk,
}) => {
  const { company, robin, sam, mobileNumber, samsDesk } = office;
  await recordCallsOf(company.id, { kind: 'extension', id: robin.extensionId, mode: 'always' });
  await callBack(robin, SUPPLIER);
  const mobile = await acceptCallBack(await trunk.nextCall(mobileNumber), ROBIN);
  const customer = (await trunk.nextCall(SUPPLIER)).answer(CUSTOMER);
  await expectRecording(robin, 'on');

  await command(robin, { kind: 'addParty', to: '102' });
  const sams = (await samsDesk.nextCall()).answer(PRIVATE);
  await expectRecording(sam, 'on');
  await customer.hears(ROBIN);
  await sayTo(customer, sams, OTHER);
  await Promise.all([mobile.hangUp(), sams.hangUp()]);

  expect(await tonesRecordedFor(sam)).toEqual([CUSTOMER, ROBIN, OTHER]);
});
