// ─── Browser test: a save keeps what another admin did meanwhile ─────────────

import { USERS } from '#domain/model/user';
import { addOffice } from '../support/admin';
import { button, expect, field, test, text } from '../support/app';
import { findRow } from '../support/server';

test('a rename asks before replacing another’s, and leaves a demotion standing', async ({
  openApp,
}) => {
  const { admin, tom, act } = await addOffice();
  const asStored = { userId: tom.id, displayName: tom.displayName, extensionNumber: null };
  await act('savePerson', { ...asStored, role: 'admin' });
  const page = await openApp(admin, `/admin/people/${tom.id}`);

  await field(page, 'Full name').fill('Tomás Ferreira');
  await act('savePerson', { ...asStored, displayName: 'Thomas Ferreira', role: 'employee' });
  await expect(text(page, 'Thomas Ferreira')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('alert')).toContainText('changed: name (now “Thomas Ferreira”)');
  await expect(field(page, 'Full name')).toHaveValue('Tomás Ferreira');

  await button(page, 'Save').click();
  await button(page, 'Replace with mine').click();
  await expect(field(page, 'Full name')).toBeHidden();
  expect(await findRow(USERS, tom.id)).toMatchObject({
    displayName: 'Tomás Ferreira',
    role: 'employee',
  });
});
