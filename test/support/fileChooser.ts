// ─── Test support: picking files in the browser ──────────────────────────────

import type { FileChooser, Page } from '@playwright/test';

import { button } from './app';

export type Chosen = Parameters<FileChooser['setFiles']>[0];

export async function chooseFiles(page: Page, buttonName: string, files: Chosen) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles(files);
}
