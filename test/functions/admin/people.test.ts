// ─── Functions test: inviting, changing and removing people ──────────────────

import '../../support/environment';

import { randomUUID } from 'node:crypto';

import { extensionsOf } from '#domain/model/extension';
import { USERS } from '#domain/model/user';
import { voicemailBoxesOf, voicemailsOf } from '#domain/model/voicemail';
import { rulesOfExtension } from '#domain/queries/calls';
import { findAccounts } from '#functions/src/calls/sipAccounts';
import { devicesOf } from '#functions/src/push/registrations';
import { setPin } from '#functions/src/voicemail/pins';
import { addForwardingRule, addOffice, someEmail, userWithEmail } from '../../support/admin';
import { idTokenOf, performAs } from '../../support/api';
import { addTeam, inboxEntry } from '../../support/chat';
import { addPerson, someMobile, type Person } from '../../support/company';
import { eventually } from '../../support/eventually';
import { latestMailTo, linkIn, mailsTo } from '../../support/mail';
import { checkPin } from '../../support/pins';
import { addPushDevice } from '../../support/push';
import { auth, findRow, findRows, refTo } from '../../support/server';
import { boxOf, leaveMessage } from '../../support/voicemail';

const invitee = (extensionNumber: string | null, email = someEmail()) =>
  ({ displayName: 'Noor Siddiqui', role: 'employee', email, extensionNumber }) as const;

const withRole = ({ id, displayName }: Person, role: 'admin' | 'employee') => ({
  userId: id,
  displayName,
  role,
  extensionNumber: null,
});

test('an invitation is pending, can be sent again, and ends when withdrawn', async () => {
  const { act, changeLog } = await addOffice();
  const noor = invitee('103');
  await expect(act('invitePerson', noor)).resolves.toEqual({ mailed: true });
  expect(linkIn(await latestMailTo(noor.email))).toContain('/password?code=');
  const { id: userId, invitedAt } = await userWithEmail(noor.email);
  expect(invitedAt).toBeGreaterThan(0);

  await act('resendInvitation', { userId });
  await eventually(() => mailsTo(noor.email).length === 2);
  await act('removePerson', { userId });

  await expect(auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await changeLog()).toEqual([
    'Invited Noor Siddiqui as an employee, on extension 103',
    'Sent Noor Siddiqui a new invitation',
    `Withdrew the invitation to Noor Siddiqui (${noor.email})`,
  ]);
});

test('a mistyped address is corrected in place, until somebody has signed in with it', async () => {
  const { act, tom } = await addOffice();
  const mistyped = invitee('103');
  await act('invitePerson', mistyped);
  const { id: userId, extensionId } = await userWithEmail(mistyped.email);
  await auth.updateUser(userId, { password: 'chosen by a stranger' });
  const correctTo = (email: string) => act('savePerson', { ...mistyped, userId, email });

  await expect(correctTo(tom.email)).rejects.toThrow('Tom Ferreira already has that address');
  const email = someEmail();
  expect(await correctTo(email)).toEqual({ mailed: true });
  expect(await userWithEmail(email)).toMatchObject({ id: userId, extensionId });
  expect(linkIn(await latestMailTo(email))).toContain('/password?code=');
  for (const address of [mistyped.email, email]) {
    await expect(idTokenOf({ email: address, password: 'chosen by a stranger' })).rejects.toThrow();
  }

  const moving = act('savePerson', { ...withRole(tom, 'employee'), email: someEmail() });
  await expect(moving).rejects.toThrow('already signed in');
});

test('an invitation neither takes another company’s user nor adopts an uninvited account', async () => {
  const [{ act }, other] = await Promise.all([addOffice(), addOffice()]);
  await expect(act('invitePerson', invitee(null, other.tom.email))).rejects.toThrow(
    'another company',
  );

  const uninvited = { email: someEmail(), password: 'chosen beforehand' };
  await auth.createUser(uninvited);
  await act('invitePerson', invitee(null, uninvited.email));
  await expect(idTokenOf(uninvited)).rejects.toThrow('INVALID');
});

test('of two admins who race for one extension number, one gets it', async () => {
  const { company, admin } = await addOffice();
  const rival = await addPerson(company, { role: 'admin' });
  const results = await Promise.allSettled(
    [admin, rival].map((racer) => performAs(racer, 'invitePerson', invitee('200'))),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already-exists', details: { field: 'extensionNumber' } } },
  ]);
});

