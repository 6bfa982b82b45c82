// ─── Test support: the ways in which a screen is seen ────────────────────────

import type { CDPSession, Page } from '@playwright/test';

const LOOKS = {
  light: { colorScheme: 'light', width: 390, height: 844, fontSize: 16 },
  dark: { colorScheme: 'dark', width: 320, height: 640, fontSize: 16 },
  desktop: { colorScheme: 'dark', width: 1280, height: 720, fontSize: 16 },
  large: { colorScheme: 'light', width: 375, height: 812, fontSize: 28 },
  /** What its keyboard leaves of a small phone. */
  typing: { colorScheme: 'light', width: 375, height: 390, fontSize: 16 },
} as const;

export type LookName = keyof typeof LOOKS;

const sessions = new WeakMap<Page, CDPSession>();

export async function takeLook(page: Page, name: LookName) {
  const { colorScheme, fontSize, ...viewport } = LOOKS[name];
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  // This is the "Font size" of Chromium's own settings.
  await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((done) => requestIdleCallback(done, { timeout: 500 }));
  });
}
