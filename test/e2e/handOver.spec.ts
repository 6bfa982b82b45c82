// ─── Browser test: a leaver's calls and messages are handed over ─────────────

import '../support/environment';

import { invitePerson } from '#functions/src/admin/invitations';
import { addOffice, someEmail } from '../support/admin';
import { back, choose, heading, rowTitled, save } from '../support/adminApp';
import { button, expect, field, inspect, tab, test, text } from '../support/app';
import { addOfficeRelyingOnTom } from '../support/leaver';
import { mailsTo } from '../support/mail';
import { duringOutage } from '../support/outage';
import { shown } from '../support/phoneApp';

test('removal lists what depends on the person, and a colleague takes it over', async ({
  openApp,
}) => {
  const { admin, directLine, faxLine } = await addOfficeRelyingOnTom();
  const page = await openApp(admin, '/admin');

  await rowTitled(page, 'People').click();
  await rowTitled(page, 'Tom Ferreira').click();
  await button(page, 'Remove from company').click();
  await expect(rowTitled(page, 'Main menu')).toContainText('menu key 1');
  await expect(rowTitled(page, shown(faxLine.e164))).toContainText('its faxes');
  await button(page, 'Remove').click();
  await expect(text(page, 'Choose who takes over')).toBeVisible();
  await choose(page, 'Who takes over', 'Amara Whitlock');
  await inspect(page, 'admin-removal');
  await save(page, 'Remove');

  await expect(heading(page, 'People')).toBeVisible();
  await back(page);
  await rowTitled(page, 'Phone numbers').click();
  await expect(rowTitled(page, shown(directLine.e164))).toContainText('rings Amara Whitlock');
  await expect(rowTitled(page, shown(faxLine.e164))).toContainText('faxes for Amara Whitlock');
});

test('with nobody taking over, Admin warns until it is put right', async ({ openApp }) => {
  const { admin, tom, act, directLine } = await addOfficeRelyingOnTom();
  const page = await openApp(admin, '/admin');
  await expect(heading(page, 'Admin')).toBeVisible();
  await act('removePerson', { userId: tom.id });

  const line = rowTitled(page, shown(directLine.e164));
  await expect(line).toContainText('nobody answers its calls');
  await expect(text(page, 'Voicemail box: nobody hears its messages')).toBeVisible();
  await inspect(page, 'admin-dead-ends');
  await rowTitled(page, 'Phone numbers').click();
  await expect(line).toContainText('takes messages for Spare (was Tom Ferreira)');
  await line.click();
  await choose(page, 'Who it rings', 'Amara Whitlock');
  await save(page);
  await back(page);
  await expect(text(page, 'reach nobody')).toBeVisible();
  await expect(line).toBeHidden();

  await back(page);
  await tab(page, 'Contacts').click();
  await expect(text(page, 'Amara Whitlock')).toBeVisible();
  await expect(text(page, 'Tom Ferreira')).toBeHidden();
});

test('a refused invitation says so, and correcting it leaves no twin', async ({ openApp }) => {
  const { admin } = await addOffice();
  const emile = { displayName: 'Émile Roux', role: 'employee', extensionNumber: null } as const;
  await duringOutage('SMTP_URL', () =>
    invitePerson({ ...emile, email: someEmail(), takeOverSpare: false }, admin),
  );
  const page = await openApp(admin, '/admin/people');

  const email = someEmail();
  await rowTitled(page, 'Émile Roux').click();
  await expect(text(page, 'The e-mail hasn’t gone yet')).toBeVisible();
  await expect(text(page, 'Last sent')).toBeHidden();
  await expect(button(page, 'Use extension 103')).toBeVisible();
  await field(page, 'Their work e-mail').fill(email);
  await inspect(page, 'admin-correction');
  await save(page);

  await expect(page.getByRole('button').filter({ hasText: '@alder.example' })).toContainText([
    'Amara Whitlock',
    new RegExp(`Émile Roux.*${email}.*No extension`),
    'Tom Ferreira',
  ]);
  await expect(page.getByRole('button').filter({ hasText: 'Émile Roux' })).toHaveCount(1);
  expect(mailsTo(email)).toHaveLength(1);
});
