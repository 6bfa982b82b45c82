// ─── Model: Extension, which is also the directory entry ─────────────────────

import { companyCollection } from '../collection';

export interface Away {
  /** Given only when it was booked ahead. */
  from?: number;
  until: number;
  /** The extension that takes the calls; null for voicemail. */
  coverId: string | null;
  /** Played in place of the usual voicemail greeting. */
  greetingId: string | null;
}

export interface Extension {
  id: string;
  companyId: string;
  number: string;
  name: string;
  userId: string | null;
  voicemailBoxId: string;
  /** The desk phone's SIP account. */
  deskDeviceId: string | null;
  /** Whether the holder is signed in to an app. Absent until the company is migrated. */
  hasApp?: boolean;
  screeningOn: boolean;
  /** This and `away` stay stored after they end, so read them through `domain/status`. */
  doNotDisturb: boolean;
  /** Without one, Do Not Disturb lasts until it is turned off. */
  doNotDisturbUntil?: number | null;
  away?: Away | null;
  takesQueueCalls: boolean;
  /** Presence: on a call while this is not empty. */
  liveCallIds: string[];
  /** Those of `liveCallIds` that are a seat in a meeting. */
  meetingCallIds?: string[];
  /** The meeting that they are in, when it is encrypted and so makes no call. */
  encryptedMeetingId?: string | null;
  ringingCallIds?: string[];
  searchKeys: string[];
  keypadKeys: string[];
  /** Missing until the company's data has been migrated. */
  sortKey?: string;
  /** Its holder has left. Only admins see it, until it is handed over or given a new name. */
  unlisted?: boolean;
}

export const extensionsOf = companyCollection<Extension>('extensions');

/** Keyed by extension number, which keeps numbers unique and makes dialling one a single read. */
export interface ExtensionClaim {
  id: string;
  extensionId: string;
}

export const extensionClaimsOf = companyCollection<ExtensionClaim>('extensionClaims');
