// ─── Service: hands each push to every handler ───────────────────────────────

import type { PushService, ReceivedPush } from './pushService';

export interface PushHub extends Pick<PushService, 'onReceive'> {
  fire(push: ReceivedPush): void;
}

export function newPushHub(): PushHub {
  const handlers = new Set<(push: ReceivedPush) => void>();
  return {
    fire: (push) => handlers.forEach((handler) => handler(push)),
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
