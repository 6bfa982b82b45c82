// ─── Function tests: one-time codes on the access number ─────────────────────

import { ACCESS_CODES } from '#domain/model/mobileCodes';
import { USERS } from '#domain/model/user';
import { performAs } from '../support/api';
import { addCompany, addDirectNumber, addEmployee, addNumber } from '../support/company';
import { findRow, refTo } from '../support/server';
import { startLeg } from '../support/switchEvents';

const MOBILE = '+447700900501';
const OTHER_MOBILE = '+447700900502';
const SUPPLIER = '+442079460555';

const CONNECTED = { do: 'ring', number: SUPPLIER };
const TURNED_AWAY = { do: 'play', sounds: ['vm-incorrect', 'vm-goodbye'] };

async function addAccess() {
  const company = await addCompany();
  const robin = await addEmployee(company, '101', { mobileNumber: MOBILE });
  await addEmployee(company, '102', { mobileNumber: OTHER_MOBILE });
  const direct = await addDirectNumber(robin);
  const { e164: to } = await addNumber({ companyId: company.id, route: 'carrierAccess' });

  const fetchCodes = async (deviceId = 'phone') =>
    (await performAs(robin, 'fetchCarrierAccess', { deviceId }))!.codes;

  async function keyIn(code: string, from = MOBILE, destination = SUPPLIER) {
    const leg = await startLeg({ account: 'trunk', to, from });
    const digits = code + destination.slice(1);
    const step = await leg.send({ type: 'finished', seq: 2, outcome: 'done', digits });
    await leg.end();
    return step;
  }
  return { robin, direct, fetchCodes, keyIn, codes: await fetchCodes() };
}

test('a code works once, from its user’s mobile, under the company’s policy', async () => {
  const { robin, direct, keyIn, codes } = await addAccess();
  expect(JSON.stringify(await findRow(ACCESS_CODES, robin.id))).not.toContain(`"${codes[0]}"`);

  expect(await keyIn(codes[0], OTHER_MOBILE)).toMatchObject(TURNED_AWAY);
  expect(await keyIn(codes[0], '')).toMatchObject(TURNED_AWAY);
  expect(await keyIn('')).toMatchObject(TURNED_AWAY);
  expect(await keyIn(codes[0])).toMatchObject({ ...CONNECTED, callerNumber: direct.e164 });
  expect(await keyIn(codes[0])).toMatchObject(TURNED_AWAY);
  expect(await keyIn(codes[1], MOBILE, '+449098790000')).toMatchObject({ do: 'hangUp' });
});

test('codes lapse when they are replaced, when they expire, and with their mobile', async () => {
  const { robin, fetchCodes, keyIn, codes } = await addAccess();
  const tablets = await fetchCodes('tablet');
  await fetchCodes();
  expect(await keyIn(codes[0])).toMatchObject(TURNED_AWAY);
  expect(await keyIn(tablets[0])).toMatchObject(CONNECTED);

  const stored = await findRow(ACCESS_CODES, robin.id);
  const expired = stored!.codes.map((code) => ({ ...code, expiresAt: Date.now() - 1 }));
  await refTo(ACCESS_CODES, robin.id).set({ codes: expired });
  expect(await keyIn(tablets[1])).toMatchObject(TURNED_AWAY);

  const [fresh] = await fetchCodes();
  await refTo(USERS, robin.id).update({ mobileNumber: OTHER_MOBILE });
  expect(await keyIn(fresh)).toMatchObject(TURNED_AWAY);
  expect(await keyIn(fresh, OTHER_MOBILE)).toMatchObject(TURNED_AWAY);
});

test('five guesses lock the mobile out', async () => {
  const { keyIn, codes } = await addAccess();
  for (let guess = 0; guess < 5; guess++) await keyIn(`0000000${guess}`);
  expect(await keyIn(codes[0])).toMatchObject(TURNED_AWAY);
});

test('a company with no access number gives out no codes', async () => {
  const robin = await addEmployee(await addCompany(), '101', { mobileNumber: MOBILE });
  expect(await performAs(robin, 'fetchCarrierAccess', { deviceId: 'phone' })).toBeNull();
});
