// ─── Domain: what a push carries ─────────────────────────────────────────────

import { z } from 'zod';

import type { Collection } from './collection';
import { idField } from './model/fields';

/** What opens when the push is tapped. */
export const pushTargetSchema = z.discriminatedUnion('opens', [
  z.object({ opens: z.literal('call'), callLogId: idField }),
  z.object({ opens: z.literal('voicemail'), voicemailId: idField }),
  z.object({ opens: z.literal('fax'), faxId: idField }),
  z.object({ opens: z.literal('conversation'), conversationId: idField }),
  z.object({ opens: z.literal('directChat'), userId: idField }),
  z.object({ opens: z.literal('meeting'), meetingId: idField }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

export interface Alert {
  title: string;
  body: string;
  target: PushTarget;
}

/** Wakes a sleeping app, which then registers and is rung. */
export const wakeUpSchema = z.object({
  callId: idField,
  callerNumber: z.string(),
  callerName: z.string(),
});
export type WakeUp = z.infer<typeof wakeUpSchema>;

export interface PushTokens {
  platform: 'ios' | 'android';
  token: string;
  /** iOS only: the PushKit token, for calls. */
  voipToken: string | null;
}

export const pushTokenField = z.string().min(1).max(1024);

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
}

export const PUSH_DELIVERIES: Collection<PushDelivery> = { path: 'pushDeliveries' };
