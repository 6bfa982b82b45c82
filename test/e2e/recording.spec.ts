// ─── Journey: recording is set up, paused in a call, played and deleted ──────

import { button, inspect, row, text } from '../support/app';
import { latestCallOf } from '../support/callControl';
import {
  addOffice,
  APP_TONE,
  CUSTOMER_NUMBER,
  dial,
  expectReady,
  openPhone,
  radio,
  shown,
} from '../support/phoneApp';
import { recordCallsOf } from '../support/recordings';
import { expect, test, TONES } from '../support/telephony/fixtures';

const FRAMES_TO_PLAY = 100;

test('an admin records a call, plays it and deletes it', async ({ openApp, trunk }) => {
  const { company, employee, direct } = await addOffice({ role: 'admin' });
  await recordCallsOf(company.id);
  const page = await openPhone(openApp, employee);
  await page.goto('/admin/call-recording');
  await row(page, shown(direct)).click();
  await radio(page, 'On request').click();
  await expect(row(page, shown(direct))).toContainText('On request');
  await inspect(page, 'recording-set-up');

  await page.goto('/');
  await expectReady(page);
  await dial(page, CUSTOMER_NUMBER);
  const customer = (await trunk.nextCall(CUSTOMER_NUMBER)).answer(TONES.low);
  await button(page, 'Start recording').click();
  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
  const startedAt = Date.now();
  await expect.poll(() => customer.framesOf(APP_TONE, startedAt)).toBeGreaterThan(FRAMES_TO_PLAY);
  await inspect(page, 'recording-on');
  await button(page, 'Pause recording').click();
  await expect(text(page, 'Recording paused')).toBeVisible();
  await inspect(page, 'recording-paused');
  await customer.hangUp();

  await page.goto(`/call/${(await latestCallOf(employee)).id}`);
  await button(page, 'Play recording').click();
  await expect(button(page, 'Pause recording')).toBeVisible();
  await inspect(page, 'recording-player');

  await page.goto(`/history/${encodeURIComponent(CUSTOMER_NUMBER)}`);
  await expect(button(page, 'Play recording')).toBeVisible();
  await inspect(page, 'recording-history');
  await button(page, 'Delete recording').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Recording deleted')).toBeVisible();
  await expect(button(page, 'Download recording')).toBeHidden();
});
