// ─── Stand-in: a phone switch with real audio, in place of Asterisk and the carrier ───

import { LOOPBACK, PORTS } from '../../addresses';
import type { StartPart, Stop } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { everyFrame } from './audio/clock';
import { faxIn } from './carrier/faxIn';
import { controlPort } from './control/controlPort';
import { moveAudio, newExchange, type Exchange } from './exchange';
import { guarded, logFault } from './faults';
import { httpServer } from './http';
import { openPlainRtp } from './media/plainRtp';
import { openWebRtc } from './media/webRtc';
import { warmUpVoice } from './prompts/voice';
import { SipEndpoint } from './sip/endpoint';
import { sipHandlers } from './sip/handlers';
import { bindUdp, receiveOverUdp, receiveOverWebSocket, udpPeer } from './sip/transports';

/** A port that answers HTTP, and SIP at /ws. Whoever joins the carrier's port is an outside phone. */
async function openWebPort(
  exchange: Exchange,
  port: number,
  answer: Parameters<typeof httpServer>[0],
): Promise<Stop> {
  const mediaAddress = exchange.context.lanAddress ?? LOOPBACK;
  const endpoint = new SipEndpoint({
    protocol: 'WS',
    port,
    mediaTimeoutSeconds: 15,
    openMedia: (listener) => openWebRtc(mediaAddress, listener),
  });
  const server = httpServer(answer);
  const closeSockets = receiveOverWebSocket(
    server,
    { isTrunk: port === PORTS.carrier },
    (text, peer) => endpoint.receive(text, peer, sipHandlers(exchange)),
  );

  const stopServer = await serve(server, port);
  return async () => {
    closeSockets();
    await stopServer();
  };
}

export const start: StartPart = async (context) => {
  // sip.js and werift can throw from their own timers, and one call must not end the stack.
  process.on('uncaughtException', logFault);

  const socket = await bindUdp(PORTS.switchSip);
  const endpoint = new SipEndpoint({
    protocol: 'UDP',
    port: PORTS.switchSip,
    mediaTimeoutSeconds: 1800,
    openMedia: openPlainRtp,
  });
  const exchange = newExchange(context, (port) => ({ endpoint, peer: udpPeer(socket, port) }));
  receiveOverUdp(socket, (text, peer) => endpoint.receive(text, peer, sipHandlers(exchange)));

  const stops = await Promise.all([
    openWebPort(exchange, PORTS.switchHttp, controlPort(exchange)),
    openWebPort(exchange, PORTS.carrier, (request) => faxIn(exchange, request)),
  ]);
  await warmUpVoice();
  const stopClock = everyFrame(guarded(() => moveAudio(exchange)));

  return async () => {
    stopClock();
    exchange.legs.forEach((leg) => leg.hangUp());
    await Promise.all(stops.map((stop) => stop()));
    socket.close();
  };
};
