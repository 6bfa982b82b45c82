// ─── Call tests: park, pick-up, and a desk phone’s own keys ──────────────────

import { redirect } from '#domain/callFlow/flow/commands';
import { callRecordsOf } from '#domain/model/callRecord';
import { parkedCalls, teammatesCalls } from '#domain/queries/takeableCalls';
import { INTENT_HEADER } from '#domain/switchContract/sipHeaders';
import { changeCall } from '#functions/src/calls/changeCall';
import {
  appLogin,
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
import { addQueue } from '../support/callHandling';
import { callLogOf } from '../support/callRecords';
import { eventually } from '../support/eventually';
import { findRows } from '../support/server';
import { expect } from '../support/telephony/fixtures';

const parkedIn = ({ id }: { id: string }) => findRows(parkedCalls(id), 10);
const firstParkedIn = (company: { id: string }) =>
  eventually(async () => (await parkedIn(company))[0]);

test('a call is parked in each way, taken, and rings back, and stays one call', async ({
  office,
  deskPhone,
}) => {
  const { company, robin, sam, robinsDesk, samsDesk, talk } = office;
  const { customer, desk, number } = await talk('in');

  await command(robin, { kind: 'park' });
  await Promise.all([hearsOnly(customer, MUSIC), desk.ended()]);
  expect(await parkedIn(company)).toMatchObject([{ code: '*71', remoteE164: number }]);
  const sams = await samsDesk.call('*71', { tone: OTHER });
  await Promise.all([hearsOnly(customer, OTHER), sams.hears(CUSTOMER)]);
  expect(await (await robinsDesk.call('*71')).ended()).toBe(404);

  await sams.transfer('*75');
  const { code, callId } = await firstParkedIn(company);
  expect(code).toBe('*75');
  await hearsOnly(customer, MUSIC);
  // The wait is cut short, as if it had run out.
  await changeCall(callId, (flow) =>
    redirect(flow, [flow.call.legs[0], { do: 'wait', seconds: 0 }]),
  );
  const returned = (await samsDesk.nextCall()).answer(OTHER);
  expect(returned.callerName).toContain('back from park');
  await customer.hears(OTHER);
  await expectCallOf(sam).toMatchObject({ state: 'active' });

  await returned.hold();
  await Promise.all([(await samsDesk.call('*70')).hearsSound(), returned.ended()]);
  const app = await deskPhone(await appLogin(robin));
  const headers = { [INTENT_HEADER]: `dialId=take&pullCallId=${callId}` };
  const taken = await app.call((await firstParkedIn(company)).code, { tone: ROBIN, headers });
  await Promise.all([hearsOnly(customer, ROBIN), taken.hears(CUSTOMER)]);
  await expectCallOf(robin).toMatchObject({ dialId: 'take', device: 'app', state: 'active' });

  await taken.hangUp();
  await customer.ended();
  await expect
    .poll(() => findRows({ from: callRecordsOf(company.id), where: [['kind', '==', 'voice']] }, 10))
    .toMatchObject([{ id: callId, outcome: 'answered' }]);
  expect(await parkedIn(company)).toEqual([]);
});

test('two calls that are parked at once get a code each', async ({ office, trunk }) => {
  const { company, robin, sam, samsDesk, talk } = office;
  await talk('in');
  await samsDesk.call(SUPPLIER);
  (await trunk.nextCall(SUPPLIER)).answer();
  await expectCallOf(sam).toMatchObject({ state: 'active' });

  await Promise.all([robin, sam].map((employee) => command(employee, { kind: 'park' })));
  expect((await parkedIn(company)).map(({ code }) => code).sort()).toEqual(['*71', '*72']);
});

test('of two phones that pick up a teammate’s call, one gets it', async ({
  office,
  trunk,
  deskPhone,
}) => {
  const { company, robin, sam, robinsDesk, samsDesk, direct } = office;
  await addQueue(company, { memberExtensionIds: [robin.extensionId, sam.extensionId] });
  const samsApp = await deskPhone(await appLogin(sam));
  const customer = await trunk.call(direct, { tone: CUSTOMER });
  const ringing = await robinsDesk.nextCall();
  expect(await findRows(teammatesCalls(company.id, sam.extensionId), 10)).toMatchObject([
    { code: '*8101' },
  ]);

  const takers = await Promise.all([
    samsDesk.call('*8', { tone: OTHER }),
    samsApp.call('*8101', { tone: OTHER }),
  ]);
  await Promise.all([hearsOnly(customer, OTHER), ringing.ended()]);
  await expect.poll(() => takers.map(({ state }) => state).sort()).toEqual(['answered', 'ended']);

  await customer.hangUp();
  await expectOffTheCall(robin, sam);
  expect([...(await callLogOf(robin)), ...(await callLogOf(sam))]).toMatchObject([
    { direction: 'in' },
    { direction: 'in' },
  ]);
});

test('declining stops a person’s other phone, and an app call moves to the desk', async ({
  office,
  deskPhone,
}) => {
  const { robin, sam, robinsDesk, samsDesk, talk } = office;
  const { customer, number } = await talk('in');
  const [robinsApp, samsApp] = [
    await deskPhone(await appLogin(robin)),
    await deskPhone(await appLogin(sam)),
  ];

  await command(robin, { kind: 'transfer', to: '102' });
  const [inApp, onDesk] = await Promise.all([samsApp.nextCall(), samsDesk.nextCall()]);
  expect(onDesk.callerName).toContain('from Robin Hale');
  inApp.reject(603);
  await onDesk.ended(5000);

  const [returned] = await Promise.all([robinsApp.nextCall(), robinsDesk.nextCall()]);
  await returned.answer(ROBIN).hears(CUSTOMER);
  await command(robin, { kind: 'moveToDesk' });
  const desk = await robinsDesk.nextCall();
  expect(desk.callerNumber).toBe(number);
  await expectCallOf(robin).toMatchObject({ device: 'app', movingTo: 'desk' });
  await hearsOnly(customer, ROBIN);

  desk.answer(OTHER);
  await Promise.all([hearsOnly(customer, OTHER), desk.hears(CUSTOMER), returned.ended()]);
  await expectCallOf(robin).toMatchObject({ device: 'desk', state: 'active' });
});

test('a desk phone’s own hold shows, and its attended transfer joins two calls', async ({
  office,
}) => {
  const { robin, sam, robinsDesk, samsDesk, talk } = office;
  const { customer, desk, number } = await talk('in');
  await expectCallOf(robin).toMatchObject({ state: 'active' });
  await desk.hold();
  await expectCallOf(robin).toMatchObject({ state: 'held', heldOnDesk: true });
  await desk.resume();
  await expectCallOf(robin).toMatchObject({ state: 'active' });

  await desk.hold();
  const consultation = await robinsDesk.call('102', { tone: ROBIN });
  const sams = (await samsDesk.nextCall()).answer(OTHER);
  await consultation.hears(OTHER);
  await expectCallOf(sam).toMatchObject({ state: 'active' });
  await desk.transfer(consultation);
  await expectCallOf(sam).toMatchObject({ remoteE164: number, transferredBy: 'Robin Hale' });
  await Promise.all([hearsOnly(customer, OTHER), hearsOnly(sams, CUSTOMER)]);

  await command(sam, { kind: 'hold' });
  await hearsOnly(customer, MUSIC);
  await customer.hangUp();
  await sams.ended();
  await expectOffTheCall(robin, sam);
});

test('a party who was added gets the keys', async ({ office, trunk }) => {
  const { desk } = await office.talk('in');
  await command(office.robin, { kind: 'addParty', to: SUPPLIER });
  const supplier = (await trunk.nextCall(SUPPLIER)).answer(OTHER);
  await hearsOnly(supplier, ROBIN, CUSTOMER);

  await desk.press('204');
  await expect.poll(() => supplier.keysHeard).toBe('204');
});
