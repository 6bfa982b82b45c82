// ─── Asterisk for tests: a link to Functions that can be cut ─────────────────

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { functionUrl, LOOPBACK, PORTS } from '#dev/addresses';
import type { Stop } from '#dev/stack/context';

/** It hangs up on every connection except between `start` and its stop. */
export async function openFunctionsLink() {
  const connections = new Set<Socket>();
  let isCut = true;

  const relay = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect({ port: PORTS.functions, host: LOOPBACK, noDelay: true });
    connections.add(near);
    pipeline(near, far, near, () => connections.delete(near));
  });
  await once(relay.listen(0, LOOPBACK), 'listening');

  const eventsUrl = new URL(functionUrl('switchEvents'));
  eventsUrl.port = String((relay.address() as AddressInfo).port);

  async function start(): Promise<Stop> {
    isCut = false;
    return async () => {
      isCut = true;
      connections.forEach((connection) => connection.destroy());
    };
  }

  return { eventsUrl: eventsUrl.href, start, close: () => relay.close() };
}
