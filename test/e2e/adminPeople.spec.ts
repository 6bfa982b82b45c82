// ─── Browser test: an admin looks after people and extensions ────────────────

import { addForwardingRule, addOffice, queueOf, someEmail } from '../support/admin';
import {
  back,
  choose,
  chooseFile,
  confirm,
  heading,
  rowTitled,
  save,
  sheet,
} from '../support/adminApp';
import { button, expect, field, inspect, tab, test, text } from '../support/app';
import { addCompany, addPerson } from '../support/company';
import { mailsTo } from '../support/mail';

const LONG_NAME = 'Cléo Montgomery-Featherstonehaugh';

test('acceptance 1: a user sees the extension that the admin created for them', async ({
  openApp,
}) => {
  const company = await addCompany();
  const admin = await addPerson(company, { role: 'admin', displayName: 'Amara Whitlock' });
  const user = await addPerson(company, { displayName: 'Robin Hale' });

  const page = await openApp(admin);
  await button(page, 'Open Admin').click();
  await rowTitled(page, 'Extensions').click();
  await expect(text(page, 'No extensions yet')).toBeVisible();
  await inspect(page, 'admin-no-extensions');
  await button(page, 'Add an extension').click();
  await expect(field(page, 'Extension number')).toHaveValue('101');
  await inspect(page, 'admin-extension');
  await choose(page, 'Who uses it', 'Robin Hale');
  await save(page);
  await expect(rowTitled(page, 'Robin Hale')).toContainText('Ext. 101');

  const phone = await openApp(user);
  await expect(tab(phone, 'Calls')).toHaveAttribute('aria-selected', 'true');
  await expect(text(phone, 'Ext. 101')).toBeVisible();
});

test('an invitation is sent, sent again and withdrawn, and its extension handed on', async ({
  openApp,
}) => {
  const { admin } = await addOffice();
  const email = someEmail();
  const page = await openApp(admin, '/admin/people');

  async function invite(name: string, extension: string) {
    await button(page, 'Invite someone').click();
    await expect(field(page, 'Extension')).not.toBeEmpty();
    await field(page, 'Full name').fill(name);
    await field(page, 'Their work e-mail').fill(email);
    await field(page, 'Extension').fill(extension);
    await button(page, 'Send invitation').click();
  }

  await invite(LONG_NAME, '102');
  await expect(text(page, 'Tom Ferreira has extension 102')).toBeVisible();
  await inspect(page, 'admin-invite');
  await field(page, 'Extension').fill('103');
  await save(page, 'Send invitation');
  await expect(rowTitled(page, LONG_NAME)).toContainText('Ext. 103 · Invitation pending');
  await inspect(page, 'admin-people');

  await rowTitled(page, LONG_NAME).click();
  await button(page, 'Send it again').click();
  await expect.poll(() => mailsTo(email).length).toBe(2);
  await inspect(page, 'admin-person');
  await confirm(page, 'Withdraw invitation');

  await invite('Noor Siddiqui', '103');
  await button(page, 'Hand it over').click();
  await expect(rowTitled(page, 'Noor Siddiqui')).toContainText('Ext. 103');
  await expect(rowTitled(page, LONG_NAME)).toBeHidden();

  await rowTitled(page, 'Amara Whitlock').click();
  await page.getByRole('radio', { name: 'Employee' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'A company needs an admin')).toBeVisible();
});

test('an extension in use is kept, and each reference opens its editor', async ({ openApp }) => {
  const { admin, tom, act } = await addOffice();
  await act('saveQueue', queueOf([admin, tom], { overflowBoxId: admin.extension.voicemailBoxId }));
  await addForwardingRule(admin, { targetId: tom.extensionId });
  const page = await openApp(admin, '/admin/extensions');
  const references = sheet(page, 'This is still in use');

  await rowTitled(page, 'Tom Ferreira').click();
  await confirm(page, 'Delete extension');
  await expect(references).toContainText('Amara Whitlock: Cover');
  await inspect(page, 'admin-references');
  await references.getByText('Sales').click();
  await button(page, 'Remove Tom Ferreira').click();
  await button(page, 'Save').click();

  await confirm(page, 'Delete extension');
  await expect(references).toContainText('Amara Whitlock: Cover');
  await expect(references).not.toContainText('Sales');
  await references.getByText('Amara Whitlock: Cover').click();
  await confirm(page, 'Delete rule');

  await confirm(page, 'Delete extension');
  await expect(heading(page, 'Extensions')).toBeVisible();
  await expect(rowTitled(page, 'Tom Ferreira')).toBeHidden();
});

