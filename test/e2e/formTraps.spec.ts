// ─── Browser test: forms that people could trap themselves in ────────────────

import type { Locator } from '@playwright/test';

import { addOffice } from '../support/admin';
import { button, field, inspect, row, tab, text } from '../support/app';
import { addDirectNumber, someMobile } from '../support/company';
import { callScreen, openPhone } from '../support/phoneApp';
import { latestTextTo } from '../support/sms';
import { expect, test } from '../support/telephony/fixtures';
import { wheelUntil } from '../support/wheel';

/** Twice on one spot, whatever has come to lie there by the second time. */
async function doubleTap(target: Locator) {
  await target.hover();
  const page = target.page();
  // The page's time stands still but for the gap, however busy the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(180);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test('an error comes into view, and neither a code nor a recording is lost', async ({
  openApp,
}) => {
  const { admin } = await addOffice();
  const page = await openApp(admin, '/admin/queue');

  await test.step('Save scrolls to a field that cannot take the focus', async () => {
    await page.setViewportSize({ width: 375, height: 390 });
    await field(page, 'Name').fill('Sales');
    await field(page, 'Name').hover();
    await wheelUntil(page, { y: 5000, timeout: 20_000 }, () =>
      expect(field(page, 'Name')).not.toBeInViewport({ timeout: 2000 }),
    );
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').first()).toBeInViewport();
    await page.setViewportSize({ width: 390, height: 844 });
  });

  await test.step('changing the mobile number leads back to the code', async () => {
    const mobile = someMobile();
    await page.goto('/my-phone/mobile');
    await field(page, 'Your mobile number').fill(mobile);
    await button(page, 'Text me a code').click();
    await button(page, 'Change').click();
    await inspect(page, 'mobile-code-sent');
    await button(page, 'Enter it').click();
    await field(page, 'Code').fill((await latestTextTo(mobile)).match(/\d{6}/)![0]);
    await button(page, 'Verify').click();
    await expect(text(page, 'Mobile number verified')).toBeVisible();
  });

  await test.step('a tap outside the sheet leaves a recording running', async () => {
    await page.goto('/my-phone/greetings');
    await button(page, 'New greeting').click();
    await button(page, 'Record').click();
    await expect(button(page, 'Stop')).toBeEnabled();
    await page.mouse.click(10, 10);
    await expect(page.getByRole('timer')).not.toHaveText(await page.getByRole('timer').innerText());
    await expect(button(page, 'Stop')).toBeVisible();
  });
});

test('a double tap counts once except on keys, and signing out asks about a call', async ({
  openApp,
  trunk,
}) => {
  const { tom } = await addOffice();
  const { e164: direct } = await addDirectNumber(tom);
  const page = await openPhone(openApp, tom, (context) => context.clock.install());

  await doubleTap(button(page, '7'));
  await expect(field(page, 'Number to call')).toHaveValue('77');

  const first = await trunk.call(direct);
  await button(page, 'Answer').click();
  await first.answered();
  const second = await trunk.call(direct);
  await button(page, 'Answer').click();
  await expect(button(page, /^Swap to/)).toBeVisible();
  await doubleTap(button(page, 'Hang up'));
  await second.ended();
  await expect(button(page, /^Swap to/)).toBeHidden();

  await button(page, 'Minimise').click();
  await expect(callScreen(page)).toBeHidden();
  await tab(page, 'Settings').click();
  await row(page, 'Sign out').press('Enter');
  await expect(text(page, 'You’re on a call')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await first.ended();
  await expect(button(page, 'Sign in')).toBeVisible();
});
