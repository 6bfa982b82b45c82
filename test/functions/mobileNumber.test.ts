// ─── Function tests: verifying a mobile number ───────────────────────────────

import { MOBILE_CHECKS } from '#domain/model/mobileCodes';
import { USERS } from '#domain/model/user';
import { performAs } from '../support/api';
import { addCompany, addEmployee, someMobile, type Employee } from '../support/company';
import { findRow, refTo } from '../support/server';
import { latestTextTo, textsTo } from '../support/sms';

let robin: Employee;
beforeEach(async () => {
  robin = await addEmployee(await addCompany(), '101');
});

const send = (mobileNumber: string) => performAs(robin, 'sendMobileCode', { mobileNumber });
const confirm = (code: string) => performAs(robin, 'confirmMobileCode', { code });
const savedMobile = async () => (await findRow(USERS, robin.id))!.mobileNumber;

async function requestCode() {
  const mobileNumber = someMobile();
  await send(mobileNumber);
  return { mobileNumber, code: (await latestTextTo(mobileNumber)).match(/\d{6}/)![0] };
}

test('the texted code verifies the number once, for the person who asked', async () => {
  const { mobileNumber, code } = await requestCode();
  expect(await savedMobile()).toBeNull();
  expect(Object.values((await findRow(MOBILE_CHECKS, robin.id))!)).not.toContain(code);

  const sam = await addEmployee(await addCompany(), '102');
  await expect(performAs(sam, 'confirmMobileCode', { code })).rejects.toThrow('expired');
  await confirm(code);
  expect(await savedMobile()).toBe(mobileNumber);

  await performAs(robin, 'removeMobileNumber', {});
  await expect(confirm(code)).rejects.toThrow('expired');
  expect(await savedMobile()).toBeNull();
});

test('a code expires', async () => {
  const { code } = await requestCode();
  await refTo(MOBILE_CHECKS, robin.id).update({ expiresAt: Date.now() - 1 });
  await expect(confirm(code)).rejects.toThrow('expired');
});

test('five wrong tries use a code up', async () => {
  const { code } = await requestCode();
  const wrong = code === '000000' ? '000001' : '000000';
  for (let tries = 0; tries < 5; tries++) {
    await expect(confirm(wrong)).rejects.toMatchObject({ details: { field: 'code' } });
  }
  await expect(confirm(code)).rejects.toThrow('Too many wrong tries');
  expect(await savedMobile()).toBeNull();
});

test('texts are limited, and none goes to a barred number', async () => {
  await expect(send('+12025550143')).rejects.toMatchObject({
    code: 'permission-denied',
    details: { field: 'mobileNumber' },
  });
  expect(textsTo('+12025550143')).toEqual([]);

  await send('+441914960000');
  await expect(send('+441914960000')).rejects.toThrow('Wait 30 seconds');
  for (const last of [1, 2, 3, 4]) await send(`+44191496000${last}`);
  await expect(send('+441914960005')).rejects.toThrow('Too many codes');
  expect(textsTo('+441914960005')).toEqual([]);
});
