// ─── Test support: the fax screens ───────────────────────────────────────────

import type { Page } from '@playwright/test';

import { button, field } from '../app';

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

export async function attach(page: Page, source: string, files: ReturnType<typeof asPdf>[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, source).click(),
  ]);
  await chooser.setFiles(files);
  await button(page, `Remove ${files.at(-1)!.name}`).waitFor();
}
