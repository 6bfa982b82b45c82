// ─── Asterisk test: the app when the switch dies ─────────────────────────────

import { button, text } from '../support/app';
import { cause, undoFaults } from '../support/asterisk/faults';
import {
  addOffice,
  APP_TONE,
  callCustomer,
  callScreen,
  expectReady,
  openPhone,
} from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

test.afterEach(undoFaults);

test('the app ends a call whose switch was killed, and registers again unaided', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const page = await openPhone(openApp, employee);
  await callCustomer(page, trunk, TONES.low);

  await cause('killSwitch');
  await expect(callScreen(page)).toContainText('Call dropped', { timeout: 30_000 });
  await button(page, 'Close').click();
  await expect(text(page, 'Can’t take calls')).toBeVisible();

  await cause('reviveSwitch');
  await expectReady(page);
  const caller = await trunk.call(direct);
  await button(page, 'Answer').click();
  await caller.hears(APP_TONE);
});
