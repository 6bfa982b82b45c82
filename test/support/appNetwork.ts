// ─── Test support: the network between a page and the switch ─────────────────

import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

import { functionUrl, PORTS } from '#dev/addresses';
import { callableFor } from '#domain/api/callables';
import type { AppLine, IceServer } from '#domain/api/calls';

export const SIP_SOCKET = new RegExp(`:${PORTS.switchHttp}/`);

/** Hand `prepare` to `openPhone`. While it is cut, new sockets are refused too. */
export function sipSocket() {
  const open: WebSocketRoute[] = [];
  const received: string[] = [];
  let isCut = false;

  const prepare = (context: BrowserContext) =>
    context.routeWebSocket(SIP_SOCKET, (socket) => {
      if (isCut) return socket.close();
      const toSwitch = socket.connectToServer();
      toSwitch.onMessage((message) => {
        socket.send(message);
        received.push(String(message));
      });
      open.push(socket, toSwitch);
    });

  async function cut() {
    isCut = true;
    await Promise.all(open.splice(0).map((end) => end.close()));
  }

  function mend() {
    isCut = false;
  }

  return { prepare, cut, mend, received };
}

/** Freezes the latest connection's statistics until the app has restarted ICE to mend it. */
export const provokeIceRestart = (page: Page) =>
  page.evaluate(async () => {
    const connection = window.testAudio.connections.findLast(
      ({ connectionState }) => connectionState === 'connected',
    )!;
    const frozen = await connection.getStats();
    connection.getStats = async () => frozen;
    await new Promise<void>((resolve) =>
      connection.addEventListener('signalingstatechange', () => {
        if (connection.signalingState === 'stable') resolve();
      }),
    );
    connection.getStats = RTCPeerConnection.prototype.getStats;
  });

/** As if the server's settings named these addresses. */
export const usingLine = (addresses: Partial<AppLine>) => (context: BrowserContext) =>
  context.route(functionUrl(callableFor('openLine')), async (route) => {
    if (route.request().postDataJSON()?.data.name !== 'openLine') return route.fallback();
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, ...addresses } } });
  });

export const usingIceServers = (iceServers: IceServer[]) => usingLine({ iceServers });
