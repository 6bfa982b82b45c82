// ─── Browser tests: asking for the microphone after the first sign-in ────────

import { button, expect, inspect, test, text } from '../support/app';
import { addCompany, addEmployee } from '../support/company';

declare const localPushService: { permission: string };

test('a browser is asked once, and the pill follows what it later decides', async ({ openApp }) => {
  const employee = await addEmployee(await addCompany(), '101');
  // Chromium cannot be made to show its question here, so its answer is played.
  const page = await openApp(employee, '/', (context) =>
    context.addInitScript(() => {
      const status = { state: 'prompt' } as PermissionStatus;
      navigator.permissions.query = async () => status;
    }),
  );

  await expect(text(page, 'So that callers hear you')).toBeVisible();
  await inspect(page, 'first-permissions');
  await button(page, 'Not now').click();
  await expect(button(page, /Ready for calls/)).toBeVisible();
  await page.reload();
  await expect(button(page, /Ready for calls/)).toBeVisible();

  await page.evaluate(async () => {
    localPushService.permission = 'unavailable';
    const status = await navigator.permissions.query({ name: 'microphone' });
    Object.assign(status, { state: 'denied' }).onchange!(new Event('change'));
  });
  await inspect(page, 'calls-warning');
  await button(page, /Microphone off/).click();
  await button(page, /^Will my phone ring/).click();
  await expect(text(page, 'Allow it from the icon beside this page’s address.')).toBeVisible();
  await expect(text(page, 'A browser gets no pushes')).toBeVisible();
  await expect(text(page, 'Wake-up push')).toBeHidden();
  await inspect(page, 'ring-check-blocked');
});
