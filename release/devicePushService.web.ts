// ─── Release: the PushService in a browser, which no gateway reaches ─────────

import type { PushService } from '#src/services/push/pushService';

/** gorush speaks only to Apple and Google. An open page is rung and updated over its own sockets. */
export const devicePushService: PushService = {
  register: async () => null,
  onReceive: () => () => undefined,
  getPermission: async () => 'unavailable',
  requestPermission: async () => undefined,
};
