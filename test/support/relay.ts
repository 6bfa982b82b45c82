// ─── Test support: coturn as it ships, sharing the server's TURN secret ──────

import { PORTS } from '#dev/addresses';
import { findLanAddress } from '#dev/stack/lan';
import { iceServersFor } from '#functions/src/calls/iceServers';
import { edgeFolder, startEdgeServer } from './network/edge';
import { settings } from './server';

/** It shares the address that Asterisk offers for media. */
export const relayAddress = () => ({ host: findLanAddress(), port: PORTS.relay });

/** What the server hands to an app when its settings name this relay. */
export function relayIceServers(account = 'app', now = Date.now()) {
  const { host, port } = relayAddress();
  return iceServersFor(account, now, {
    ...settings(),
    STUN_URLS: [`stun:${host}:${port}`],
    TURN_URLS: [`turn:${host}:${port}`],
  }).iceServers;
}

/** Gives the function that stops it. */
export function startRelay() {
  const folder = edgeFolder('turnserver');
  const { host, port } = relayAddress();
  return startEdgeServer({
    program: 'turnserver',
    replacements: {
      '203.0.113.5': host,
      '203.0.113.6': host,
      'port=3478': `port=${port}`,
      'port=5349': `port=${PORTS.relayTls}`,
      '/etc/coturn': folder,
      'replace-with-turn-secret': settings().TURN_SECRET,
    },
    args: [`--db=${folder}/turn.db`, `--pidfile=${folder}/turn.pid`],
    listensAt: { host, port },
  });
}
