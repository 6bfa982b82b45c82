// ─── Call tests: every missed caller is rung back ────────────────────────────

import { performAs } from '../support/api';
import { button, inspect, row, tab, text } from '../support/app';
import {
  addQueue,
  addRule,
  addToneMusic,
  changeExtension,
  linkDesk,
} from '../support/callHandling';
import { callersReach } from '../support/callRecords';
import { addEmployee } from '../support/company';
import { addOffice, APP_TONE, callScreen, CUSTOMER_NUMBER, openPhone } from '../support/phoneApp';
import { addMissedCaller, untilOffered, waitingCallersOf } from '../support/ringBacks';
import { expect, test, TONES } from '../support/telephony/fixtures';

const CALLER = 'Marguerite Okonkwo-Featherstonehaugh';

test('a queue’s caller presses 1, and one desk phone rings them back', async ({
  trunk,
  deskPhone,
}) => {
  const { company, employee: robin } = await addOffice();
  const sam = await addEmployee(company, '102');
  await addToneMusic(company, TONES.highest);
  await changeExtension(robin, { liveCallIds: ['another-call'] });
  const robinsDesk = await deskPhone(await linkDesk(robin));
  const samsDesk = await deskPhone(await linkDesk(sam));
  const { e164: sales } = await addQueue(company, {
    memberExtensionIds: [robin.extensionId],
    overflowBoxId: robin.extension.voicemailBoxId,
    offersRingBack: true,
  });

  const caller = await trunk.call(sales, { from: CUSTOMER_NUMBER });
  await untilOffered(sales);
  await caller.hearsSound();
  await caller.press('1');
  await callersReach(sales, 'announcing');
  await caller.hearsSound();
  await caller.hangUp();
  await expect
    .poll(() => waitingCallersOf(company))
    .toMatchObject([{ id: CUSTOMER_NUMBER, misses: [{ how: 'asked', lineName: 'Sales' }] }]);

  const first = await robinsDesk.call(CUSTOMER_NUMBER);
  const customer = await trunk.nextCall(CUSTOMER_NUMBER);
  expect(customer.callerNumber).toBe(sales);
  await (await samsDesk.call(CUSTOMER_NUMBER)).ended();

  customer.answer(TONES.low);
  await first.hears(TONES.low);
  expect(await waitingCallersOf(company)).toMatchObject([
    { liveCall: { by: { id: robin.extensionId } } },
  ]);
  await first.hangUp();
  await expect.poll(() => waitingCallersOf(company)).toEqual([]);
});

test('two tries make one entry, which a call back closes and its ringer can reopen', async ({
  openApp,
  trunk,
}) => {
  const { company, employee, direct } = await addOffice({ displayName: 'Robin Hale' });
  await addRule(employee, { action: 'voicemail' });
  const { extensionId } = await addEmployee(company, '102', { displayName: 'Sam Okafor' });
  const { number } = await addMissedCaller(employee);
  await performAs(employee, 'assignRingBack', { number, extensionId });
  const page = await openPhone(openApp, employee);

  for (const leavesMessage of [false, true]) {
    const call = await trunk.call(direct, {
      from: CUSTOMER_NUMBER,
      name: CALLER,
      tone: TONES.high,
    });
    await call.hearsSound();
    if (leavesMessage) {
      await call.press('1');
      await callersReach(direct, 'leavingMessage');
      // Each of these is most of a second of the caller talking after the tone.
      for (let stretch = 0; stretch < 3; stretch++) await call.hearsSilence();
    }
    await call.hangUp();
  }

  await expect(tab(page, 'Calls, 2 to ring back')).toBeVisible();
  await tab(page, 'Missed').click();
  await expect(text(page, 'Assigned to Sam Okafor')).toBeVisible();
  await expect(row(page, 'Left a message')).toContainText('2 calls');
  await row(page, 'Left a message').click();
  await expect(button(page, 'Play')).toBeVisible();

  await button(page, 'Ring back').click();
  const customer = await trunk.nextCall(CUSTOMER_NUMBER);
  customer.answer(TONES.low);
  await customer.hears(APP_TONE);
  await customer.hangUp();
  await expect(callScreen(page)).toBeHidden();
  await expect(text(page, /^Returned by Robin Hale at/)).toBeVisible();

  await page.goBack();
  await expect(text(page, 'Dealt with')).toBeVisible();
  await tab(page, 'Recent').click();
  await expect(row(page, 'Returned by Robin Hale')).toHaveCount(2);

  await tab(page, 'Missed').click();
  await row(page, 'Left a message').click();
  await expect(button(page, 'Reopen: it was a machine')).toBeVisible();
  await inspect(page, 'ring-back-returned');
  await button(page, 'Reopen: it was a machine').click();
  await expect(text(page, 'Assigned to you')).toBeVisible();
  await button(page, 'Close it').click();
  await row(page, 'Couldn’t reach them').click();
  await expect(text(page, /Closed by Robin Hale at/)).toBeVisible();
});