test('an import names its bad rows, and a second one adds nobody', async ({ openApp }) => {
  const { admin, tom } = await addOffice();
  const email = someEmail();
  const list = [
    'Name,Email,Extension',
    `${LONG_NAME},${email},`,
    'Jo Baird,jo at alder,204',
    `Al Finch,${someEmail()},999`,
    `Tom Ferreira,${tom.email},102`,
  ].join('\n');
  const page = await openApp(admin, '/admin/people');

  await button(page, 'Import a spreadsheet').click();
  await chooseFile(page, 'Choose a file', 'Staff.csv', Buffer.from(list, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await inspect(page, 'admin-import-intro');

  await chooseFile(page, 'Choose a file', 'Staff.csv', Buffer.from(list));
  await expect(text(page, 'Row 3: Jo Baird')).toBeVisible();
  await expect(text(page, '999 calls the emergency services')).toBeVisible();
  await inspect(page, 'admin-import-preview');
  expect(mailsTo(email)).toEqual([]);

  await button(page, 'Add and invite 1 person').click();
  await expect(text(page, '1 person added')).toBeVisible();
  await inspect(page, 'admin-import-done');
  await button(page, 'Done').click();
  await expect(rowTitled(page, LONG_NAME)).toContainText('Ext. 103');

  await button(page, 'Import a spreadsheet').click();
  await chooseFile(page, 'Choose a file', 'Staff.csv', Buffer.from(list));
  await expect(tab(page, 'Already here (2)')).toBeVisible();
  await expect(text(page, 'nobody new to add')).toBeVisible();
  await back(page);
  await expect(heading(page, 'People')).toBeVisible();
});

test('the admin corrects a list’s columns, and a lost reply does not spoil the count', async ({
  openApp,
}) => {
  const { admin } = await addOffice();
  const list = `Nom;Poste;Service;Courriel\nÉmile Roux;204;Ventes;${someEmail()}`;
  const page = await openApp(admin, '/admin/import');

  await chooseFile(page, 'Choose a file', 'Équipe.csv', Buffer.from(list));
  await expect(text(page, 'Under Columns')).toBeVisible();
  await tab(page, 'Columns').click();
  await expect(text(page, 'Nom, Poste, Service')).toBeVisible();
  await button(page, /Full name/).click();
  await page.getByRole('radio', { name: /Nom/ }).click();
  await expect(text(page, '2 columns won’t be used')).toBeVisible();
  await button(page, /Extension/).click();
  await page
    .getByRole('dialog', { name: 'Extension' })
    .getByRole('radio', { name: /Poste/ })
    .click();
  await expect(text(page, '1 column won’t be used')).toBeVisible();
  await inspect(page, 'admin-import-columns');

  let isLost = false;
  await page.route(/\/performHeavy$/, async (route) => {
    if (isLost || !route.request().postData()?.includes('importPeople')) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Add and invite 1 person').click();
  await button(page, 'Carry on').click();
  await expect(text(page, '1 person added')).toBeVisible();
  await page.goto('/admin/people');
  await expect(rowTitled(page, 'Émile Roux')).toContainText('Ext. 204');
});

test('an import of 5,000 shows its progress, and carries on after losing the connection', async ({
  openApp,
}) => {
  const { admin } = await addOffice();
  const people = Array.from({ length: 5000 }, (_, index) => `Person ${index},${someEmail()}`);
  const page = await openApp(admin, '/admin/import');

  let batches = 0;
  await page.route(/\/performHeavy$/, (route) => {
    const isBatch = route.request().postData()?.includes('importPeople');
    const isDropped = isBatch && ++batches % 2 === 0;
    return isDropped ? route.abort() : route.fallback();
  });

  await chooseFile(
    page,
    'Choose a file',
    'All.csv',
    Buffer.from(['Name,Email', ...people].join('\n')),
  );
  await button(page, 'Add and invite 5,000 people').click({ timeout: 60_000 });
  await expect(button(page, 'Carry on')).toBeVisible({ timeout: 60_000 });
  await expect(text(page, '50 of 5,000 done')).toBeVisible();
  await inspect(page, 'admin-import-progress');
  await button(page, 'Carry on').click();
  await expect(text(page, '100 of 5,000 done')).toBeVisible({ timeout: 60_000 });
});
