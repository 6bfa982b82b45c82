// ─── Call test: a customer rings by name, unscreened ─────────────────────────

import { changeExtension, linkDesk } from '../support/callHandling';
import { addCompany, addDirectNumber, addEmployee } from '../support/company';
import { addCustomer } from '../support/customers';
import { addPushDevice } from '../support/push';
import { appAccountOf } from '../support/switchEvents';
import { expect, OUTSIDE_CALLER, test, TONES } from '../support/telephony/fixtures';

test('a customer is named on the desk phone and in the wake-up, and is not screened', async ({
  trunk,
  deskPhone,
}) => {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  const { e164 } = await addDirectNumber(robin);
  const { name } = await addCustomer(company, { name: 'Zoë O’Neill', numbers: [OUTSIDE_CALLER] });
  await changeExtension(robin, { screeningOn: true });
  await appAccountOf(robin);
  const mobile = await addPushDevice(robin);
  const desk = await deskPhone(await linkDesk(robin));

  const caller = await trunk.call(e164, { from: OUTSIDE_CALLER, tone: TONES.low });
  const ringing = await desk.nextCall();
  expect(ringing.callerName).toBe(name);
  expect(await mobile.latestWakeUp()).toMatchObject({ callerName: name });

  ringing.answer(TONES.middle);
  await caller.hears(TONES.middle);
});
