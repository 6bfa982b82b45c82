// ─── Functions test: "Try a call" ────────────────────────────────────────────

import { USERS } from '#domain/model/user';
import { performAs } from '../support/api';
import { addQueue, addReceptionist, addRule } from '../support/callHandling';
import { OFFICE_HOURS } from '../support/callHandlingRows';
import { activeCallsOf, callLogOf, stepsOf } from '../support/callRecords';
import {
  addCompany,
  addDirectNumber,
  addEmployee,
  addPerson,
  type Person,
} from '../support/company';
import { addPushDevice } from '../support/push';
import { refTo } from '../support/server';
import { appAccountOf } from '../support/switchEvents';

const CUSTOMER = '+447700900123';
const SUMMER_MONDAY = '2026-07-06';

async function pathOf(person: Person, to: string, time = '10:00', keys: string[] = []) {
  const trial = { to, from: CUSTOMER, date: SUMMER_MONDAY, time, keys };
  return stepsOf(await performAs(person, 'tryCall', trial)).join(' → ');
}

test('it follows a menu through the longest queue, ringing nobody and storing nothing', async () => {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  const device = await addPushDevice(robin);
  await appAccountOf(robin);
  const sales = await addQueue(company, {
    memberExtensionIds: [robin.extensionId],
    overflowBoxId: robin.extension.voicemailBoxId,
    maxWaitSec: 3600,
  });
  const menu = [{ digit: '2', kind: 'queue' as const, target: sales.id }];
  const { e164 } = await addReceptionist(company, { menu });

  expect(await pathOf(robin, e164, '10:00', ['2'])).toBe(
    'Main number → menu 2 → Sales queue, waited 3600 s → voicemail for Robin Hale',
  );
  expect([await callLogOf(robin), await activeCallsOf(robin), device.received()]).toEqual([
    [],
    [],
    [],
  ]);
});

test('it goes by the company’s clock', async () => {
  const robin = await addEmployee(await addCompany({ timeZone: 'America/New_York' }), '101');
  await appAccountOf(robin);
  await addRule(robin, { name: 'Office', action: 'ring_app', schedule: OFFICE_HOURS });
  await addRule(robin, { name: 'Otherwise', action: 'voicemail', priority: 9 });

  expect(await pathOf(robin, '101', '16:59')).toBe(
    'Robin Hale (101) → rule “Office” → rang the app → no answer → voicemail for Robin Hale',
  );
  expect(await pathOf(robin, '101', '17:00')).toBe(
    'Robin Hale (101) → rule “Otherwise” → voicemail for Robin Hale',
  );
});

test('a colleague’s rules and blocked numbers show to an admin only', async () => {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  await addRule(robin, { name: 'At the clinic', action: 'voicemail' });
  await refTo(USERS, robin.id).update({ 'preferences.blockedNumbers': [CUSTOMER] });

  const admin = await addPerson(company, { role: 'admin' });
  expect(await pathOf(admin, '101')).toBe('Robin Hale (101) → blocked number');
  expect(await pathOf(await addEmployee(company, '102'), '101')).toBe(
    'Robin Hale (101) → voicemail for Robin Hale',
  );
});

test('another company’s number or extension cannot be tried', async () => {
  const { e164 } = await addDirectNumber(await addEmployee(await addCompany(), '101'));
  const stranger = await addPerson(await addCompany(), { role: 'admin' });
  await expect(pathOf(stranger, e164)).rejects.toMatchObject({ code: 'not-found' });
  await expect(pathOf(stranger, '101')).rejects.toMatchObject({ code: 'not-found' });
});
