// ─── Model: outside callers who are owed a call ──────────────────────────────

import { companyCollection, type Collection, type Expiring } from '../collection';
import type { RealConversation } from '../ringBack/conversation';
import type { Named } from './callEvent';
import type { Place } from './callHandling';

export const CLOSING_REASONS = ['dealtWith', 'unreachable', 'wrongNumber', 'unwanted'] as const;
export type ClosingReason = (typeof CLOSING_REASONS)[number];

export const CLAIM_MINUTES = 30;
export const KEPT_AFTER_CLOSING_DAYS = 7;

/** One call in which the caller reached nobody, or asked to be rung back. */
export interface Miss {
  callId: string;
  at: number;
  how: 'missed' | 'voicemail' | 'gaveUpInQueue' | 'gaveUpInMenu' | 'asked';
  callerName: string | null;
  businessE164: string | null;
  lineName: string | null;
  /** Whoever answers these shares the entry. */
  lines: Place[];
  /** The receptionist that it came through, whose opening hours count. */
  menuId: string | null;
  message: { voicemailId: string; boxId: string } | null;
}

export interface Dismissal {
  by: Named;
  at: number;
  reason: ClosingReason;
  /** The latest miss that they had seen. A later one opens the entry again. */
  through: number;
}

export type Closing = RealConversation | Dismissal;

/** What has happened with one number, oldest first. Its id is the number. Server only. */
export interface RingBackLedger extends Expiring {
  misses: Miss[];
  conversations: RealConversation[];
  /** Conversations that turned out to be with an answering machine. */
  machineCallIds: string[];
  dismissals: Dismissal[];
}

/** Who is seeing to an open entry. Each person is named by their extension. */
export interface Handling {
  /** It lapses after CLAIM_MINUTES. */
  claim: { by: Named; at: number; dialled: boolean } | null;
  assignee: (Named & { userId: string }) | null;
  /** The call that is ringing the number, or talking to it, now. */
  liveCall: { callId: string; by: Named } | null;
  adminsAlerted: boolean;
}

/** Derived from its ledger. Its id is the caller's number, so a caller has at most one. */
export interface RingBack extends Handling, Expiring {
  id: string;
  companyId: string;
  isOpen: boolean;
  /** Newest first, and only the latest few of `tries`. */
  misses: Miss[];
  tries: number;
  waitingSince: number;
  lastMissedAt: number;
  /** The extensions that share it. Admins read them all. */
  readerIds: string[];
  dueAt: number | null;
  /** `dueAt`, until admins have been alerted. */
  alertAt: number | null;
  closing: Closing | null;
  closedAt: number | null;
}

export const RING_BACKS: Collection<RingBack> = { path: 'ringBacks', ttlField: 'expireAt' };
export const ringBacksOf = companyCollection<RingBack>(RING_BACKS.path);

export const LEDGERS: Collection<RingBackLedger> = {
  path: 'ringBackLedgers',
  ttlField: 'expireAt',
};
export const ringBackLedgersOf = companyCollection<RingBackLedger>(LEDGERS.path);
