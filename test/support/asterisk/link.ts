// ─── Asterisk for tests: a link to a service, which can be cut or slowed ─────

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Transform } from 'node:stream';

import { LOOPBACK } from '#dev/addresses';

/** How late each reply is, in milliseconds, or "cut" to hang up on every connection. */
export type LinkState = number | 'cut';

export type Link = Awaited<ReturnType<typeof openLink>>;

/** A slowed service still gets each request at once, and does the work. */
export async function openLink(port: number, servicePort: number) {
  const connections = new Set<Socket>();
  let state: LinkState = 0;

  const relay = createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return near.destroy();
    const far = connect({ port: servicePort, host: LOOPBACK, noDelay: true });
    const lateByMs = state;
    let askedAt = 0;

    const replies = new Transform({
      transform(chunk, _encoding, pass) {
        const waitMs = askedAt + lateByMs - Date.now();
        if (waitMs > 0) setTimeout(pass, waitMs, null, chunk).unref();
        else pass(null, chunk);
      },
    });
    connections.add(near);
    // Not one pipeline, which would drop a held reply when the service closes its end.
    near.pipe(far).pipe(replies).pipe(near);
    for (const socket of [near, far]) socket.on('error', () => near.destroy());
    near.on('close', () => {
      connections.delete(near);
      far.destroy();
    });
    near.on('data', () => (askedAt = Date.now()));
  });
  await once(relay.listen(port, LOOPBACK), 'listening');

  function set(next: LinkState) {
    if (next !== state) connections.forEach((connection) => connection.destroy());
    state = next;
  }

  function close() {
    set('cut');
    relay.close();
  }

  return { port: (relay.address() as AddressInfo).port, set, close };
}
