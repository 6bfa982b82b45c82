// ─── Functions test: invitations and password resets ─────────────────────────

import '../support/environment';

import { millisecondsInHour } from 'date-fns/constants';

import { PASSWORD_CODES } from '#domain/model/passwordCode';
import { USERS } from '#domain/model/user';
import { sendPasswordReset } from '#functions/src/account/passwordReset';
import { addOffice, someEmail, userWithEmail } from '../support/admin';
import { idTokenOf, performAs } from '../support/api';
import { addCompany, addPerson } from '../support/company';
import { mailsTo, passwordCodeSentTo } from '../support/mail';
import { duringOutage } from '../support/outage';
import { auth, findRow, refTo } from '../support/server';

const password = 'a brand new password';
const STALE = 'expired or was already used';

const choose = (code: string) => performAs(null, 'choosePassword', { code, password });

async function requestReset(email: string) {
  await performAs(null, 'requestPasswordReset', { email: ` ${email.toUpperCase()} ` });
  return passwordCodeSentTo(email);
}

async function invite() {
  const { act } = await addOffice();
  const noor = {
    email: someEmail(),
    displayName: 'Noor',
    role: 'employee',
    extensionNumber: null,
  } as const;
  await act('invitePerson', noor);
  const { id: userId } = await userWithEmail(noor.email);
  return { act, noor, userId, code: await passwordCodeSentTo(noor.email) };
}

test('an invitation lasts a week and a reset an hour, and neither code is stored', async () => {
  const { noor, userId, code } = await invite();
  const resetCode = await requestReset(noor.email);
  const stored = await Promise.all(
    ['invitation', 'reset'].map((purpose) => findRow(PASSWORD_CODES, `${userId}-${purpose}`)),
  );
  const hoursLeft = stored.map((row) =>
    Math.round((row!.expiresAt - Date.now()) / millisecondsInHour),
  );
  expect(hoursLeft).toEqual([168, 1]);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${code}|${resetCode}`));

  await refTo(PASSWORD_CODES, `${userId}-reset`).update({ expiresAt: Date.now() });
  await expect(choose(resetCode)).rejects.toThrow(STALE);
  await choose(code);
  await expect(idTokenOf({ ...noor, password })).resolves.toBeTruthy();
});

test('a code works once, even for two at a time, and a short password does not use it up', async () => {
  const { code } = await invite();
  const short = performAs(null, 'choosePassword', { code, password: 'short' });
  await expect(short).rejects.toThrow('at least 10');

  const results = await Promise.allSettled([choose(code), choose(code)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('sending again, correcting the address and withdrawing each void the last code', async () => {
  const { act, noor, userId, code } = await invite();
  await act('resendInvitation', { userId });
  await expect(choose(code)).rejects.toThrow(STALE);

  const email = someEmail();
  await act('savePerson', { ...noor, userId, email });
  await expect(choose(await passwordCodeSentTo(noor.email))).rejects.toThrow(STALE);

  const corrected = await passwordCodeSentTo(email);
  expect(await performAs(null, 'checkPasswordCode', { code: corrected })).toEqual({ email });
  await act('removePerson', { userId });
  await expect(choose(corrected)).rejects.toThrow(STALE);
});

test.each(['is missing', 'has been taken by a stranger', 'has been moved to another address'])(
  'a reset brings back someone whose sign-in account %s',
  async (state) => {
    const { id, email } = await addPerson(await addCompany());
    if (state.includes('moved')) await auth.updateUser(id, { email: someEmail() });
    else await auth.deleteUser(id);
    if (state.includes('stranger')) await auth.createUser({ email });

    await choose(await requestReset(email));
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

test('resets that could not be mailed do not use up the five', async () => {
  const { email } = await addPerson(await addCompany());
  await duringOutage('SMTP_URL', async () => {
    for (let count = 0; count < 5; count++)
      await expect(sendPasswordReset(email)).rejects.toThrow();
  });
  expect(await requestReset(email)).toHaveLength(64);
});

test('accepting an invitation clears its pending mark', async () => {
  const person = await addPerson(await addCompany(), { invitedAt: Date.now() });
  await performAs(person, 'acceptInvitation', {});
  expect(await findRow(USERS, person.id)).toMatchObject({ invitedAt: null });
});
