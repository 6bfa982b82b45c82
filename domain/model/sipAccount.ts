// ─── Model: the SIP account of one device ────────────────────────────────────

import type { Collection } from '../collection';

/** With the cap on queue members, this keeps every ring step inside the switch's 4 KB reply. */
export const MAX_APP_DEVICES = 3;

/** Every app, and one desk phone. */
export const MAX_ACCOUNTS = MAX_APP_DEVICES + 1;

export const SIP_ACCOUNT_ID = /^[ad][a-z\d]{9}$/;

export type DeviceKind = 'app' | 'desk';

/** Server only. The id is "a" (app) or "d" (desk) and nine random lower-case letters or digits. */
export interface SipAccount {
  id: string;
  kind: DeviceKind;
  companyId: string;
  userId: string;
  /** Its user's, so that a call can fetch the two together. Missing until the company is migrated. */
  extensionId?: string | null;
  /** The app installation that holds it; its push registration has the same id. */
  deviceId: string | null;
  /** The sign-in that an app's account ends with. Missing until that app next opens its line. */
  signedInAt?: number;
  /** A guest's account, which can dial this meeting and nothing else. It has no User. */
  guestOfMeetingId?: string;
  password: string;
  lastUsedAt: number;
}

export const SIP_ACCOUNTS: Collection<SipAccount> = { path: 'sipAccounts' };
