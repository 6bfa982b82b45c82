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

/** A `duty` is something that the user answers for. It cannot be muted, but keeps quiet hours. */
export type AlertKind = NotificationKind | 'duty';

/** The people who are to get one alert. One with no `kind` is urgent, and nothing silences it. */
export interface Audience {
  userIds: string[];
  kind: AlertKind | null;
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