test('renumbering frees the old number, and an emergency number is refused', async () => {
  const { act, tom } = await addOffice();
  const renumber = (extensionNumber: string) =>
    act('savePerson', { ...withRole(tom, 'employee'), extensionNumber });

  await expect(renumber('999')).rejects.toThrow('emergency');
  await expect(renumber('101')).rejects.toThrow('Amara Whitlock has extension 101');
  await renumber('250');
  expect(await act('suggestExtensionNumber', {})).toBe('102');
});

test('the last admin stays, also when two demote each other at once', async () => {
  const { company, act, admin, tom } = await addOffice();
  await addPerson(company, { role: 'admin', invitedAt: Date.now() });
  await expect(act('savePerson', withRole(admin, 'employee'))).rejects.toThrow('needs an admin');
  await expect(act('removePerson', { userId: admin.id })).rejects.toThrow('needs an admin');

  await act('savePerson', withRole(tom, 'admin'));
  await Promise.allSettled([
    performAs(admin, 'savePerson', withRole(tom, 'employee')),
    performAs(tom, 'savePerson', withRole(admin, 'employee')),
  ]);
  const both = await Promise.all([admin, tom].map(({ id }) => findRow(USERS, id)));
  expect(both.map((user) => user!.role).sort()).toEqual(['admin', 'employee']);
});

test('removal ends sign-in, phones, pushes, teams, forwarding and PIN, and keeps voicemail', async () => {
  const { company, act, admin, tom } = await addOffice();
  const { voicemailBoxId: boxId } = tom.extension;
  await addForwardingRule(tom, { targetE164: someMobile() });
  await performAs(tom, 'openLine', { deviceId: randomUUID() });
  await performAs(tom, 'linkDeskPhone', {});
  await addPushDevice(tom);
  const team = await addTeam('Sales', [admin, tom]);
  await setPin(company.id, boxId, '482913');
  const voicemail = await leaveMessage(boxOf(tom));

  await act('removePerson', { userId: tom.id });

  await expect(idTokenOf({ ...tom })).rejects.toThrow('NOT_FOUND');
  expect(await findAccounts(tom.id)).toEqual([]);
  expect(await inboxEntry(tom, team)).toBeUndefined();
  expect(await devicesOf(tom.id)).toEqual([]);
  expect(await findRows(rulesOfExtension(company.id, tom.extensionId), 1)).toEqual([]);
  expect(await checkPin(company.id, boxId, '482913')).toBe('unset');
  expect(await findRow(voicemailsOf(company.id), voicemail.id)).toMatchObject({ deleted: false });
});

test('a leaver’s extension is heard by chosen colleagues until it is knowingly handed over', async () => {
  const { company, act, admin, tom } = await addOffice();
  const members = async () =>
    (await findRow(voicemailBoxesOf(company.id), tom.extension.voicemailBoxId))!.memberExtensionIds;
  await act('removePerson', { userId: tom.id });
  await act('saveExtension', {
    ...tom.extension,
    userId: null,
    name: 'Spare (was Tom Ferreira)',
    listenerExtensionIds: [admin.extensionId],
  });
  expect(await members()).toEqual([tom.extensionId, admin.extensionId]);

  const swapping = act('savePerson', { ...withRole(admin, 'admin'), extensionNumber: '102' });
  await expect(swapping).rejects.toMatchObject({
    message: expect.stringContaining('102 is a spare extension'),
    details: { spareName: null },
  });

  const noor = invitee('102');
  await expect(act('invitePerson', noor)).rejects.toMatchObject({
    details: { spareName: 'Spare (was Tom Ferreira)' },
  });
  await act('invitePerson', { ...noor, takeOverSpare: true });
  expect(await userWithEmail(noor.email)).toMatchObject({ extensionId: tom.extensionId });
  expect(await members()).toEqual([tom.extensionId]);
});

test('a name that its owner changes reaches the directory, their box and the searches', async () => {
  const { company, tom } = await addOffice();
  await refTo(USERS, tom.id).update({ displayName: 'Tomás Quill' });

  const extension = await eventually(async () => {
    const found = await findRow(extensionsOf(company.id), tom.extensionId);
    return found?.name === 'Tomás Quill' && found;
  });
  expect(extension.searchKeys).toContain('quill');
  expect(extension.keypadKeys).toContain('78455');
  expect((await findRow(USERS, tom.id))!.searchKeys).toContain('quill');
  expect(await findRow(voicemailBoxesOf(company.id), extension.voicemailBoxId)).toMatchObject({
    name: 'Tomás Quill',
  });
});
