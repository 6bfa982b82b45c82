// ─── Asterisk for tests: a link to Functions that can be cut ─────────────────

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { functionUrl, LOOPBACK, PORTS } from '../../../dev/addresses';

export async function openFunctionsLink() {
  const connections = new Set<Socket>();
  let isCut = false;

  const relay = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect({ port: PORTS.functions, host: LOOPBACK, noDelay: true });
    connections.add(near);
    pipeline(near, far, near, () => connections.delete(near));
  });
  await once(relay.listen(0, LOOPBACK), 'listening');

  const eventsUrl = new URL(functionUrl('switchEvents'));
  eventsUrl.port = String((relay.address() as AddressInfo).port);

  function cut() {
    isCut = true;
    connections.forEach((connection) => connection.destroy());
  }

  function mend() {
    isCut = false;
  }

  function close() {
    cut();
    relay.close();
  }

  return { eventsUrl: eventsUrl.href, cut, mend, close };
}
