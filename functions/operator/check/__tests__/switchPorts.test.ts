// ─── Test: the SIP port is tried as desk phones are told to use it ───────────

import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import type { SipTransport, Switch } from '#domain/model/switch';
import { sipCheck } from '../switchPorts';

const server = createServer((socket) => socket.destroy());
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());

function checkOver(sipTransport: SipTransport) {
  const sipHost = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return sipCheck.run({ sipHost, sipTransport } as Switch, []);
}

test('the transport that is set decides, whatever the port', async () => {
  expect(await checkOver('TCP')).toBe('A desk phone can reach it over TCP.');
  await expect(checkOver('TLS')).rejects.toMatchObject({ code: 'ECONNRESET' });
});
