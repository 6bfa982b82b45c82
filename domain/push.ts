// ─── Domain: what a push carries ─────────────────────────────────────────────

import type { z } from 'zod';

import type { Collection } from './collection';
import type { NotificationKind } from './model/user';
import type { pushTargetSchema, wakeUpSchema } from './schemas/push';

export type PushTarget = z.infer<typeof pushTargetSchema>;

export interface Alert {
  title: string;
  body: string;
  target: PushTarget;
}

/** The people who are to get one alert. Nobody can mute one that has no `kind`. */
export interface Audience {
  userIds: string[];
  kind: NotificationKind | null;
  alert: Alert;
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
