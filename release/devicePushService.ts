// ─── Slot: devicePushService ─────────────────────────────────────────────────

import type { PushService } from '../src/services/push/pushService';

export const devicePushService: PushService = {
  register: async () => null,
  onReceive: () => () => undefined,
  getPermission: async () => 'undetermined',
};
