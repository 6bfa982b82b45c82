// ─── Browser test: emergency numbers go to the phone's own dialler ───────────

import type { Page } from '@playwright/test';

import { choose, opener, rowTitled, save } from '../support/adminApp';
import { setAirplaneMode } from '../support/airplaneMode';
import { performAs } from '../support/api';
import { button, expect, field, inspect, test, text } from '../support/app';
import { addOffice, callScreen, dial, openPhone, shown } from '../support/phoneApp';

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

test('Admin warns until an emergency number is registered, and then keeps that number', async ({
  openApp,
}) => {
  const { employee: admin, direct } = await addOffice({ role: 'admin' });
  const page = await openApp(admin, '/admin');
  const warning = text(page, /have no registered address/);
  await expect(warning).toBeVisible();
  await inspect(page, 'emergency-warning');

  await button(page, 'Register').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose a number.')).toBeVisible();
  await choose(page, 'Number to show', shown(direct));
  await field(page, 'Address of your desk phones').fill('2nd floor, 1 Mill Lane, Leeds LS1 1AA');
  await inspect(page, 'emergency-calls');
  await save(page);
  await expect(warning).toBeHidden();
  await rowTitled(page, 'Emergency calls').click();
  await expect(opener(page, 'Number to show')).toContainText(shown(direct));

  const unanswered = { e164: direct, label: '', route: 'none', assignedTo: null } as const;
  await expect(performAs(admin, 'saveNumber', unanswered)).rejects.toThrow(/must answer it/);
  await expect(performAs(admin, 'deleteSetUpItem', { kind: 'number', id: direct })).rejects.toThrow(
    /in use/,
  );
});
