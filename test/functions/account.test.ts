// ─── Functions test: password reset and first sign-in ────────────────────────

import { USERS } from '../../domain/model/user';
import { performAs } from '../support/api';
import { addCompany, addPerson } from '../support/company';
import { latestMailTo, linkIn, mailsTo } from '../support/mail';
import { findRow } from '../support/server';

test('a reset is mailed for an address typed in capitals with stray spaces', async () => {
  const { email } = await addPerson(await addCompany());
  await performAs(null, 'requestPasswordReset', { email: ` ${email.toUpperCase()} ` });
  expect(linkIn(await latestMailTo(email))).toMatch(/\/password\?code=[\w-]{20,}/);
});

test('an unknown address gets the same reply and no mail, five times an hour', async () => {
  const email = `nobody-${Date.now()}@alder.example`;
  const request = () => performAs(null, 'requestPasswordReset', { email });
  for (let count = 0; count < 5; count++) await expect(request()).resolves.toBeNull();
  await expect(request()).rejects.toMatchObject({ code: 'resource-exhausted' });
  expect(mailsTo(email)).toEqual([]);
});

test('accepting an invitation clears its pending mark', async () => {
  const person = await addPerson(await addCompany(), { invitedAt: Date.now() });
  await performAs(person, 'acceptInvitation', {});
  expect(await findRow(USERS, person.id)).toMatchObject({ invitedAt: null });
});
