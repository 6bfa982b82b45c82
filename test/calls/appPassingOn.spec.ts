// ─── Call tests: park, pick-up and other ways on, through the app's screens ──

import { button, field, inspect, row, text } from '../support/app';
import { command } from '../support/callControl';
import { addQueue, addReceptionist, linkDesk } from '../support/callHandling';
import { callersReach } from '../support/callRecords';
import { addDirectNumber, addEmployee } from '../support/company';
import {
  addOffice,
  APP_TONE,
  callCustomer,
  callScreen,
  incomingScreen,
  openPhone,
  shown,
} from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';
import { addSharedBox } from '../support/voicemail';

const { low: CUSTOMER, high: OTHER } = TONES;
const CALLER = 'Marguerite Okonkwo';
const COLLEAGUE = 'Priyanka Raghunathan-Whitcombe';

test('a call is picked up, parked, taken, sent to a queue and back, and moved to the desk', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const { company, employee } = await addOffice();
  const colleague = await addEmployee(company, '102', { displayName: COLLEAGUE });
  const colleaguesDesk = await deskPhone(await linkDesk(colleague));
  const { id: overflowBoxId } = await addSharedBox('Enquiries', [employee, colleague]);
  const queueOf = (name: string, { extensionId }: typeof employee) =>
    addQueue(company, { name, overflowBoxId, memberExtensionIds: [extensionId] });
  const [sales] = await Promise.all([queueOf('Sales', employee), queueOf('Accounts', colleague)]);
  const { e164 } = await addDirectNumber(colleague);
  const page = await openPhone(openApp, employee);

  const customer = await trunk.call(e164, { name: CALLER, tone: CUSTOMER });
  const unanswered = await colleaguesDesk.nextCall();
  await expect(text(page, `Ringing ${COLLEAGUE}`)).toBeVisible();
  await button(page, `Pick up the call from ${CALLER}`).click();
  await Promise.all([customer.hears(APP_TONE), unanswered.ended()]);

  await button(page, 'More').click();
  await expect(button(page, /^Park/)).toBeVisible();
  await expect(row(page, 'Move to desk phone')).toBeHidden();
  await button(page, /^Park/).click();
  await expect(callScreen(page)).toBeHidden();
  await expect(text(page, 'Parked on *71 by Robin Hale')).toBeVisible();
  await inspect(page, 'parked-call');
  await button(page, `Take the call with ${CALLER}`).click();
  await customer.hears(APP_TONE);

  await button(page, 'Transfer').click();
  await expect(row(page, 'Enquiries')).toBeVisible();
  await inspect(page, 'transfer-to-line');
  await row(page, 'Accounts').click();
  (await colleaguesDesk.nextCall()).answer(OTHER);
  await customer.hears(OTHER);

  await command(colleague, { kind: 'transferToLine', to: { kind: 'queue', target: sales.id } });
  await expect(incomingScreen(page)).toContainText('Through Sales');
  await expect(incomingScreen(page)).toContainText(`Transferred by ${COLLEAGUE}`);
  await inspect(page, 'call-transferred-in');
  await button(page, 'Answer').click();
  await customer.hears(APP_TONE);

  const desk = await deskPhone(await linkDesk(employee));
  await button(page, 'More').click();
  await expect(row(page, 'Move to desk phone')).toBeVisible();
  await inspect(page, 'call-more');
  await row(page, 'Move to desk phone').click();
  const deskLeg = (await desk.nextCall()).answer(OTHER);
  await customer.hears(OTHER);
  await expect(callScreen(page)).toBeHidden();

  await deskLeg.hold();
  await expect(text(page, 'Desk phone · on hold')).toBeVisible();
  await inspect(page, 'desk-held');
});

test('an added number gets the keys typed after it, and those of the keypad', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const supplier = await addOffice();
  const buyer = await addEmployee(supplier.company, '204');
  const desk = await deskPhone(await linkDesk(buyer));
  const { e164 } = await addReceptionist(supplier.company, {});
  const page = await openPhone(openApp, (await addOffice()).employee);
  await callCustomer(page, trunk, CUSTOMER);

  await button(page, 'Add person').click();
  await field(page, 'Name, extension or number').fill(`${shown(e164)} x204`);
  await row(page, 'Outside number, then 204').click();
  await trunk.loopBack(e164);
  (await desk.nextCall()).reject(486);

  await callersReach(e164, 'hearingGreeting');
  await button(page, 'Keypad').click();
  await page.getByRole('dialog', { name: 'Keypad' }).getByRole('button', { name: 'Star' }).click();
  await callersReach(e164, 'enteringPin');
});
