// ─── Dev: a PushService fed by the stand-in gateway ──────────────────────────

import type { PushTokens } from '#domain/push';
import { deviceId } from '#src/services/deviceId';
import { newPushHub, type PushHub } from '#src/services/push/pushHub';
import type { PushPermission, PushService } from '#src/services/push/pushService';
import { PORTS } from '../addresses';
import { DEV_HOST } from './devHost';

interface LocalPushService extends PushService, PushHub {
  registrations: PushTokens[];
  permission: PushPermission;
}

const RECONNECT_MS = 1000;

let listening: Promise<void> | undefined;

/** Resolves once pushes can arrive, and from then on keeps reconnecting. */
function listenAs(token: string): Promise<void> {
  return new Promise((resolve) => {
    const socket = new WebSocket(`ws://${DEV_HOST}:${PORTS.push}/${token}`);
    socket.onopen = () => resolve();
    socket.onmessage = ({ data }) => localPushService.fire(JSON.parse(data));
    socket.onclose = () => setTimeout(() => resolve(listenAs(token)), RECONNECT_MS);
  });
}

export const localPushService: LocalPushService = {
  ...newPushHub(),
  registrations: [],
  permission: 'granted',

  async register() {
    const token = `local-${await deviceId()}`;
    await (listening ??= listenAs(token));
    const tokens: PushTokens = { platform: 'android', token, voipToken: null };
    localPushService.registrations.push(tokens);
    return tokens;
  },

  getPermission: async () => localPushService.permission,

  async requestPermission() {
    if (localPushService.permission === 'undetermined') localPushService.permission = 'granted';
  },
};

// Tests and the debugger's console fire pushes and change the permission through this.
Object.assign(globalThis, { localPushService });
