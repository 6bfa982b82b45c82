// ─── Model: User ─────────────────────────────────────────────────────────────

import { z } from 'zod';

import type { Collection } from '../collection';
import { e164Field, emailField, idField, instantField, nameField } from './fields';

export const MAX_BLOCKED_NUMBERS = 500;

export const roleSchema = z.enum(['employee', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const callModeSchema = z.enum(['voip', 'carrier']);
export type CallMode = z.infer<typeof callModeSchema>;

export const notificationKindSchema = z.enum([
  'missedCall',
  'voicemail',
  'fax',
  'chat',
  'mention',
  'meeting',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** With the display name, the only part of a User that its owner writes. */
export const preferencesSchema = z.object({
  callerId: e164Field.nullable(),
  callMode: callModeSchema,
  /** Press 1 to connect a call-back, so that a personal voicemail is never bridged. */
  confirmCallBack: z.boolean(),
  blockedNumbers: z.array(e164Field).max(MAX_BLOCKED_NUMBERS),
  mutedNotifications: z.array(notificationKindSchema),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const userSchema = z.object({
  id: idField,
  authId: idField,
  companyId: idField,
  email: emailField,
  displayName: nameField,
  role: roleSchema,
  extensionId: idField.nullable(),
  /** Set only once verified, and never shown to a colleague or a callee. */
  mobileNumber: e164Field.nullable(),
  /** When the invitation was last sent; null once the person has signed in. */
  invitedAt: instantField.nullable(),
  preferences: preferencesSchema,
  searchKeys: z.array(z.string()),
});
export type User = z.infer<typeof userSchema>;

export const USERS: Collection<User> = { path: 'users' };

export const DEFAULT_PREFERENCES: Preferences = {
  callerId: null,
  callMode: 'voip',
  confirmCallBack: true,
  blockedNumbers: [],
  mutedNotifications: [],
};
