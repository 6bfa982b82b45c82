// ─── Test support: the app in a wide window ──────────────────────────────────

import type { BrowserContext, Page } from '@playwright/test';

export const DESK = { width: 1440, height: 900 };

export const onADesk = async (context: BrowserContext) =>
  context.on('page', (page) => page.setViewportSize(DESK));

export const region = (page: Page, name: string) => page.getByRole('region', { name });

export const section = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name });
