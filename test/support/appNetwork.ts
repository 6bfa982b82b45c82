// ─── Test support: the network between a page and the switch ─────────────────

import type { BrowserContext, WebSocketRoute } from '@playwright/test';

import { functionUrl, PORTS } from '#dev/addresses';
import { callableFor } from '#domain/api/callables';
import type { IceServer } from '#domain/api/calls';

export const SIP_SOCKET = new RegExp(`:${PORTS.switchHttp}/`);

/** Hand `prepare` to `openPhone`. While it is cut, new sockets are refused too. */
export function sipSocket() {
  const open: WebSocketRoute[] = [];
  let isCut = false;

  const prepare = (context: BrowserContext) =>
    context.routeWebSocket(SIP_SOCKET, (socket) =>
      isCut ? socket.close() : open.push(socket, socket.connectToServer()),
    );

  async function cut() {
    isCut = true;
    await Promise.all(open.splice(0).map((end) => end.close()));
  }

  function mend() {
    isCut = false;
  }

  return { prepare, cut, mend };
}

/** As if the server's settings named these STUN and TURN servers. */
export const usingIceServers = (iceServers: IceServer[]) => (context: BrowserContext) =>
  context.route(functionUrl(callableFor('openLine')), async (route) => {
    if (route.request().postDataJSON()?.data.name !== 'openLine') return route.fallback();
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, iceServers } } });
  });
