// ─── Check: the STUN and TURN servers ────────────────────────────────────────

import { classes, createTurnClient, Message, methods, StunProtocol } from 'werift';

import { iceServersFor } from '../../src/calls/iceServers';
import { settings } from '../../src/core/settings';
import type { Check } from './probe';

interface Listener {
  address: [host: string, port: number];
  transport: 'udp' | 'tcp' | 'tls';
}

/** From an address like turn:relay.example:3478?transport=tcp. */
function listenerAt(iceUrl: string): Listener {
  const { protocol, hostname, port, searchParams } = new URL(iceUrl.replace(':', '://'));
  if (protocol.endsWith('s:'))
    return { address: [hostname, Number(port || 5349)], transport: 'tls' };
  const transport = searchParams.get('transport') === 'tcp' ? 'tcp' : 'udp';
  return { address: [hostname, Number(port || 3478)], transport };
}

async function bind({ address }: Listener): Promise<void> {
  const client = new StunProtocol();
  await client.connectionMade(true);
  await client.request(new Message(methods.BINDING, classes.REQUEST), address);
  await client.close();
}

async function allocate({ address, transport }: Listener): Promise<void> {
  const { iceServers } = iceServersFor('check', Date.now(), settings());
  const { username = '', credential: password = '' } = iceServers.find((one) => one.username) ?? {};
  const client = await createTurnClient({ address, username, password }, { transport });
  await client.close();
}

export const stunCheck: Check = {
  service: 'STUN',
  advice: 'Check STUN_URLS, and that its port is open for UDP.',
  async run() {
    // WebRTC asks STUN servers only over UDP.
    const listeners = settings()
      .STUN_URLS.map(listenerAt)
      .filter((one) => one.transport === 'udp');
    await Promise.all(listeners.map(bind));
    return listeners.length > 0 ? 'Each address answers.' : 'None is set.';
  },
};

export const turnCheck: Check = {
  service: 'TURN',
  advice: 'Check TURN_URLS, its certificate, and that TURN_SECRET is its static-auth-secret.',
  async run() {
    const listeners = settings().TURN_URLS.map(listenerAt);
    await Promise.all(listeners.map(allocate));
    return listeners.length > 0
      ? 'Each address grants an allocation.'
      : 'None is set, so calls from strict networks will fail.';
  },
};
