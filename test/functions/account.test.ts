// ─── Functions test: password reset and first sign-in ────────────────────────

import { USERS } from '#domain/model/user';
import { performAs } from '../support/api';
import { addCompany, addPerson } from '../support/company';
import { latestMailTo, linkIn, mailsTo } from '../support/mail';
import { auth, findRow } from '../support/server';

test('a reset is mailed for an address typed in capitals with stray spaces', async () => {
  const { email } = await addPerson(await addCompany());
  await performAs(null, 'requestPasswordReset', { email: ` ${email.toUpperCase()} ` });
  expect(linkIn(await latestMailTo(email))).toMatch(/\/password\?code=[\w-]{20,}/);
});

test.each(['is missing', 'has been taken by a stranger'])(
  'a reset brings back someone whose sign-in account %s',
  async (state) => {
    const { id, email } = await addPerson(await addCompany());
    await auth.deleteUser(id);
    if (state !== 'is missing') await auth.createUser({ email });

    await performAs(null, 'requestPasswordReset', { email });
    expect(linkIn(await latestMailTo(email))).toContain('/password?code=');
    expect((await auth.getUserByEmail(email)).uid).toBe(id);
  },
);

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
