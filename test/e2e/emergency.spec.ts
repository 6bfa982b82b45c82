// ─── Browser test: emergency numbers go to the phone's own dialler ───────────

import type { Page } from '@playwright/test';

import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, test } from '../support/app';
import { addOffice, callScreen, dial, openPhone } from '../support/phoneApp';

async function watchOwnDialler(page: Page) {
  const opened: string[] = [];
  const browser = await page.context().newCDPSession(page);
  browser.on('Page.frameRequestedNavigation', ({ url }) => opened.push(url));
  await browser.send('Page.enable');
  return opened;
}

test('from the dialpad, with no network', async ({ openApp }) => {
  const page = await openPhone(openApp, (await addOffice()).employee);
  await setAirplaneMode(page.context(), true);
  const opened = await watchOwnDialler(page);

  await dial(page, '112');
  await expect.poll(() => opened).toEqual(['tel:112']);
  await expect(callScreen(page)).toBeHidden();
});

test('before signing in', async ({ newDevice }) => {
  const page = await newDevice();
  await page.goto('/');
  const opened = await watchOwnDialler(page);

  await button(page, 'Emergency call (999)').click();
  await expect.poll(() => opened).toEqual(['tel:999']);
});
