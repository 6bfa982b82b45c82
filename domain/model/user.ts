// ─── Model: User ─────────────────────────────────────────────────────────────

import type { Collection } from '../collection';
import type { QuietHours } from '../quietHours';
import type { EndedSignIns } from './signIn';

/** Of a person, and of anything else that people name. */
export const MAX_NAME_LENGTH = 80;
export const MAX_BLOCKED_NUMBERS = 500;

export const ROLES = ['employee', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export type CallMode = 'voip' | 'carrier';

export const NOTIFICATION_KINDS = [
  'missedCall',
  'voicemail',
  'fax',
  'text',
  'chat',
  'mention',
  'meeting',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** With the display name, the only part of a User that its owner writes. */
export interface Preferences {
  callerId: string | null;
  callMode: CallMode;
  /** Press 1 to connect a call-back, so that a personal voicemail is never bridged. */
  confirmCallBack: boolean;
  blockedNumbers: string[];
  mutedNotifications: NotificationKind[];
  quietHours?: QuietHours;
}

export interface User {
  id: string;
  authId: string;
  companyId: string;
  email: string;
  displayName: string;
  role: Role;
  extensionId: string | null;
  /** Set only once verified, and never shown to a colleague or a callee. */
  mobileNumber: string | null;
  /** When the invitation was last sent; null once the person has signed in. */
  invitedAt: number | null;
  preferences: Preferences;
  /** Counts only while they are an admin. */
  getsWeeklyReport?: boolean;
  searchKeys: string[];
  /** Missing until the company's data has been migrated. */
  sortKey?: string;
  /** The name that the change log last gave them. Missing until they are first renamed. */
  loggedName?: string;
  endedSignIns?: EndedSignIns;
}

export const USERS: Collection<User> = { path: 'users' };

export const DEFAULT_PREFERENCES: Preferences = {
  callerId: null,
  callMode: 'voip',
  confirmCallBack: true,
  blockedNumbers: [],
  mutedNotifications: [],
};
