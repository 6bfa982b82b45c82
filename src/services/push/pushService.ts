// ─── Interface: PushService ──────────────────────────────────────────────────

import type { Alert, PushTokens, WakeUp } from '#domain/push';
import type { Permission } from '../permissions/permission';

/** `unavailable` is a device that no push can reach. */
export type PushPermission = Permission | 'unavailable';

export type ReceivedPush =
  { kind: 'alert'; alert: Alert; tapped: boolean } | { kind: 'wakeUp'; wakeUp: WakeUp };

export interface PushService {
  /** Asks the user nothing. Null where this device cannot be pushed to. */
  register(): Promise<PushTokens | null>;
  /** Returns the function that stops listening. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  getPermission(): Promise<PushPermission>;
  /** Shows the system's question about notifications. */
  requestPermission(): Promise<void>;
}
