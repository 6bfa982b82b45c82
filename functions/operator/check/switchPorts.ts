// ─── Check: the ports by which apps and desk phones reach the switch ─────────

import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createConnection, isIPv6 } from 'node:net';
import { connect } from 'node:tls';
import { urlToHttpOptions } from 'node:url';

import { WebSocket } from 'ws';

import type { SipTransport } from '#domain/model/switch';
import { SIP_TLS_PORT } from '../../src/switch/directory';
import type { SwitchCheck } from './probe';

const SIP_PORT = 5060;

export const socketCheck: SwitchCheck = {
  service: 'Switch socket',
  advice: 'Check SWITCH_SOCKET_URL, and that the proxy passes WebSockets to /ws.',
  async run({ socketUrl }) {
    const socket = new WebSocket(socketUrl, 'sip');
    await once(socket, 'open');
    socket.close();
    return 'An app can connect.';
  },
};

/** Any reply will do: the switch challenges a stranger's request. */
async function askOverUdp(host: string, port: number): Promise<void> {
  const id = randomUUID();
  const request = [
    'OPTIONS sip:check.invalid SIP/2.0',
    `Via: SIP/2.0/UDP check.invalid;rport;branch=z9hG4bK${id}`,
    `From: <sip:check@check.invalid>;tag=${id}`,
    'To: <sip:check@check.invalid>',
    `Call-ID: ${id}`,
    'CSeq: 1 OPTIONS',
    'Max-Forwards: 70',
    'Content-Length: 0\r\n\r\n',
  ];
  const socket = createSocket(isIPv6(host) ? 'udp6' : 'udp4');
  socket.on('connect', () => socket.send(request.join('\r\n'))).connect(port, host);
  await once(socket, 'message').finally(() => socket.close());
}

async function shakeHands(host: string, port: number): Promise<void> {
  const socket = connect({ host, port });
  await once(socket, 'secureConnect').finally(() => socket.destroy());
}

async function connectOverTcp(host: string, port: number): Promise<void> {
  const socket = createConnection({ host, port });
  await once(socket, 'connect').finally(() => socket.destroy());
}

const PROBES: Record<SipTransport, (host: string, port: number) => Promise<void>> = {
  UDP: askOverUdp,
  TCP: connectOverTcp,
  TLS: shakeHands,
};

export const sipCheck: SwitchCheck = {
  service: 'Switch SIP port',
  advice: 'Check SWITCH_SIP_HOST, local/transports.conf, the certificate and the firewall.',
  async run({ sipHost, sipTransport }) {
    const address = urlToHttpOptions(new URL(`sip://${sipHost}`));
    const port = Number(address.port ?? (sipTransport === 'TLS' ? SIP_TLS_PORT : SIP_PORT));
    await PROBES[sipTransport](String(address.hostname), port);
    return `A desk phone can reach it over ${sipTransport}.`;
  },
};
