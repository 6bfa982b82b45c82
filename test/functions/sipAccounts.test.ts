// ─── Functions test: the SIP accounts of apps and desk phones ────────────────

import '../support/environment';

import { extensionsOf } from '#domain/model/extension';
import { MAX_APP_DEVICES } from '#domain/model/sipAccount';
import { accountsOfUser } from '#domain/queries/calls';
import { disconnectUser } from '#functions/src/calls/disconnectUser';
import { performAs } from '../support/api';
import { linkDesk } from '../support/callHandling';
import { activeCallsOf } from '../support/callRecords';
import { addCompany, addDirectNumber, addEmployee, addPerson } from '../support/company';
import { findRow, findRows } from '../support/server';
import { appAccountOf, dialFrom } from '../support/switchEvents';
import type { SipLogin } from '../support/telephony/digest';
import { openDeskPhone } from '../support/telephony/phone';

async function canRegister(login: SipLogin) {
  const phone = await openDeskPhone(login);
  const status = await phone.register();
  await phone.close();
  return status === 200;
}

test('a device keeps its own account until it signs out', async () => {
  const robin = await addEmployee(await addCompany(), '101');
  const { account, password, iceServers } = await performAs(robin, 'openLine', { deviceId: 'one' });
  expect(iceServers).toEqual([]);
  expect(await appAccountOf(robin, 'one')).toBe(account);
  expect(await appAccountOf(robin, 'two')).not.toBe(account);
  expect(await canRegister({ username: account, password })).toBe(true);

  await performAs(robin, 'closeLine', { deviceId: 'one' });
  expect(await canRegister({ username: account, password })).toBe(false);
  expect((await dialFrom(account, '101')).step).toEqual({ do: 'hangUp', cause: 21 });
});

test('one device too many displaces the one that was used longest ago', async () => {
  const robin = await addEmployee(await addCompany(), '101');
  for (const deviceId of ['one', 'two', 'three', 'one', 'four'])
    await appAccountOf(robin, deviceId);

  const accounts = await findRows(accountsOfUser(robin.id), 2 * MAX_APP_DEVICES);
  expect(accounts.map(({ deviceId }) => deviceId).sort()).toEqual(['four', 'one', 'three']);
});

test('someone with no extension gets no account', async () => {
  const person = await addPerson(await addCompany());
  const message = 'Ask your admin to assign an extension';
  await expect(performAs(person, 'openLine', { deviceId: 'one' })).rejects.toThrow(message);
  await expect(performAs(person, 'linkDeskPhone', {})).rejects.toThrow(message);
});

test('a desk phone is linked, seen online, replaced and unlinked', async () => {
  const robin = await addEmployee(await addCompany(), '101');
  const status = async () => (await performAs(robin, 'deskPhoneStatus', {})).status;
  const extension = () => findRow(extensionsOf(robin.companyId), robin.extensionId);

  const first = await linkDesk(robin);
  expect(await status()).toBe('offline');
  const phone = await openDeskPhone(first);
  await phone.register();
  const whileRegistered = await status();
  await phone.close();
  expect(whileRegistered).toBe('online');

  const second = await linkDesk(robin);
  expect(await canRegister(first)).toBe(false);
  expect(await extension()).toMatchObject({ deskDeviceId: second.username });

  await performAs(robin, 'unlinkDeskPhone', {});
  expect(await canRegister(second)).toBe(false);
  expect(await status()).toBe('unlinked');
  expect(await extension()).toMatchObject({ deskDeviceId: null });
});

test('cutting someone off again spares the calls of their extension’s next holder', async () => {
  const company = await addCompany();
  const sam = await addEmployee(company, '101');
  await addDirectNumber(sam);
  const leaver = { ...(await addPerson(company)), extensionId: sam.extensionId };
  await dialFrom(await appAccountOf(sam), '+447700900123');

  await disconnectUser(leaver);
  expect(await activeCallsOf(sam)).toMatchObject([{ state: 'ringing' }]);
  await disconnectUser(sam);
  expect(await activeCallsOf(sam)).toMatchObject([{ state: 'ended' }]);
});
