// ─── Stand-in switch: SIP over UDP and over WebSocket ────────────────────────

import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { Server } from 'node:http';

import { WebSocketServer } from 'ws';

import { LOOPBACK, PORTS } from '../../../addresses';
import { guarded, logFault } from '../faults';
import type { Peer } from './endpoint';

const BURST_BUFFER_BYTES = 4 * 1024 * 1024;
const KEEP_ALIVE_REPLY = '\r\n';

type Receive = (text: string, peer: Peer) => void;

export async function bindUdp(port: number): Promise<Socket> {
  const socket = createSocket({ type: 'udp4', recvBufferSize: BURST_BUFFER_BYTES });
  await once(socket.bind(port, LOOPBACK), 'listening');
  return socket.on('error', logFault);
}

export function udpPeer(socket: Socket, port: number): Peer {
  return {
    // The switch calls itself when the carrier sends a call back to one of its own numbers.
    isTrunk: port === PORTS.trunkSip || port === PORTS.switchSip,
    isOpen: () => true,
    send: (text) => socket.send(text, port, LOOPBACK),
  };
}

export function receiveOverUdp(socket: Socket, receive: Receive): void {
  socket.on(
    'message',
    guarded((bytes, { port }) => receive(bytes.toString(), udpPeer(socket, port))),
  );
}

/** Returns what closes the sockets. */
export function receiveOverWebSocket(
  server: Server,
  { isTrunk }: Pick<Peer, 'isTrunk'>,
  receive: Receive,
): () => void {
  const sockets = new WebSocketServer({ server, path: '/ws', handleProtocols: () => 'sip' });
  sockets.on('error', logFault);
  sockets.on('connection', (socket) => {
    const peer: Peer = {
      isTrunk,
      isOpen: () => socket.readyState === socket.OPEN,
      send: (text) => socket.send(text),
    };
    const read = (text: string): void =>
      text.trim() ? receive(text, peer) : peer.send(KEEP_ALIVE_REPLY);

    socket.on(
      'message',
      guarded((data) => read(String(data))),
    );
    socket.on('error', () => socket.terminate());
  });
  return () => sockets.clients.forEach((socket) => socket.terminate());
}
