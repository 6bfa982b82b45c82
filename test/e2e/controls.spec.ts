// ─── Test: shared controls answer keys, drags and text size ──────────────────

import { back, sheet } from '../support/adminApp';
import { button, expect, field, row, test, text } from '../support/app';
import { takeLook } from '../support/inspection/looks';
import { addOffice, toggle } from '../support/phoneApp';
import { boxOf, leaveMessage } from '../support/voicemail';
import { toneWav } from '../support/media';

test('a keyboard moves through a message, flips a switch and cancels a question', async ({
  openApp,
}) => {
  const { employee } = await addOffice();
  const { id } = await leaveMessage(boxOf(employee), { wav: toneWav(700, 12) });
  const page = await openApp(employee, `/voicemail/${id}`);

  const slider = page.getByRole('slider');
  for (const [key, position] of [
    ['ArrowRight', '5'],
    ['ArrowUp', '10'],
    ['ArrowLeft', '5'],
    ['Home', '0'],
  ]) {
    await slider.press(key);
    await expect(slider).toHaveAttribute('aria-valuenow', position);
  }

  await page.goto('/settings');
  await toggle(page, 'Do Not Disturb').press('Space');
  await expect(toggle(page, 'Do Not Disturb')).toBeChecked();

  await row(page, employee.displayName).click();
  await field(page, 'Your name').fill('Robin Finch');
  await back(page);
  await expect(page.getByRole('alertdialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(field(page, 'Your name')).toHaveValue('Robin Finch');
});

test('a sheet is pulled shut, a toast leaves Back free, and text follows the browser’s size', async ({
  openApp,
}) => {
  const { employee } = await addOffice();
  const page = await openApp(employee, '/settings');

  await row(page, 'Appearance').click();
  await sheet(page, 'Appearance').getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(150, 800, { steps: 4 });
  await page.mouse.up();
  await expect(sheet(page, 'Appearance')).toBeHidden();

  await row(page, employee.displayName).click();
  await row(page, 'Change password').click();
  const bar = (await button(page, 'Back').boundingBox())!;
  const toast = page.getByRole('status').filter({ hasText: 'Check your e-mail' });
  await expect.poll(async () => (await toast.boundingBox())?.y).toBeGreaterThan(bar.y + bar.height);

  await expect(text(page, 'Your name')).toHaveCSS('font-size', '13px');
  await takeLook(page, 'large');
  await expect(text(page, 'Your name')).toHaveCSS('font-size', '22.75px');
  await expect(field(page, 'Your name')).toHaveCSS('font-size', '28px');
});
