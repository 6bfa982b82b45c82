// ─── Test support: a guest’s page ────────────────────────────────────────────

import type { Page } from '@playwright/test';

import { button, field } from './app';

export const heading = (page: Page, name: string) => page.getByRole('heading', { name });

export async function askToJoinAs(page: Page, name: string) {
  await field(page, 'Your name').fill(name);
  await button(page, 'Ask to join').click();
}
