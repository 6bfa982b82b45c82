// ─── Call tests: what a recording holds, and what it leaves out ──────────────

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
import { activeCallsOf } from '../support/callRecords';
import type { Employee } from '../support/company';
import { tonesRecorded } from '../support/recordedTones';
import { recordCallsOf } from '../support/recordings';
import { expect, type PhoneCall } from '../support/telephony/fixtures';

/** Said only at moments that must be left out. */
const PRIVATE = 2200;
const [LATER, LAST] = [2600, 3000];

const expectRecording = (employee: Employee, recording: string) =>
  expect.poll(() => activeCallsOf(employee)).toContainEqual(expect.objectContaining({ recording }));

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

const tonesRecordedFor = (employee: Employee) =>
  tonesRecorded(employee, [CUSTOMER, ROBIN, OTHER, MUSIC, PRIVATE, LATER, LAST]);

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

test('a recording follows a desk phone’s own transfers', async ({ office }) => {
  const { company, robin, sam, robinsDesk, samsDesk, talk } = office;
  await recordCallsOf(company.id, { kind: 'extension', id: robin.extensionId, mode: 'always' });
  const { customer, desk, number } = await talk('in');
  await expectRecording(robin, 'on');
  await customer.hears(ROBIN);

  await desk.hold();
  const consultation = await robinsDesk.call('102');
  const sams = (await samsDesk.nextCall()).answer(PRIVATE);
  await consultation.hears(PRIVATE);
  await expectCallOf(sam).toMatchObject({ state: 'active' });
  await desk.transfer(consultation);
  await expectCallOf(sam).toMatchObject({ remoteE164: number, recording: 'announcing' });
  await sayTo(customer, sams, OTHER);

  await sams.hold();
  const ringing = await samsDesk.call('101');
  await robinsDesk.nextCall();
  await expect.poll(() => ringing.status).toBeGreaterThanOrEqual(180);
  await sams.transfer(ringing);
  const robins = (await robinsDesk.nextCall()).answer(ROBIN);
  await expectRecording(robin, 'on');
  await sayTo(robins, customer, LATER);
  await customer.hangUp();

  const tones = (await tonesRecordedFor(robin)).filter((hz) => hz !== MUSIC);
  expect(tones).toEqual([CUSTOMER, ROBIN, OTHER, LATER]);
});
