// ─── Test support: the app in a browser ──────────────────────────────────────

import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import { LOOPBACK } from '#dev/addresses';
import type { Person } from './company';

export { inspect } from './inspection/inspect';
export { expect };

/** What Chromium and Firestore print when a test cuts the network or a request is refused. */
export const EXPECTED_NOISE =
  /Failed to load resource|@firebase\/firestore|WebSocket (connection|is already in CLOSING)/;

export type Prepare = (context: BrowserContext) => Promise<unknown>;

interface Fixtures {
  /** The browser in which devices open. */
  deviceBrowser: Browser;
  /** A new device, with nobody signed in. Anything on its console fails the test. */
  newDevice: (prepare?: Prepare) => Promise<Page>;
  /** A new device, signed in as this person, at this path. */
  openApp: (person: Person, path?: string, prepare?: Prepare) => Promise<Page>;
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const row = (page: Page, name: string) => page.getByRole('button', { name });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first();

export async function signIn(page: Page, { email, password }: Pick<Person, 'email' | 'password'>) {
  await field(page, 'Work e-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export const test = base.extend<Fixtures>({
  deviceBrowser: ({ browser }, provide) => provide(browser),

  async newDevice({ deviceBrowser: browser }, provide) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async (prepare) => {
      const context = await browser.newContext({ permissions: ['microphone', 'camera'] });
      contexts.push(context);
      await context.route(new RegExp(`^https?://(?!${LOOPBACK}:)`), (route) => route.abort());
      context.on('weberror', (error) => problems.push(String(error.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
          problems.push(message.text());
      });
      await prepare?.(context);
      return context.newPage();
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  async openApp({ newDevice }, provide) {
    await provide(async (person, path = '/', prepare) => {
      const page = await newDevice(prepare);
      await page.goto(path);
      await signIn(page, person);
      await expect(field(page, 'Work e-mail')).toBeHidden();
      return page;
    });
  },
});
