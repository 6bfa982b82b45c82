// ─── Call test: a message from an outside phone, heard and returned in the app ───

import { voicemailBoxesOf } from '#domain/model/voicemail';
import { button, tab, text } from '../support/app';
import { addRule, addToneGreeting } from '../support/callHandling';
import { callersReach } from '../support/callRecords';
import { someMobile } from '../support/company';
import { pitchOf } from '../support/media';
import { addOffice, APP_TONE, openPhone, shown } from '../support/phoneApp';
import { untilRegistered } from '../support/push';
import { refTo } from '../support/server';
import { expect, test, TONES } from '../support/telephony/fixtures';
import { boxOf } from '../support/voicemail';

test('acceptance 5: a message arrives by push, shows unread, and Call back dials the caller', async ({
  openApp,
  trunk,
}) => {
  const { company, employee, direct } = await addOffice();
  const greetingId = await addToneGreeting(company, 'voicemail', TONES.low, 1);
  await refTo(voicemailBoxesOf(company.id), boxOf(employee).id).update({ greetingId });
  await addRule(employee, { action: 'voicemail' });
  const from = someMobile();

  const page = await openPhone(openApp, employee);
  await tab(page, 'Messages').click();
  await expect(text(page, 'No voicemail')).toBeVisible();
  await untilRegistered(employee);

  const caller = await trunk.call(direct, { from, name: '', tone: TONES.high });
  await callersReach(direct, 'leavingMessage');
  // Each of these is most of a second of the caller talking after the tone.
  for (let stretch = 0; stretch < 5; stretch++) await caller.hearsSilence();
  await caller.hangUp();

  await expect(text(page, `Voicemail from ${shown(from)}`)).toBeVisible();
  await expect(tab(page, 'Messages, 1 unread')).toBeVisible();
  await page.getByRole('button', { name: `${shown(from)}, unread` }).click();

  const played = page.waitForRequest(
    (request) => request.resourceType() === 'media' && request.url().includes('/box/'),
  );
  await button(page, 'Play').click();
  await expect(button(page, 'Mark unread')).toBeVisible();
  const audio = await fetch((await played).url());
  expect(pitchOf(Buffer.from(await audio.arrayBuffer()))).toBe(TONES.high);

  await button(page, 'Call back').click();
  const returned = await trunk.nextCall(from);
  expect(returned.callerNumber).toBe(direct);
  await returned.answer().hears(APP_TONE);
  await returned.hangUp();
});
