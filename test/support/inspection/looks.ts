// ─── Test support: the ways in which a screen is seen ────────────────────────

import type { Page } from '@playwright/test';

export const LOOKS = {
  light: { colorScheme: 'light', width: 390, height: 844, fontSize: 16 },
  dark: { colorScheme: 'dark', width: 320, height: 640, fontSize: 16 },
  desktop: { colorScheme: 'dark', width: 1280, height: 720, fontSize: 16 },
  large: { colorScheme: 'light', width: 375, height: 812, fontSize: 28 },
} as const;

export type LookName = keyof typeof LOOKS;

export async function takeLook(page: Page, name: LookName) {
  const { colorScheme, fontSize, ...viewport } = LOOKS[name];
  // This is the "Font size" of Chromium's own settings.
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((done) => requestIdleCallback(done, { timeout: 500 }));
  });
}
