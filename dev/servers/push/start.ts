// ─── Stand-in: a gorush gateway that relays to the local PushService ─────────

import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { WebSocketServer, type WebSocket } from 'ws';

import type { GorushNotification } from '#functions/src/push/notifications';
import type { ReceivedPush } from '#src/services/push/pushService';
import { PORTS } from '../../addresses';
import type { StackContext, Stop } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { openJournal } from '../../stack/journal';

export interface RelayedPush {
  token: string;
  push: ReceivedPush;
  /** Exactly what gorush would have been handed. */
  notification: GorushNotification;
}

/** A token that starts so plays a phone from which the app has been removed. */
export const DEAD_TOKEN_PREFIX = 'uninstalled-';

/** The first push to a token that starts so fails, as when Apple or Google is briefly down. */
export const FLAKY_TOKEN_PREFIX = 'flaky-';

function asReceived({ data, title = '', message = '' }: GorushNotification): ReceivedPush {
  if (!('body' in data)) return { kind: 'wakeUp', wakeUp: data };
  return { kind: 'alert', alert: { title, body: message, ...data.body }, tapped: false };
}

export async function start(
  { dataFolder, settings }: StackContext,
  port: number = PORTS.push,
): Promise<Stop> {
  const journal = openJournal<RelayedPush>(dataFolder, 'push');
  const tokenOf = new WeakMap<WebSocket, string | undefined>();
  const failedTokens = new Set<string>();

  /** Returns gorush's log of failures. */
  function relay(notification: GorushNotification): object[] {
    const [token] = notification.tokens;
    const failure = { type: 'failed-push', notif_id: notification.notif_id };
    if (token.startsWith(DEAD_TOKEN_PREFIX)) return [{ ...failure, error: 'Unregistered' }];
    if (token.startsWith(FLAKY_TOKEN_PREFIX) && !failedTokens.has(token)) {
      failedTokens.add(token);
      return [{ ...failure, error: 'ServiceUnavailable' }];
    }

    const push = asReceived(notification);
    journal.add({ token, push, notification });
    for (const device of devices.clients) {
      if (tokenOf.get(device) === token) device.send(JSON.stringify(push));
    }
    return [];
  }

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeader('connection', 'close');
    if (request.url !== '/api/push') return void response.writeHead(404).end();
    if (request.headers.authorization !== `Bearer ${settings.PUSH_GATEWAY_TOKEN}`) {
      return void response.writeHead(401).end();
    }

    const { notifications } = (await json(request)) as { notifications: GorushNotification[] };
    const logs = notifications.flatMap(relay);
    response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
  }

  const server = createServer((request, response) => {
    answer(request, response).catch(() => response.writeHead(400).end());
  });
  // A device listens at /<its token>.
  const devices = new WebSocketServer({ server }).on('connection', (device, { url }) => {
    tokenOf.set(device, url?.slice(1));
    device.on('error', () => device.terminate());
  });

  const stop = await serve(server, port);
  return async () => {
    devices.clients.forEach((device) => device.terminate());
    await stop();
  };
}
