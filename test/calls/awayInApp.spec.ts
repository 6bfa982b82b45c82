// ─── Call tests: Away and the pill on Calls ──────────────────────────────────

import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { chooseFile, sheet } from '../support/adminApp';
import { button, field, inspect, row, tab, text } from '../support/app';
import { linkDesk } from '../support/callHandling';
import { addEmployee } from '../support/company';
import { toneWav } from '../support/media';
import { addOffice, openPhone } from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

const COVER = 'Priyanka Raghunathan-Whitcombe';

test('one sheet sends calls to a colleague, and then to an away greeting', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const { company, employee, direct } = await addOffice({ displayName: 'Robin Hale' });
  const cover = await addEmployee(company, '102', { displayName: COVER });
  const desk = await deskPhone(await linkDesk(cover));
  const page = await openPhone(openApp, employee);

  await button(page, /Ready for calls/).click();
  await inspect(page, 'status-sheet');
  await button(page, /^Away/).click();
  await page.getByRole('radio', { name: 'A colleague' }).click();
  await button(page, 'Start now').click();
  await expect(text(page, 'Choose a colleague.')).toBeVisible();
  await row(page, 'Who covers').click();
  await row(page, COVER).click();
  await button(page, 'Record an away greeting').click();
  await chooseFile(page, 'Choose a file', 'Away.wav', toneWav(TONES.middle, 5));
  await sheet(page, 'Away greeting').getByRole('button', { name: 'Save' }).click();
  await expect(button(page, 'Greeting: Away')).toBeVisible();
  await inspect(page, 'away-sheet');
  await button(page, 'Start now').click();
  await expect(text(page, `Calls go to ${COVER}`)).toBeVisible();
  await inspect(page, 'away-pill');

  await tab(page, 'Contacts').click();
  const caller = await trunk.call(direct);
  const covered = await desk.nextCall();
  await expect(button(page, /Priyanka.*Ringing/)).toBeVisible();
  covered.reject(603);
  await caller.hears(TONES.middle);
  await caller.hangUp();
  await expect(button(page, /Priyanka.*Available/)).toBeVisible();

  const coversPage = await openApp(cover, '/contacts');
  await button(coversPage, /Robin Hale.*Away until/).click();
  await expect(text(coversPage, `${COVER} (Ext. 102) is covering.`)).toBeVisible();
  await inspect(coversPage, 'away-colleague');
  await button(coversPage, 'Close').click();
  await tab(coversPage, 'Calls').click();
  await button(coversPage, /Ready for calls/).click();
  await expect(text(coversPage, 'You cover for Robin Hale until')).toBeVisible();

  await tab(page, 'Calls').click();
  await button(page, /^Away/).click();
  await button(page, 'I’m back').click();
  await expect(text(page, 'Ready for calls')).toBeVisible();
  await expect(text(coversPage, 'You cover for')).toBeHidden();

  await test.step('a booking leaves calls alone, and can be cancelled', async () => {
    await button(page, /Ready for calls/).click();
    await button(page, /^Away/).click();
    await page.getByRole('radio', { name: 'Later' }).click();
    await field(page, 'Back on').fill(lightFormat(addDays(Date.now(), 10), 'yyyy-MM-dd'));
    await inspect(page, 'away-booking');
    await button(page, 'Book it').click();
    await button(page, /Ready for calls/).click();
    await expect(text(page, 'Booked from tomorrow, 08:00 until')).toBeVisible();
    await inspect(page, 'away-booked');
    await button(page, /^Away/).click();
    await button(page, 'Cancel this booking').click();
    await button(page, /Ready for calls/).click();
    await expect(text(page, 'A colleague or voicemail covers for you')).toBeVisible();
  });
});
