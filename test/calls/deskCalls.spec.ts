// ─── Call test: calls out, between extensions, and a desk phone's own transfer ───

import { holdWithMusic } from '../support/callControl';
import { addToneMusic, linkDesk } from '../support/callHandling';
import { activeCallsOf, callLogOf, presenceOf } from '../support/callRecords';
import { addCompany, addDirectNumber, addEmployee } from '../support/company';
import { expect, OUTSIDE_CALLER, test, TONES } from '../support/telephony/fixtures';

const SUPPLIER = '+442079460555';
const PREMIUM_RATE = '09098790000';

test('a desk phone calls out with its business number, and the call is logged', async ({
  trunk,
  deskPhone,
}) => {
  const robin = await addEmployee(await addCompany(), '101');
  const { e164 } = await addDirectNumber(robin);
  const desk = await deskPhone(await linkDesk(robin));

  const placed = await desk.call('02079460555', { tone: TONES.low });
  const supplier = (await trunk.nextCall(SUPPLIER)).answer(TONES.high);
  expect(supplier.callerNumber).toBe(e164);
  await Promise.all([placed.hears(TONES.high), supplier.hears(TONES.low)]);
  await expect
    .poll(() => activeCallsOf(robin))
    .toMatchObject([{ device: 'desk', state: 'active', remoteE164: SUPPLIER }]);
  expect(await presenceOf(robin)).toHaveLength(1);

  await supplier.hangUp();
  await placed.ended();
  await expect
    .poll(() => callLogOf(robin))
    .toMatchObject([{ direction: 'out', mode: 'voip', remoteE164: SUPPLIER, callerIdUsed: e164 }]);
  expect(await presenceOf(robin)).toEqual([]);

  const again = await desk.call(SUPPLIER);
  (await trunk.nextCall(SUPPLIER)).reject(486);
  expect(await again.ended()).toBe(486);

  expect(await (await desk.call(PREMIUM_RATE)).ended()).toBe(403);
  expect(trunk.incoming).toHaveLength(2);

  await desk.call('999');
  expect((await trunk.nextCall('999')).callerNumber).toBe(e164);
});

test('a desk phone transfers a caller under its own user’s policy', async ({
  trunk,
  deskPhone,
}) => {
  const company = await addCompany();
  await addToneMusic(company, TONES.highest);
  const robin = await addEmployee(company, '101');
  const sam = await addEmployee(company, '102', { displayName: 'Sam Okafor' });
  const { e164 } = await addDirectNumber(robin);
  const robinsDesk = await deskPhone(await linkDesk(robin));
  const samsDesk = await deskPhone(await linkDesk(sam));

  const caller = await trunk.call(e164, { tone: TONES.low });
  const first = (await robinsDesk.nextCall()).answer(TONES.middle);
  await caller.hears(TONES.middle);
  await holdWithMusic(first, caller);

  await first.transfer(PREMIUM_RATE);
  const rungBack = (await robinsDesk.nextCall()).answer(TONES.middle);
  await Promise.all([rungBack.hears(TONES.low), caller.hears(TONES.middle)]);
  expect(trunk.incoming).toEqual([]);

  await rungBack.transfer('102');
  const second = (await samsDesk.nextCall()).answer(TONES.high);
  expect(second.callerNumber).toBe(OUTSIDE_CALLER);
  await Promise.all([second.hears(TONES.low), caller.hears(TONES.high)]);

  await caller.hangUp();
  const taken = { direction: 'in', remoteE164: OUTSIDE_CALLER };
  await expect.poll(() => callLogOf(sam)).toMatchObject([taken]);
  expect(await callLogOf(robin)).toMatchObject([
    { ...taken, path: expect.arrayContaining([expect.stringContaining('Premium-rate numbers')]) },
  ]);
});

test('a colleague who was called can be transferred to an outside number', async ({
  trunk,
  deskPhone,
}) => {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  const sam = await addEmployee(company, '102', { displayName: 'Sam Okafor' });
  const { e164 } = await addDirectNumber(robin);
  const robinsDesk = await deskPhone(await linkDesk(robin));
  const samsDesk = await deskPhone(await linkDesk(sam));

  const placed = await robinsDesk.call('102', { tone: TONES.low });
  const taken = (await samsDesk.nextCall()).answer(TONES.middle);
  expect(taken).toMatchObject({ callerNumber: '101', callerName: 'Robin Hale' });
  await Promise.all([placed.hears(TONES.middle), taken.hears(TONES.low)]);

  await placed.transfer(SUPPLIER);
  const supplier = (await trunk.nextCall(SUPPLIER)).answer(TONES.high);
  expect(supplier.callerNumber).toBe(e164);
  await Promise.all([supplier.hears(TONES.middle), taken.hears(TONES.high)]);
  expect(await callLogOf(robin)).toMatchObject([{ direction: 'out', remoteName: 'Sam Okafor' }]);
});
