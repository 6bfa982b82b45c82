// ─── Asterisk test: the switch without Functions ─────────────────────────────

import '../support/environment';

import { switchControl } from '#functions/src/switch/switchControl';
import { callRobin, seatRobin } from '../support/asterisk/deskCall';
import { bringBack, takeDown, undoFaults } from '../support/asterisk/faults';
import { nextMessageFile, untilWrittenTo } from '../support/asterisk/spool';
import { expectCallOf } from '../support/callControl';
import { callLogOf } from '../support/callRecords';
import { pdfOf } from '../support/fax/documents';
import { addFaxOffice, faxesListedFor, sendFax, settledFax } from '../support/fax/faxes';
import { downloadAs, pitchOf } from '../support/media';
import { addPushDevice } from '../support/push';
import { tonesRecorded } from '../support/recordedTones';
import { recordCallsOf } from '../support/recordings';
import { runScheduled } from '../support/server';
import { expect, OUTSIDE_CALLER, test, TONES } from '../support/telephony/fixtures';
import { boxOf, messagesIn } from '../support/voicemail';

const SECOND_CALLER = '+447700900456';
const SITE_EMERGENCY_CALLER_ID = '+442079460999';

/** The switch's own retries and the reconciler both deliver the same events. */
async function catchUp() {
  await bringBack('functions');
  await runScheduled('reconcileCalls');
  await expect.poll(() => switchControl.undeliveredEvents()).toEqual([]);
}

test.afterEach(undoFaults);

test('a call carries on, and a new caller’s message arrives later', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, direct, device, caller, answered } = await callRobin(trunk, deskPhone);
  await takeDown('functions');

  const second = await trunk.call(direct, { from: SECOND_CALLER, tone: TONES.high });
  await untilWrittenTo(await nextMessageFile());
  await second.hangUp();

  await Promise.all([caller.hears(TONES.middle), answered.hears(TONES.low)]);
  await answered.hangUp();
  await caller.ended();
  expect(await messagesIn(boxOf(robin))).toEqual([]);

  await catchUp();
  await expect.poll(() => messagesIn(boxOf(robin))).toMatchObject([{ fromE164: SECOND_CALLER }]);
  const [message] = await messagesIn(boxOf(robin));
  expect(pitchOf(await downloadAs(robin, message.mediaKey))).toBe(TONES.high);
  expect(await callLogOf(robin)).toMatchObject([
    { direction: 'missed', remoteE164: SECOND_CALLER },
    { direction: 'in', remoteE164: OUTSIDE_CALLER },
  ]);
  const pushes = () => device.alerts().map(({ target }) => target.opens);
  await expect.poll(() => pushes().sort()).toEqual(['call', 'voicemail']);
});

test('a call that is answered meanwhile is not announced as missed', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, direct, desk, device } = await seatRobin(deskPhone);
  const caller = await trunk.call(direct);
  const ringing = await desk.nextCall();
  await takeDown('functions');
  ringing.answer(TONES.middle);
  await caller.hears(TONES.middle);
  await caller.hangUp();

  // The list is sorted by leg, which usually puts the caller's ending before the answer.
  await expect.poll(() => switchControl.undeliveredEvents()).toHaveLength(3);
  await runScheduled('reconcileCalls');
  expect(await callLogOf(robin)).toMatchObject([{ direction: 'in' }]);
  expect(device.alerts()).toEqual([]);
});

test('a fax that starts meanwhile is received, and filed later', async ({ trunk }) => {
  const { robin, sam, directNumber, faxNumber } = await addFaxOffice();
  const device = await addPushDevice(sam);
  const faxId = await sendFax(robin, faxNumber, { 'order.pdf': await pdfOf(1) });
  const outbound = (await trunk.nextCall(faxNumber)).answer();
  await outbound.hearsSound();

  await takeDown('functions');
  const inbound = await trunk.call(faxNumber, { from: directNumber, tone: null });
  await inbound.answered();
  outbound.relayTo(inbound);
  inbound.relayTo(outbound);
  await Promise.all([outbound.ended(80_000), inbound.ended(80_000)]);
  await expect.poll(() => switchControl.undeliveredEvents()).toHaveLength(2);

  await catchUp();
  expect(await settledFax(robin, faxId)).toMatchObject({ status: 'delivered' });
  await device.latestAlert();
  expect(await faxesListedFor(sam)).toMatchObject([
    { status: 'received', remoteE164: directNumber, pages: 1, error: null },
  ]);
  expect(device.alerts()).toMatchObject([{ target: { opens: 'fax' } }]);
});

test('a desk phone reaches 999 with Functions up or down', async ({ trunk, deskPhone }) => {
  const { direct, desk } = await seatRobin(deskPhone);

  async function callerIdShownTo999() {
    const call = await desk.call('999', { tone: TONES.low });
    const operator = (await trunk.nextCall('999')).answer(TONES.middle);
    await Promise.all([call.hears(TONES.middle), operator.hears(TONES.low)]);
    await call.hangUp();
    return operator.callerNumber;
  }

  // A slow server misses its two seconds, and that call goes out with the site's number.
  await expect.poll(callerIdShownTo999).toBe(direct);
  await takeDown('functions');
  expect(await callerIdShownTo999()).toBe(SITE_EMERGENCY_CALLER_ID);
});

test('a call goes on being recorded, and its recording arrives later', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, direct, desk } = await seatRobin(deskPhone);
  await recordCallsOf(robin.companyId, { kind: 'number', id: direct, mode: 'always' });
  const caller = await trunk.call(direct, { tone: TONES.low });
  const answered = (await desk.nextCall()).answer(TONES.middle);
  await expectCallOf(robin).toMatchObject({ recording: 'on' });
  await answered.hears(TONES.low);

  await takeDown('functions');
  caller.say(TONES.high);
  await answered.hears(TONES.high);
  await caller.hangUp();
  await answered.ended();

  await catchUp();
  expect(await tonesRecorded(robin, Object.values(TONES))).toEqual([
    TONES.low,
    TONES.middle,
    TONES.high,
  ]);
});
