// ─── Browser test: what the first load weighs, and what it can do alone ──────

import { gzipSync } from 'node:zlib';

import { TEST_NUMBERS } from '#dev/testNumbers';
import { button, expect, tab, test, text } from '../support/app';
import { expectToHear } from '../support/browserAudio';
import { addOffice, APP_TONE, dial, openPhone } from '../support/phoneApp';

const BUDGET_BYTES = 850_000;

test('the page fits the first load’s budget', async ({ request }) => {
  const read = async (path: string) => (await request.get(path, { failOnStatusCode: true })).text();
  const paths = (await read('/')).match(/\/_expo\/static\/js\/[\w/-]+\.js/g)!;
  const sizes = (await Promise.all(paths.map(read))).map((source) => gzipSync(source).length);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(BUDGET_BYTES);
});

test('a call needs no other download, and a tap waits for its screen', async ({ openApp }) => {
  const { employee } = await addOffice();
  let isStalled = false;
  let resume = () => {};
  const page = await openPhone(openApp, employee, (context) =>
    context.route(/\/routeTable-/, async (route) => {
      if (isStalled) await new Promise<void>((resolve) => (resume = resolve));
      await route.continue();
    }),
  );
  isStalled = true;
  await page.reload({ waitUntil: 'domcontentloaded' });

  await expect(text(page, 'Ready for calls')).toBeVisible();
  await dial(page, TEST_NUMBERS.echo.e164);
  await expectToHear(page, APP_TONE);
  await button(page, 'Transfer').click();
  await expect(page.getByRole('dialog', { name: /Transfer/ })).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Hang up').click();

  await tab(page, 'Recent').click();
  await button(page, /^Details/).click();
  resume();
  await expect(page).toHaveURL(/\/call\//);
});
