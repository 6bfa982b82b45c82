// ─── Call tests: blind, ask-first and voicemail transfers ────────────────────

import {
  command,
  CUSTOMER,
  expectCallOf,
  expectOffTheCall,
  hearsOnly,
  MUSIC,
  OTHER,
  PREMIUM_RATE,
  ROBIN,
  SUPPLIER,
  test,
} from '../support/callControl';
import { callersReach, callLogOf, presenceOf } from '../support/callRecords';
import { expect } from '../support/telephony/fixtures';

test('a blind transfer that is barred or fails does not lose the caller', async ({
  office,
  trunk,
}) => {
  const { robin, sam, robinsDesk, samsDesk, talk } = office;
  const { customer, desk, number } = await talk('out');

  await expect(command(robin, { kind: 'transfer', to: PREMIUM_RATE })).rejects.toThrow(
    'premium-rate',
  );
  await customer.hears(ROBIN);

  await command(robin, { kind: 'transfer', to: SUPPLIER });
  await desk.ended();
  (await trunk.nextCall(SUPPLIER)).reject(486);
  const rungBack = (await robinsDesk.nextCall()).answer(ROBIN);
  await rungBack.hears(CUSTOMER);

  await command(robin, { kind: 'hold' });
  await command(robin, { kind: 'transfer', to: '102' });
  const sams = (await samsDesk.nextCall()).answer(OTHER);
  expect(sams.callerNumber).toBe(number);
  await Promise.all([hearsOnly(sams, CUSTOMER), hearsOnly(customer, OTHER), rungBack.ended()]);

  await sams.hangUp();
  await customer.ended();
  await expectOffTheCall(robin, sam);
});

test('a transfer to voicemail rings nobody', async ({ office }) => {
  const { robin, samsDesk, direct, talk } = office;
  const { customer, desk } = await talk('in');

  await command(robin, { kind: 'transferToVoicemail', to: '102' });
  await desk.ended();
  await customer.hearsSound();
  await customer.press('1');
  await callersReach(direct, 'leavingMessage');
  expect(samsDesk.incoming).toEqual([]);
});

test('asking first is private, and can be turned down, cancelled or completed', async ({
  office,
}) => {
  const { robin, sam, samsDesk, talk } = office;
  const { customer, desk, number } = await talk('in');
  async function askSam() {
    await command(robin, { kind: 'attendedTransfer', to: '102' });
    const sams = (await samsDesk.nextCall()).answer(OTHER);
    await Promise.all([hearsOnly(sams, ROBIN), hearsOnly(desk, OTHER), hearsOnly(customer, MUSIC)]);
    return sams;
  }

  await (await askSam()).hangUp();
  await expectCallOf(robin).toMatchObject({ state: 'held', others: [] });

  const cancelled = await askSam();
  await command(robin, { kind: 'cancelTransfer' });
  await Promise.all([hearsOnly(customer, ROBIN), hearsOnly(desk, CUSTOMER), cancelled.ended()]);

  const sams = await askSam();
  await command(robin, { kind: 'completeTransfer' });
  await Promise.all([hearsOnly(customer, OTHER), hearsOnly(sams, CUSTOMER), desk.ended()]);

  await customer.hangUp();
  await sams.ended();
  await expectOffTheCall(robin, sam);
  expect(await callLogOf(sam)).toMatchObject([{ direction: 'in', remoteE164: number }]);
});

test('a caller who gives up on hold leaves the other two talking', async ({ office, trunk }) => {
  const { robin, talk } = office;
  const { customer, desk } = await talk('out');
  await command(robin, { kind: 'attendedTransfer', to: SUPPLIER });
  const supplier = (await trunk.nextCall(SUPPLIER)).answer(OTHER);
  await expectCallOf(robin).toMatchObject({ others: [{ state: 'active' }] });

  await customer.hangUp();
  await expectCallOf(robin).toMatchObject({ state: 'active', remoteE164: SUPPLIER, others: [] });
  await hearsOnly(desk, OTHER);
  await supplier.hangUp();
  await desk.ended();
  await expectOffTheCall(robin);
});

for (const when of ['rings', 'talks']) {
  test(`hanging up while the colleague who was asked ${when} completes the transfer`, async ({
    office,
  }) => {
    const { robin, samsDesk, talk } = office;
    const { customer, desk } = await talk('in');
    await command(robin, { kind: 'attendedTransfer', to: '102' });
    let sams = await samsDesk.nextCall();
    if (when === 'talks') {
      await sams.answer(OTHER).hears(ROBIN);
      await expectCallOf(robin).toMatchObject({ others: [{ state: 'active' }] });
      // It changes nothing, and returns once the two are in their conference.
      await command(robin, { kind: 'hold' });
    }

    await desk.hangUp();
    if (when === 'rings') sams = (await samsDesk.nextCall()).answer(OTHER);
    await Promise.all([customer.hears(OTHER), sams.hears(CUSTOMER)]);
  });
}

for (const direction of ['in', 'out'] as const) {
  test(`a desk phone’s transfer of an ${direction}bound call, completed while it rings, returns if declined`, async ({
    office,
  }) => {
    const { robin, sam, robinsDesk, samsDesk, talk } = office;
    const { customer, desk, number } = await talk(direction);
    const consultation = await robinsDesk.call('102');
    await samsDesk.nextCall();
    await expect.poll(() => consultation.status).toBeGreaterThanOrEqual(180);

    await desk.transfer(consultation);
    const transferred = await samsDesk.nextCall();
    expect(transferred.callerNumber).toBe(number);
    transferred.reject(603);
    await (await robinsDesk.nextCall()).answer().hears(CUSTOMER);

    await customer.hangUp();
    for (const employee of [robin, sam]) await expect.poll(() => presenceOf(employee)).toEqual([]);
  });
}

test('a desk phone that transfers during a server hold does not lose the caller', async ({
  office,
}) => {
  const { robin, robinsDesk, talk } = office;
  const { customer, desk } = await talk('in');
  await command(robin, { kind: 'hold' });
  await customer.hears(MUSIC);

  await desk.transfer('102');
  await desk.hangUp();
  await (await robinsDesk.nextCall()).answer().hears(CUSTOMER);
});
