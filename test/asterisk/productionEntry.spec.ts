// ─── Asterisk test: the production build, with no stand-in inside it ─────────

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { localUrl, LOOPBACK, PORTS, PROJECT_ID } from '#dev/addresses';
import { exportApp } from '#scripts/expoCli';
import { fromRoot } from '#scripts/paths';
import { button, row, tab } from '../support/app';
import { runningFunctionsFolder } from '../support/deployedCopy';
import { addOffice, APP_TONE, dial, openPhone } from '../support/phoneApp';
import { expect, test } from '../support/telephony/fixtures';
import { boxOf, leaveMessage } from '../support/voicemail';

const BUILD_TIMEOUT_MS = 10 * 60_000;

/** Nothing that ships may hold the emulators' own project id, so it is put in as the page loads. */
const BUILT_PROJECT_ID = 'demo-production';

async function buildSite() {
  test.setTimeout(BUILD_TIMEOUT_MS);
  const site = test.info().outputPath('site');
  await exportApp(fromRoot(), ['--platform', 'web', '--output-dir', site], {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'any',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: BUILT_PROJECT_ID,
  });
  return site;
}

/** Runs in the page, since Playwright cannot pass Firestore's streams on. */
function divertFirestore(emulatorUrl: string) {
  const diverted = (url: string) => url.replace('https://firestore.googleapis.com', emulatorUrl);
  window.Request = new Proxy(Request, {
    construct: (Original, [url, options]) => new Original(diverted(url), options),
  });
  XMLHttpRequest.prototype.open = new Proxy(XMLHttpRequest.prototype.open, {
    apply: (open, request, [method, url]) => open.call(request, method, diverted(url), true),
  });
}

/** The browser, not the build, is told that Firebase is on this machine. */
async function serveProductionBuild(context: BrowserContext, site: string) {
  await context.grantPermissions(['local-network-access']);
  await context.route(`${localUrl('app')}/**`, async (route) => {
    const { pathname } = new URL(route.request().url());
    const path = join(site, pathname === '/' ? 'index.html' : pathname);
    if (!path.endsWith('.js')) return route.fulfill({ path });

    const body = (await readFile(path, 'utf8')).replaceAll(BUILT_PROJECT_ID, PROJECT_ID);
    return route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
  await context.route('https://identitytoolkit.googleapis.com/**', async (route) => {
    const url = route.request().url().replace('https:/', localUrl('auth'));
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await context.addInitScript(divertFirestore, localUrl('firestore'));
  await context.addInitScript(
    (emulatorHosts) => Object.assign(globalThis, { __FIREBASE_DEFAULTS__: { emulatorHosts } }),
    { functions: `${LOOPBACK}:${PORTS.functions}` },
  );
}

test('the server under test can load only the packages that it declares', async () => {
  const { resolve } = createRequire(join(await runningFunctionsFolder(), 'index.js'));
  expect(resolve('firebase-admin')).toContain('firebase-admin');
  expect(() => resolve('date-fns')).toThrow('Cannot find module');
});

test('given only its settings, it signs in, places a call and plays a voicemail', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  await leaveMessage(boxOf(employee));
  const site = await buildSite();
  const page = await openPhone(openApp, employee, (context) => serveProductionBuild(context, site));

  await dial(page, '07700 900456');
  const callee = await trunk.nextCall('+447700900456');
  expect(callee.callerNumber).toBe(direct);
  await callee.answer().hears(APP_TONE);
  await callee.hangUp();

  await tab(page, 'Messages').click();
  await row(page, 'unread').click();
  await button(page, 'Play').click();
  await expect(button(page, 'Mark unread')).toBeVisible();
});
