// ─── Domain: what a push carries ─────────────────────────────────────────────

import type { z } from 'zod';

import type { Collection } from './collection';
import type { pushTargetSchema, wakeUpSchema } from './schemas/push';

export type PushTarget = z.infer<typeof pushTargetSchema>;

export interface Alert {
  title: string;
  body: string;
  target: PushTarget;
}

export type WakeUp = z.infer<typeof wakeUpSchema>;

export interface PushTokens {
  platform: 'ios' | 'android';
  token: string;
  /** iOS only: the PushKit token, for calls. */
  voipToken: string | null;
}

/** The Android notification channel that alerts arrive on. */
export const ALERT_CHANNEL = 'alerts';

/** Written by its user. Its id is the device's. */
export interface PushRegistration extends PushTokens {
  id: string;
  userId: string;
  refreshedAt: number;
}

export function pushRegistrationsOf(userId: string): Collection<PushRegistration> {
  return { path: `users/${userId}/pushRegistrations` };
}

/** Server only: proof that a user has had an alert. It holds the words only until they are sent. */
export interface PushDelivery {
  id: string;
  userId: string;
  alert: Alert | null;
  createdAt: number;
  retryAt: number | null;
  /** The devices that have not had it yet. Absent until a try has failed. */
  deviceIds?: string[];
}

export const PUSH_DELIVERIES: Collection<PushDelivery> = { path: 'pushDeliveries' };
