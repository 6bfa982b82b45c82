// ─── Call tests: call-back, the access number, and moving to the carrier ─────

import { randomUUID } from 'node:crypto';

import { CALL_BACK_UNANSWERED } from '#domain/model/call';
import { USERS } from '#domain/model/user';
import { performAs } from '../support/api';
import {
  acceptCallBack,
  callBack,
  command,
  CUSTOMER,
  expectCallOf,
  expectOffTheCall,
  hearsOnly,
  MUSIC,
  OTHER,
  ROBIN,
  SUPPLIER,
  test,
} from '../support/callControl';
import { callLogOf } from '../support/callRecords';
import { addNumber } from '../support/company';
import { refTo } from '../support/server';
import { expect } from '../support/telephony/fixtures';

test('a call-back rings the mobile once, and then takes commands like any call', async ({
  office,
  trunk,
}) => {
  const { robin, samsDesk, direct, mobileNumber } = office;
  const dialId = randomUUID();
  await Promise.all([callBack(robin, SUPPLIER, dialId), callBack(robin, SUPPLIER, dialId)]);
  const mobile = await acceptCallBack(await trunk.nextCall(mobileNumber), ROBIN);
  const supplier = await trunk.nextCall(SUPPLIER);
  await expectCallOf(robin).toMatchObject({ device: 'mobile', state: 'ringing', dialId });
  await Promise.all([supplier.answer(CUSTOMER).hears(ROBIN), mobile.hears(CUSTOMER)]);
  expect(trunk.incoming.map(({ callerNumber }) => callerNumber)).toEqual([direct, direct]);

  await command(robin, { kind: 'attendedTransfer', to: '102' });
  const sams = (await samsDesk.nextCall()).answer(OTHER);
  await Promise.all([hearsOnly(sams, ROBIN), hearsOnly(supplier, MUSIC)]);
  await command(robin, { kind: 'completeTransfer' });
  await Promise.all([hearsOnly(sams, CUSTOMER), mobile.ended()]);

  expect(JSON.stringify([sams.invite, supplier.invite])).not.toContain(mobileNumber.slice(3));
  expect(await callLogOf(robin)).toMatchObject([{ mode: 'carrier', callerIdUsed: direct }]);
});

test('a personal voicemail that picks up is never put through', async ({ office, trunk }) => {
  const { robin, mobileNumber } = office;
  await callBack(robin, SUPPLIER);
  await (await trunk.nextCall(mobileNumber)).answer(OTHER).ended();
  await expectCallOf(robin).toMatchObject({ state: 'ended', notice: CALL_BACK_UNANSWERED });
  expect(trunk.incoming).toHaveLength(1);

  await refTo(USERS, robin.id).update({ 'preferences.confirmCallBack': false });
  await callBack(robin, SUPPLIER);
  (await trunk.nextCall(mobileNumber)).answer(ROBIN);
  await (await trunk.nextCall(SUPPLIER)).answer().hears(ROBIN);
});

test('the access number connects a code from the verified mobile, which stays hidden', async ({
  office,
  trunk,
}) => {
  const { company, robin, sam, samsDesk, mobileNumber } = office;
  await addNumber({ companyId: company.id, route: 'carrierAccess' });
  const access = await performAs(robin, 'fetchCarrierAccess', { deviceId: 'phone' });

  const mobile = await trunk.call(access!.accessNumber, { from: mobileNumber, tone: ROBIN });
  await mobile.hearsSound();
  await mobile.press(`${access!.codes[0]}102#`);
  const sams = (await samsDesk.nextCall()).answer(OTHER);
  expect(sams).toMatchObject({ callerNumber: '101', callerName: 'Robin Hale' });
  await command(robin, { kind: 'hold' });
  await command(robin, { kind: 'resume' });
  await Promise.all([hearsOnly(sams, ROBIN), hearsOnly(mobile, OTHER)]);

  await mobile.hangUp();
  await expectOffTheCall(robin, sam);
  const seen = [sams.invite, await callLogOf(sam), await callLogOf(robin)];
  expect(JSON.stringify(seen)).not.toContain(mobileNumber.slice(3));
});

test('a call moves to the carrier without dropping the other party', async ({ office, trunk }) => {
  const { robin, mobileNumber, talk } = office;
  const { customer, desk } = await talk('out');

  await command(robin, { kind: 'moveToCarrier' });
  const declined = await trunk.nextCall(mobileNumber);
  await hearsOnly(customer, ROBIN);
  declined.reject(603);
  await expectCallOf(robin).toMatchObject({ state: 'active', notice: CALL_BACK_UNANSWERED });
  await hearsOnly(customer, ROBIN);

  await command(robin, { kind: 'moveToCarrier' });
  const mobile = await trunk.nextCall(mobileNumber);
  await desk.hangUp();
  await hearsOnly(customer, MUSIC);
  await acceptCallBack(mobile, OTHER);
  await Promise.all([hearsOnly(customer, OTHER), hearsOnly(mobile, CUSTOMER)]);
  await expectCallOf(robin).toMatchObject({ device: 'mobile', state: 'active', notice: null });

  await mobile.hangUp();
  await customer.ended();
  await expectOffTheCall(robin);
  expect(await callLogOf(robin)).toHaveLength(1);
});
