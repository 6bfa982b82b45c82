// ─── Call tests: pulling a desk call to the app's account ────────────────────

import { performAs } from '../support/api';
import {
  appLogin,
  command,
  CUSTOMER,
  expectCallOf,
  expectOffTheCall,
  hearsOnly,
  latestCallOf,
  MUSIC,
  OTHER,
  pull,
  ROBIN,
  test,
} from '../support/callControl';
import { callLogOf } from '../support/callRecords';
import { expect } from '../support/telephony/fixtures';

for (const direction of ['in', 'out'] as const) {
  test(`an ${direction}bound desk call is pulled, and can then be held`, async ({
    office: { robin, talk },
    deskPhone,
  }) => {
    const { customer, desk } = await talk(direction);
    const app = await deskPhone(await appLogin(robin));
    const { providerCallId: callId } = await latestCallOf(robin);

    await performAs(robin, 'switchToMobile', { callId });
    const pulled = await pull(app, callId, OTHER);
    await Promise.all([hearsOnly(customer, OTHER), hearsOnly(pulled, CUSTOMER), desk.ended()]);
    await expectCallOf(robin).toMatchObject({ device: 'app', state: 'active' });

    await command(robin, { kind: 'hold' });
    await hearsOnly(customer, MUSIC);
    await pulled.hangUp();
    await customer.ended();
    await expectOffTheCall(robin);
    expect(await callLogOf(robin)).toMatchObject([{ direction }]);
  });
}

test('the desk call carries on when a pull is refused or brings no audio', async ({
  office: { robin, sam, talk },
  deskPhone,
}) => {
  const { customer, desk } = await talk('in');
  const robinsApp = await deskPhone(await appLogin(robin));
  const samsApp = await deskPhone(await appLogin(sam));
  const { providerCallId: callId } = await latestCallOf(robin);

  await performAs(robin, 'switchToMobile', { callId });
  expect(await (await pull(samsApp, callId, OTHER)).ended()).toBe(403);
  await (await pull(robinsApp, callId, null)).ended();

  await Promise.all([hearsOnly(customer, ROBIN), hearsOnly(desk, CUSTOMER)]);
  await expectCallOf(robin).toMatchObject({ device: 'desk', state: 'active' });
});
