// ─── Call test: screening, leaving a message, and the PIN ────────────────────

import { voicemailBoxesOf } from '#domain/model/voicemail';
import { performAs } from '../support/api';
import { addRule, addToneGreeting, changeExtension, linkDesk } from '../support/callHandling';
import { callersReach, callLogOf } from '../support/callRecords';
import { addCompany, addDirectNumber, addEmployee, someMobile } from '../support/company';
import { downloadAs, pitchOf, toneWav } from '../support/media';
import { addPushDevice } from '../support/push';
import { refTo } from '../support/server';
import { appAccountOf } from '../support/switchEvents';
import { expect, OUTSIDE_CALLER, test, TONES } from '../support/telephony/fixtures';
import { boxOf, leaveMessage, messagesIn } from '../support/voicemail';

const GREETING = TONES.highest;
const OTHER_CALLER = '+447700900456';
const PIN = '402817';

async function addRobin(greetingSeconds: number) {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  const greetingId = await addToneGreeting(company, 'voicemail', GREETING, greetingSeconds);
  await refTo(voicemailBoxesOf(company.id), boxOf(robin).id).update({ greetingId });
  return { robin, e164: (await addDirectNumber(robin)).e164 };
}

test('a screened caller’s name is played, and 1 accepts the call', async ({ trunk, deskPhone }) => {
  const { robin, e164 } = await addRobin(3);
  await changeExtension(robin, { screeningOn: true });
  const desk = await deskPhone(await linkDesk(robin));

  const caller = await trunk.call(e164, { tone: TONES.low });
  const offered = await desk.nextCall();
  caller.say(TONES.high);
  await offered.answer(TONES.middle).hears(TONES.low);
  expect(caller.framesOf(TONES.middle, offered.rangAt), 'not yet connected').toBe(0);

  await offered.press('1');
  await Promise.all([caller.hears(TONES.middle), offered.hears(TONES.high)]);
});

test('"Ring for" holds when key 1 is required, but spares someone who has picked up', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, e164 } = await addRobin(3);
  await changeExtension(robin, { screeningOn: true });
  await addRule(robin, { action: 'ring_all', ringSeconds: 5 });
  await appAccountOf(robin);
  const desk = await deskPhone(await linkDesk(robin));
  const callFrom = (from: string) => trunk.call(e164, { from, tone: TONES.low });
  const [patient, ignored] = await Promise.all([callFrom(OUTSIDE_CALLER), callFrom(OTHER_CALLER)]);

  const rings = await Promise.all([desk.nextCall(), desk.nextCall()]);
  const [pickedUp, unanswered] = rings[0].callerNumber === OUTSIDE_CALLER ? rings : rings.reverse();
  await pickedUp.answer(TONES.middle).hears(TONES.low);
  await unanswered.ended();
  expect(Date.now() - unanswered.rangAt).toBeLessThan(12_000);
  await ignored.hears(GREETING);
  await callersReach(e164, 'leavingMessage');

  await pickedUp.press('1');
  await patient.hears(TONES.middle);
});

test('a mobile that must press 1 is rung only for the rule’s time', async ({ trunk }) => {
  const mobileNumber = someMobile();
  const robin = await addEmployee(await addCompany(), '101', { mobileNumber });
  const { e164 } = await addDirectNumber(robin);
  await addRule(robin, { action: 'forward', targetE164: mobileNumber, ringSeconds: 5 });

  const caller = await trunk.call(e164);
  const mobile = await trunk.nextCall(mobileNumber);
  await mobile.ended();
  expect(Date.now() - mobile.rangAt).toBeLessThan(12_000);
  await callersReach(e164, 'hearingGreeting');
  await caller.hangUp();
  await expect.poll(async () => (await callLogOf(robin))[0]?.path ?? []).toContain('no answer');
});

test('a refused caller hears the greeting, and their message outlives the hang-up', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, e164 } = await addRobin(3);
  await changeExtension(robin, { screeningOn: true });
  const desk = await deskPhone(await linkDesk(robin));
  const device = await addPushDevice(robin);

  const caller = await trunk.call(e164, { tone: TONES.low });
  const offered = await desk.nextCall();
  caller.say(TONES.high);
  await offered.answer().hearsSound();
  await offered.press('2');

  await caller.hears(GREETING);
  await callersReach(e164, 'leavingMessage');
  // Each of these is most of a second of the caller talking after the tone.
  for (let stretch = 0; stretch < 4; stretch++) await caller.hearsSilence();
  await caller.hangUp();

  await expect
    .poll(() => messagesIn(boxOf(robin)))
    .toMatchObject([{ fromE164: OUTSIDE_CALLER, read: false }]);
  const [message] = await messagesIn(boxOf(robin));
  expect(pitchOf(await downloadAs(robin, message.mediaKey))).toBe(TONES.high);
  expect(await callLogOf(robin)).toMatchObject([{ direction: 'missed', durationSec: 0 }]);
  await expect
    .poll(() => device.alerts().map(({ target }) => target.opens))
    .toEqual(['call', 'voicemail']);
});

test('star and the PIN open a box from an outside phone', async ({ trunk }) => {
  const { robin, e164 } = await addRobin(10);
  await addRule(robin, { action: 'voicemail' });
  await performAs(robin, 'setVoicemailPin', { boxId: boxOf(robin).id, pin: PIN });
  await leaveMessage(boxOf(robin), { fromE164: '', wav: toneWav(TONES.high, 5) });

  const caller = await trunk.call(e164);
  await caller.hears(GREETING);
  await caller.press('*');
  await callersReach(e164, 'enteringPin');
  await caller.hearsSilence();
  await caller.press(`${PIN}#`);

  await caller.hears(TONES.high);
  await caller.press('7');
  await expect.poll(() => messagesIn(boxOf(robin))).toEqual([]);
  expect(await callLogOf(robin), 'nobody missed a call').toEqual([]);
});
