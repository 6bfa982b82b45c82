// ─── Asterisk tests: what the shipped nginx and coturn files keep closed ─────

import { expect, test } from '@playwright/test';
import { createTurnClient } from 'werift';

import { localUrl, LOOPBACK } from '#dev/addresses';
import { relayAddress, relayIceServers, startRelay } from '../support/relay';

const USER_QUOTA = 100;
const FORBIDDEN = 403;
const QUOTA_REACHED = 486;

test('nginx passes only the paths that apps and Functions use', async () => {
  const statusAt = async (service: 'switchHttp' | 'asteriskHttp', path: string) =>
    (await fetch(localUrl(service) + path)).status;

  for (const path of ['/manager', '/mxml', '/arawman', '/amanager', '/amxml']) {
    expect(await statusAt('asteriskHttp', path), `Asterisk has ${path}`).not.toBe(404);
    expect(await statusAt('switchHttp', path), `nginx hides ${path}`).toBe(404);
    expect(await statusAt('switchHttp', `${path}/..%2Fari/none`)).toBe(401);
  }
  expect(await statusAt('switchHttp', '/ari/channels')).toBe(401);
});

test.describe('the relay', () => {
  const clients: Awaited<ReturnType<typeof createTurnClient>>[] = [];
  let stopRelay: () => Promise<void>;

  test.beforeEach(async () => (stopRelay = await startRelay()));
  test.afterEach(async () => {
    await Promise.all(clients.splice(0).map((client) => client.close()));
    await stopRelay();
  });

  async function allocate(account: string, issuedAt = Date.now()) {
    const { username, credential } = relayIceServers(account, issuedAt).at(-1)!;
    const { host, port } = relayAddress();
    const client = await createTurnClient({
      address: [host, port],
      username: username!,
      password: credential!,
    });
    clients.push(client);
    return client;
  }

  const refusalOf = (request: Promise<unknown>) =>
    request.then(
      () => 'none',
      ({ response }) => response.getAttributeValue('ERROR-CODE')[0],
    );

  test('gives permission to reach the switch, and no other address', async () => {
    const client = await allocate('a1');
    // Asking for a permission sends nothing to the address.
    const ask = (address: string) => refusalOf(client.getPermission([address, 10_000]));

    expect(await ask(relayAddress().host)).toBe('none');
    for (const address of [LOOPBACK, '198.51.100.7', '203.0.113.7']) {
      expect(await ask(address), address).toBe(FORBIDDEN);
    }
  });

  test('holds each device to its quota, however often it renews its credentials', async () => {
    const now = Date.now();
    for (let count = 0; count < USER_QUOTA; count++) await allocate('a1', now + count * 1000);

    expect(await refusalOf(allocate('a1'))).toBe(QUOTA_REACHED);
    expect(await refusalOf(allocate('a2'))).toBe('none');
  });
});
