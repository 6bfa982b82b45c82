// ─── Call test: a colleague's screened call, as the app shows it ─────────────

import { button, text } from '../support/app';
import { expectToHear } from '../support/browserAudio';
import { addRule, changeExtension } from '../support/callHandling';
import { callersReach, callLogOf } from '../support/callRecords';
import { addEmployee } from '../support/company';
import { addOffice, APP_TONE, callScreen, incomingScreen, openPhone } from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

const TIMER = /\d:\d\d/;

test('a screened call that a colleague forwards is sent to their voicemail, or accepted', async ({
  openApp,
  trunk,
}) => {
  const { company, employee: robin, direct } = await addOffice();
  const sam = await addEmployee(company, '102', { displayName: 'Sam Okafor' });
  await changeExtension(robin, { screeningOn: true });
  await addRule(robin, { action: 'forward', targetId: sam.extensionId });
  const page = await openPhone(openApp, sam);

  async function pickUp() {
    const caller = await trunk.call(direct, { tone: TONES.low });
    await expect(incomingScreen(page)).toContainText('For Robin Hale');
    await button(page, 'Answer').click();
    await expect(button(page, 'Accept')).toBeEnabled();
    await expect(callScreen(page)).not.toContainText(TIMER);
    return caller;
  }

  const refused = await pickUp();
  await button(page, 'Send to voicemail').click();
  await callersReach(direct, 'hearingGreeting');
  await refused.hangUp();
  await expect
    .poll(async () => (await callLogOf(robin))[0]?.path.at(-1))
    .toBe('voicemail for Robin Hale');

  const accepted = await pickUp();
  accepted.say(TONES.high);
  await button(page, 'Accept').click();
  await Promise.all([accepted.hears(APP_TONE), expectToHear(page, TONES.high)]);
  await expect(callScreen(page)).toContainText(TIMER);
  await button(page, 'Hang up').click();

  await changeExtension(sam, { doNotDisturb: true });
  await expect(text(page, 'Do Not Disturb')).toBeVisible();
  await expect(text(page, 'Ready for calls')).toBeHidden();
});
