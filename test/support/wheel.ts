// ─── Test support: scrolling with the mouse wheel ────────────────────────────

import { expect, type Page } from '@playwright/test';

/**
 * Turns it, where the pointer is, until `check` passes. One turn is not to be relied on: it is lost
 * if a list has not yet drawn what lies beyond, or the browser the page's new size.
 */
export function wheelUntil(
  page: Page,
  { x = 0, y = 0, timeout = 60_000 },
  check: () => Promise<unknown>,
) {
  return expect(async () => {
    await page.mouse.wheel(x, y);
    await check();
  }).toPass({ intervals: [0], timeout });
}
