// ─── Slot: localPushService ──────────────────────────────────────────────────

import type { PushService } from '../../src/services/push/pushService';

export const localPushService: PushService = {
  register: async () => null,
  onReceive: () => () => undefined,
  getPermission: async () => 'undetermined',
};
