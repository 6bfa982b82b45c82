// ─── Asterisk test: Functions down, and the switch killed ────────────────────

import { switchControl } from '../../functions/src/switch/switchControl';
import { performAs } from '../support/api';
import { cause, undoFaults } from '../support/asterisk/faults';
import { linkDesk } from '../support/callHandling';
import { activeCallsOf, callLogOf } from '../support/callRecords';
import { addCompany, addDirectNumber, addEmployee } from '../support/company';
import { downloadAs, pitchOf } from '../support/media';
import { runScheduled } from '../support/server';
import type { SipLogin } from '../support/telephony/digest';
import { expect, OUTSIDE_CALLER, test, TONES, type Phone } from '../support/telephony/fixtures';
import { boxOf, messagesIn } from '../support/voicemail';

const SECOND_CALLER = '+447700900456';
const SITE_EMERGENCY_CALLER_ID = '+442079460999';

type OpenDesk = (login: SipLogin) => Promise<Phone>;

async function seatRobin(deskPhone: OpenDesk) {
  const robin = await addEmployee(await addCompany(), '101');
  const { e164 } = await addDirectNumber(robin);
  return { robin, e164, desk: await deskPhone(await linkDesk(robin)) };
}

async function callRobin(trunk: Phone, deskPhone: OpenDesk) {
  const { robin, e164, desk } = await seatRobin(deskPhone);
  const caller = await trunk.call(e164, { tone: TONES.low });
  const answered = (await desk.nextCall()).answer(TONES.middle);
  await caller.hears(TONES.middle);
  await expect.poll(() => activeCallsOf(robin)).toMatchObject([{ state: 'active' }]);
  return { robin, e164, desk, caller, answered };
}

test.afterEach(undoFaults);

test('with Functions down a call carries on, and a message arrives later', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, e164, caller, answered } = await callRobin(trunk, deskPhone);
  await cause('cutOffFunctions');

  const second = await trunk.call(e164, { from: SECOND_CALLER, tone: TONES.high });
  await second.hearsSound();
  // Each of these is most of a second of the caller talking after the tone.
  for (let stretch = 0; stretch < 5; stretch++) await second.hearsSilence();
  await second.hangUp();

  await Promise.all([caller.hears(TONES.middle), answered.hears(TONES.low)]);
  await answered.hangUp();
  await caller.ended();
  expect(await messagesIn(boxOf(robin))).toEqual([]);

  // The switch's own retries and the reconciler now both deliver the same events.
  await cause('reconnectFunctions');
  await runScheduled('reconcileCalls');
  await expect.poll(() => switchControl.keptEvents()).toEqual([]);

  await expect.poll(() => messagesIn(boxOf(robin))).toMatchObject([{ fromE164: SECOND_CALLER }]);
  const [message] = await messagesIn(boxOf(robin));
  expect(pitchOf(await downloadAs(robin, message.mediaKey))).toBe(TONES.high);
  await expect
    .poll(() => callLogOf(robin))
    .toMatchObject([
      { direction: 'missed', remoteE164: SECOND_CALLER },
      { direction: 'in', remoteE164: OUTSIDE_CALLER },
    ]);
});

test('a desk phone reaches 999 with Functions up or down', async ({ trunk, deskPhone }) => {
  const { e164, desk } = await seatRobin(deskPhone);

  async function callerIdShownTo999() {
    const call = await desk.call('999', { tone: TONES.low });
    const operator = (await trunk.nextCall('999')).answer(TONES.middle);
    await Promise.all([call.hears(TONES.middle), operator.hears(TONES.low)]);
    await call.hangUp();
    return operator.callerNumber;
  }

  // A slow server misses its two seconds, and that call goes out with the site's number.
  await expect.poll(callerIdShownTo999).toBe(e164);
  await cause('cutOffFunctions');
  expect(await callerIdShownTo999()).toBe(SITE_EMERGENCY_CALLER_ID);
});

test('a switch killed mid-call leaves one log row, and takes calls again', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, e164, desk } = await callRobin(trunk, deskPhone);

  await cause('killSwitch');
  await expect(switchControl.liveLegIds()).rejects.toMatchObject({ code: 'unavailable' });
  await cause('reviveSwitch');
  await runScheduled('reconcileCalls');

  await expect.poll(() => activeCallsOf(robin)).toMatchObject([{ state: 'ended' }]);
  expect(await callLogOf(robin)).toMatchObject([{ direction: 'in' }]);

  expect(await performAs(robin, 'deskPhoneStatus', {})).toMatchObject({ status: 'online' });
  await trunk.call(e164, { tone: TONES.high });
  await (await desk.nextCall()).answer().hears(TONES.high);
});
