// ─── Test network: the app behind NAT, as Playwright fixtures ────────────────

import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';

import { chromium } from '@playwright/test';

import { LOOPBACK, PORTS } from '#dev/addresses';
import { chromiumOptions } from '../chromium';
import { test as telephonyTest } from '../telephony/fixtures';
import { canMakeNetworks, openNatNetwork, type NatNetwork } from './natNetwork';

const APP_SERVICES = ['app', 'auth', 'firestore', 'functions', 'media', 'push'] as const;

interface Fixtures {
  network: NatNetwork & { closeSipSockets(): void };
}

/** Lets the phone's network reach a port that listens on loopback. */
export async function forward(port: number, address: string) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (phone) => {
    sockets.add(phone);
    const service = connect({ port, host: LOOPBACK, noDelay: true });
    pipeline(phone, service, phone, () => sockets.delete(phone.destroy()));
  });
  await once(server.listen(port, address), 'listening');

  const closeSockets = () => sockets.forEach((socket) => socket.destroy());
  function stop() {
    server.close();
    closeSockets();
  }
  return { closeSockets, stop };
}

function launchBehind({ phone, folder, stackAddress }: NatNetwork) {
  const { executablePath, args } = chromiumOptions(
    `--host-resolver-rules=MAP ${LOOPBACK} ${stackAddress}, MAP * ~NOTFOUND, EXCLUDE ${stackAddress}`,
    '--no-proxy-server',
    '--ignore-certificate-errors',
  );
  const launcher = join(folder, 'chromium');
  const script = `#!/bin/sh\nexec ${phone.prefix} "${executablePath}" "$@"\n`;
  writeFileSync(launcher, script, { mode: 0o755 });
  return chromium.launch({ executablePath: launcher, args });
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter. */
export const test = telephonyTest.extend<Fixtures>({
  async network({}, provide) {
    test.skip(!(await canMakeNetworks()), 'It needs root, in a network namespace: see .ci/run.');
    const network = await openNatNetwork();
    const [sip, ...others] = await Promise.all(
      (['switchTls', ...APP_SERVICES] as const).map((name) =>
        forward(PORTS[name], network.stackAddress),
      ),
    );
    await provide({ ...network, closeSipSockets: sip.closeSockets });
    [sip, ...others].forEach(({ stop }) => stop());
    await network.close();
  },

  async deviceBrowser({ network }, provide) {
    const browser = await launchBehind(network);
    await provide(browser);
    await browser.close();
  },
});
