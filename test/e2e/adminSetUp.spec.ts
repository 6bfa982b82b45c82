// ─── Browser test: an admin edits call handling, sounds and settings ─────────

import { receptionistsOf } from '#domain/model/callHandling';
import { COMPANIES } from '#domain/model/company';
import { addOffice, queueOf, receptionistWith } from '../support/admin';
import {
  back,
  choose,
  chooseFile,
  chooseNumber,
  confirm,
  opener,
  pickIn,
  rowTitled,
  save,
  sheet,
  tickAll,
} from '../support/adminApp';
import { button, expect, field, inspect, test, text } from '../support/app';
import { addNumber } from '../support/company';
import { toneWav } from '../support/media';
import { shown, toggle } from '../support/phoneApp';
import { findRow } from '../support/server';

test('a receptionist gets other keys, opening hours and a holiday', async ({ openApp }) => {
  const { company, admin, tom, act } = await addOffice();
  const toTom = { kind: 'extension', target: tom.extensionId } as const;
  const menu = receptionistWith({ menu: [{ ...toTom, digit: '1' }] });
  await act('saveReceptionist', menu);
  const page = await openApp(admin, '/admin/receptionists');

  await rowTitled(page, 'Main menu').click();
  await rowTitled(page, 'Tom Ferreira').click();
  await rowTitled(page, 'Move to another key').click();
  await pickIn(page, 'Move to', 'Key 3');
  await toggle(page, 'Open at all hours').click();
  await field(page, 'Until').fill('17:30');
  await button(page, 'Add a holiday').click();
  await field(page, 'First day').fill('2027-12-24');
  await save(page, 'Add');
  await opener(page, 'Calls while closed').click();
  await page.getByRole('tab', { name: 'Person’s voicemail' }).click();
  await pickIn(page, 'Calls while closed', 'Tom Ferreira');
  await inspect(page, 'admin-hours');
  await save(page);

  await expect(rowTitled(page, 'Main menu')).toContainText('Weekdays, 09:00–17:30');
  await inspect(page, 'admin-receptionists');
  expect(await findRow(receptionistsOf(company.id), menu.id)).toMatchObject({
    menu: [{ ...toTom, digit: '3' }],
    holidays: ['2027-12-24'],
    whenClosed: { kind: 'voicemailBox', target: tom.extension.voicemailBoxId },
  });
});

test('a number is sent to a queue that forwards, and falls back on a shared box', async ({
  openApp,
}) => {
  const { company, admin, tom, act } = await addOffice();
  const { e164 } = await addNumber({
    companyId: company.id,
    route: 'extension',
    assignedTo: tom.extensionId,
  });
  await act('saveQueue', queueOf([tom]));
  const page = await openApp(admin, '/admin');

  await rowTitled(page, 'Voicemail boxes').click();
  await button(page, 'Add a shared box').click();
  await field(page, 'Name').fill('Enquiries');
  await button(page, 'Save').click();
  await expect(text(page, 'Add at least one person.')).toBeVisible();
  await button(page, 'Add people').click();
  await tickAll(page, 'Who hears its messages', ['Amara Whitlock', 'Tom Ferreira']);
  await inspect(page, 'admin-box');
  await save(page);
  await expect(rowTitled(page, 'Enquiries')).toContainText('Heard by 2 people');
  await back(page);

  await rowTitled(page, 'Queues').click();
  await rowTitled(page, 'Sales').click();
  await chooseNumber(page, 'Then', '0909 879 0123');
  await choose(page, 'Messages go to', 'Enquiries');
  await button(page, 'Save').click();
  await expect(text(page, 'does not allow premium-rate')).toBeVisible();
  await inspect(page, 'admin-overflow');
  await chooseNumber(page, 'Then', '(020) 7946 0555');
  await save(page);
  await back(page);

  await rowTitled(page, 'Phone numbers').click();
  await rowTitled(page, shown(e164)).click();
  await opener(page, 'Calls go to').click();
  await inspect(page, 'admin-routes');
  await pickIn(page, 'Calls go to', 'A team’s queue');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose where it goes.')).toBeVisible();
  await choose(page, 'Which queue', 'Sales');
  await save(page);
  await expect(rowTitled(page, shown(e164))).toContainText('joins the queue for Sales');
  await inspect(page, 'admin-numbers');

  await button(page, 'Get a number').click();
  await button(page, 'Ask for a number').click();
  await field(page, 'Anything particular? (optional)').fill('In Leeds, please.');
  await inspect(page, 'admin-request');
  await save(page, 'Send request');
});

test('greetings and hold music are added, changed and deleted', async ({ openApp }) => {
  const { admin } = await addOffice();
  const page = await openApp(admin, '/admin');

  async function upload(name: string) {
    await chooseFile(page, 'Choose a file', 'sound.wav', toneWav(440, 3));
    await field(page, 'Name').fill(name);
    await save(page);
  }

  await rowTitled(page, 'Hold music').click();
  await button(page, 'Add music').click();
  await upload('Harbour bells');
  await expect(rowTitled(page, 'Harbour bells')).toContainText('Callers hear this');
  await inspect(page, 'admin-music');
  await rowTitled(page, 'Harbour bells').click();
  await toggle(page, 'Play this to callers').click();
  await inspect(page, 'admin-track');
  await save(page);
  await expect(rowTitled(page, 'Harbour bells')).toContainText('Not in use');
  await back(page);

  await rowTitled(page, 'Greetings').click();
  await button(page, 'Add a greeting').click();
  await rowTitled(page, 'Asking callers to hold').click();
  await upload('Busy morning');
  await expect(rowTitled(page, 'Busy morning')).toContainText('For a queue · 3 s');
  await rowTitled(page, 'Busy morning').click();
  await field(page, 'Name').fill('Half a new name');
  await confirm(page, 'Delete greeting');
  await expect(text(page, 'No greetings yet')).toBeVisible();
});

test('company settings are saved, and the log says who changed what', async ({ openApp }) => {
  const { company, admin, tom } = await addOffice();
  const page = await openApp(admin, '/admin');

  await rowTitled(page, 'Company details').click();
  await opener(page, 'Time zone').click();
  await sheet(page, 'Time zone').getByRole('searchbox').fill('ireland');
  await pickIn(page, 'Time zone', 'Dublin');
  await inspect(page, 'admin-company');
  await save(page);
  await inspect(page, 'admin-home');

  await rowTitled(page, 'Allowed destinations').click();
  await opener(page, 'Allowed countries').click();
  await tickAll(page, 'Allowed countries', ['France']);
  await field(page, 'Daily use').fill('250');
  await inspect(page, 'admin-policy');
  await save(page);

  await rowTitled(page, 'Support desk').click();
  await field(page, 'Phone number or extension (optional)').fill('102');
  await inspect(page, 'admin-support');
  await save(page);

  await rowTitled(page, 'Change log').click();
  await expect(text(page, 'countries (GB FR), 250 a day')).toBeVisible();
  await expect(text(page, 'Amara Whitlock')).toBeVisible();
  await inspect(page, 'admin-changes');
  expect(await findRow(COMPANIES, company.id)).toMatchObject({
    timeZone: 'Europe/Dublin',
    destinationPolicy: { allowedCountries: ['GB', 'FR'], maxDailyUses: 250 },
    supportDesk: { phone: null, extensionId: tom.extensionId, email: null },
  });
});
