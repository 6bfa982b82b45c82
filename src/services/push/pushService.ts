// ─── Interface: PushService ──────────────────────────────────────────────────

import type { Alert, PushTokens, WakeUp } from '#domain/push';

/** `unavailable` is a device that no push can reach. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type ReceivedPush =
  { kind: 'alert'; alert: Alert; tapped: boolean } | { kind: 'wakeUp'; wakeUp: WakeUp };

export interface PushService {
  /** Asks for permission if need be. Null where this device cannot be pushed to. */
  register(): Promise<PushTokens | null>;
  /** Returns the function that stops listening. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  getPermission(): Promise<PushPermission>;
}
