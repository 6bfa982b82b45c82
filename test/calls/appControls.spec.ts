// ─── Call tests: the in-call controls, through the app's screens ─────────────

import { button, field, inspect, text } from '../support/app';
import { expectToHear, openMicrophones } from '../support/browserAudio';
import { addToneMusic, linkDesk } from '../support/callHandling';
import { callersReach } from '../support/callRecords';
import { addEmployee } from '../support/company';
import {
  addOffice,
  APP_TONE,
  callCustomer,
  callScreen,
  CUSTOMER_NUMBER,
  incomingScreen,
  openPhone,
  radio,
} from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

const { low: CUSTOMER, high: OTHER, highest: MUSIC } = TONES;
const COLLEAGUE = 'Priyanka Raghunathan-Whitcombe';

test('hold, add a person, and transfer after asking first', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const { company, employee } = await addOffice();
  const colleague = await addEmployee(company, '102', { displayName: COLLEAGUE });
  const desk = await deskPhone(await linkDesk(colleague));
  await addToneMusic(company, MUSIC);
  const page = await openPhone(openApp, employee);
  const customer = await callCustomer(page, trunk, CUSTOMER);

  await button(page, 'Hold').click();
  await customer.hears(MUSIC);
  await expectToHear(page);
  await button(page, 'Resume').click();
  await customer.hears(APP_TONE);

  await button(page, 'Add person').click();
  await field(page, 'Name, extension or number').fill('0909 879 0123');
  await button(page, /Outside number/).click();
  await expect(text(page, 'Premium-rate numbers')).toBeVisible();
  await field(page, 'Name, extension or number').fill('priy');
  await button(page, /Ext\. 102/).click();
  const added = (await desk.nextCall()).answer(OTHER);
  await expectToHear(page, CUSTOMER, OTHER);
  await inspect(page, 'call-three-way');
  await button(page, `Drop ${COLLEAGUE}`).click();
  await added.ended();

  await button(page, 'Transfer').click();
  await radio(page, 'Ask first').click();
  await inspect(page, 'call-transfer');
  await button(page, /Ext\. 102/).click();
  const asked = (await desk.nextCall()).answer(OTHER);
  await expectToHear(page, OTHER);
  await asked.hears(APP_TONE);
  await inspect(page, 'call-asking');

  await button(page, 'Complete transfer').click();
  await asked.hears(CUSTOMER);
  await expect(callScreen(page)).toBeHidden();
});

test('transfer at once, and straight to a colleague’s voicemail', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const { company, employee, direct } = await addOffice();
  const colleague = await addEmployee(company, '102', { displayName: COLLEAGUE });
  const desk = await deskPhone(await linkDesk(colleague));
  const page = await openPhone(openApp, employee);
  async function transfer(way: string) {
    await button(page, 'Transfer').click();
    await radio(page, way).click();
    await button(page, /Ext\. 102/).click();
    await expect(callScreen(page)).toBeHidden();
    await expect.poll(() => openMicrophones(page)).toBe(0);
  }

  const customer = await callCustomer(page, trunk, CUSTOMER);
  await transfer('Now');
  const handedOver = (await desk.nextCall()).answer(OTHER);
  expect(handedOver.callerNumber).toBe(CUSTOMER_NUMBER);
  await Promise.all([handedOver.hears(CUSTOMER), customer.hears(OTHER)]);
  await customer.hangUp();
  await handedOver.ended();

  const caller = await trunk.call(direct, { tone: CUSTOMER });
  await button(page, 'Answer').click();
  await caller.hears(APP_TONE);
  await transfer('To voicemail');
  await caller.hearsSound();
  await caller.press('1');
  await callersReach(direct, 'leavingMessage');
  expect(desk.incoming).toEqual([handedOver]);
});

test('a second call is answered, swapped ten times, and either can be ended', async ({
  openApp,
  trunk,
}) => {
  const { company, employee, direct } = await addOffice();
  await addToneMusic(company, MUSIC);
  const page = await openPhone(openApp, employee);
  const first = await callCustomer(page, trunk, CUSTOMER);

  const second = await trunk.call(direct, { name: 'Marguerite Okonkwo', tone: OTHER });
  await expect(incomingScreen(page)).toContainText('on hold');
  await inspect(page, 'call-waiting');
  await button(page, 'Answer').click();
  await second.hears(APP_TONE);
  await inspect(page, 'call-two');

  let [talking, waiting] = [
    { phone: second, tone: OTHER },
    { phone: first, tone: CUSTOMER },
  ];
  for (let swaps = 0; swaps < 10; swaps += 1) {
    await button(page, /^Swap to/).click();
    [talking, waiting] = [waiting, talking];
    await Promise.all([
      expectToHear(page, talking.tone),
      talking.phone.hears(APP_TONE),
      waiting.phone.hears(MUSIC),
      waiting.phone.doesNotHear(APP_TONE),
    ]);
  }

  await button(page, /^End the call with/).click();
  await first.ended();
  await second.hears(APP_TONE);
  await button(page, 'Hang up').click();
  await second.ended();
});
