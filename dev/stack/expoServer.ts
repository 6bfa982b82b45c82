// ─── Dev stack: Expo's development server ────────────────────────────────────

import { once } from 'node:events';
import { get } from 'node:http';
import { join } from 'node:path';

import { EXPO_CLI, OFFLINE_EXPO } from '#scripts/expoCli';
import { fromRoot } from '#scripts/paths';
import { localUrl, PORTS } from '../addresses';
import type { StartPart } from './context';
import { startProgram } from './program';

export const startExpo: StartPart = ({ dataFolder, lanAddress, report }) =>
  startProgram({
    name: 'Expo',
    command: process.execPath,
    // Without the order, "localhost" can mean IPv6 only, which the printed address would miss.
    args: [
      '--dns-result-order=ipv4first',
      EXPO_CLI,
      'start',
      '--web',
      '--localhost',
      '--dev-client',
      '--port',
      String(PORTS.app),
    ],
    cwd: fromRoot('dev'),
    env: {
      ...OFFLINE_EXPO,
      BROWSER: 'none',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Metro cannot serve a separate bundle for a file outside its project, as all of src/ is.
      EXPO_NO_METRO_LAZY: '1',
      ...(lanAddress && { EXPO_PACKAGER_PROXY_URL: localUrl('app', lanAddress) }),
    },
    logFile: join(dataFolder, 'expo.log'),
    readyWhen: /Waiting on|Logs for your project/,
    onLine: (line) => /error|failed/i.test(line) && report(line),
  });

/** Expo bundles the app only when a browser first asks for it, so this asks first. */
export async function bundleFirstPage(): Promise<void> {
  const page = await (await fetch(localUrl('app'))).text();
  for (const [, script] of page.matchAll(/<script src="(\/[^"]+)"/g)) {
    // Unlike fetch, this waits however long a slow machine takes.
    const [bundle] = await once(get(localUrl('app') + script), 'response');
    bundle.resume();
  }
}
