// ─── Test support: the fax screens ───────────────────────────────────────────

import type { Page } from '@playwright/test';

import { button, field } from '../app';
import { chooseFiles } from '../fileChooser';

export const recipientField = (page: Page) => field(page, 'Recipient’s fax number');

export const statusShown = (page: Page, label: string) =>
  page.getByRole('status').filter({ hasText: new RegExp(`^${label}$`) });

export const previewPage = (page: Page, name: string) =>
  page.frameLocator('iframe[title="Fax pages"]').getByRole('img', { name }).locator('canvas');

export const asPdf = (name: string, buffer: Buffer) => ({
  name,
  mimeType: 'application/pdf',
  buffer,
});

/** Two fingers land in the middle of the screen and move to twice as far apart. */
export async function pinchOut(page: Page) {
  const session = await page.context().newCDPSession(page);
  const fingers = (apart: number) =>
    [-1, 1].map((side) => ({ x: 195 + (side * apart) / 2, y: 400 }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(100) });
  for (const apart of [150, 200]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(apart),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function attach(page: Page, source: string, files: ReturnType<typeof asPdf>[]) {
  await chooseFiles(page, source, files);
  await button(page, `Remove ${files.at(-1)!.name}`).waitFor();
}
