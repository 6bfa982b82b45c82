// ─── Call tests: hold, a third person, and commands that race ────────────────

import {
  command,
  CUSTOMER,
  expectCallOf,
  expectOffTheCall,
  hearsOnly,
  latestCallOf,
  MUSIC,
  OTHER,
  PREMIUM_RATE,
  ROBIN,
  SUPPLIER,
  test,
} from '../support/callControl';
import { expect } from '../support/telephony/fixtures';

test('two colleagues can both hold, and talk again once both have resumed', async ({ office }) => {
  const { robin, sam, robinsDesk, samsDesk } = office;
  const robins = await robinsDesk.call('102', { tone: ROBIN });
  const sams = (await samsDesk.nextCall()).answer(OTHER);

  await command(robin, { kind: 'hold' });
  await Promise.all([hearsOnly(sams, MUSIC), hearsOnly(robins)]);
  await command(sam, { kind: 'hold' });
  await command(robin, { kind: 'resume' });
  await Promise.all([hearsOnly(robins, MUSIC), hearsOnly(sams)]);
  await command(sam, { kind: 'resume' });
  await Promise.all([hearsOnly(robins, OTHER), hearsOnly(sams, ROBIN)]);

  await command(sam, { kind: 'hold' });
  await robins.hangUp();
  await sams.ended();
  await expectOffTheCall(robin, sam);
});

test('commands that race leave the call as its record says', async ({ office }) => {
  const { robin, samsDesk, talk } = office;
  const { customer, desk } = await talk('in');

  for (let round = 0; round < 3; round++) {
    const kinds = ['hold', 'resume', 'hold', 'resume'] as const;
    await Promise.all(kinds.slice(round % 2).map((kind) => command(robin, { kind })));
    const { state } = await latestCallOf(robin);
    await hearsOnly(customer, state === 'held' ? MUSIC : ROBIN);
  }

  const transfer = () => command(robin, { kind: 'transfer', to: '102' });
  const outcomes = await Promise.allSettled([transfer(), transfer()]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await (await samsDesk.nextCall()).answer().hears(CUSTOMER);
  await desk.ended();
  expect(samsDesk.incoming).toHaveLength(1);
});

test('people are added and dropped, and outsiders are not left talking', async ({
  office,
  trunk,
}) => {
  const { robin, sam, samsDesk, direct, talk } = office;
  const { customer, desk } = await talk('out');

  await expect(command(robin, { kind: 'addParty', to: PREMIUM_RATE })).rejects.toThrow(
    'premium-rate',
  );
  await command(robin, { kind: 'addParty', to: '102' });
  const sams = (await samsDesk.nextCall()).answer(OTHER);
  await Promise.all([
    hearsOnly(desk, CUSTOMER, OTHER),
    hearsOnly(customer, ROBIN, OTHER),
    hearsOnly(sams, ROBIN, CUSTOMER),
  ]);

  const { others } = await latestCallOf(robin);
  expect(others).toMatchObject([{ remoteName: 'Sam Okafor', role: 'added', state: 'active' }]);
  await command(robin, { kind: 'dropParty', partyId: others[0].id });
  await sams.ended();
  await Promise.all([hearsOnly(desk, CUSTOMER), hearsOnly(customer, ROBIN)]);

  await command(robin, { kind: 'addParty', to: SUPPLIER });
  (await trunk.nextCall(SUPPLIER)).reject(486);
  await expectCallOf(robin).toMatchObject({ others: [], notice: expect.stringContaining('busy') });
  await hearsOnly(customer, ROBIN);

  await command(robin, { kind: 'addParty', to: SUPPLIER });
  const supplier = (await trunk.nextCall(SUPPLIER)).answer(OTHER);
  expect(supplier.callerNumber).toBe(direct);
  await hearsOnly(supplier, ROBIN, CUSTOMER);
  await desk.hangUp();
  await Promise.all([customer.ended(), supplier.ended()]);
  await expectOffTheCall(robin, sam);
});

test('a colleague who was added carries on when the first one leaves', async ({ office }) => {
  const { robin, sam, samsDesk, talk } = office;
  const { customer, desk, number } = await talk('in');
  await command(robin, { kind: 'addParty', to: '102' });
  const sams = (await samsDesk.nextCall()).answer(OTHER);
  await customer.hears(OTHER);

  await command(robin, { kind: 'hangUp' });
  await desk.ended();
  await Promise.all([hearsOnly(customer, OTHER), hearsOnly(sams, CUSTOMER)]);
  await expectCallOf(sam).toMatchObject({ remoteE164: number, others: [] });

  await customer.hangUp();
  await sams.ended();
  await expectOffTheCall(robin, sam);
});
