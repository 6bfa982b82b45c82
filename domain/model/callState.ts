// ─── Model: the documents behind a call, which only the server reads ─────────

import type { Effect } from '../callFlow/flow/effects';
import { companyCollection, type Collection } from '../collection';

export interface StoredCall {
  id: string;
  /** The Call as JSON: one field to index and to replace, however many legs there are. */
  state: string;
  endedAt: number | null;
}

export const CALLS: Collection<StoredCall> = { path: 'calls' };

/** Stored together with the change that caused it, and removed once it has been carried out. */
export interface OwedEffect {
  id: string;
  effect: Effect;
  createdAt: number;
  triedAt: number;
  /** The follow-up that is to make the first try. Null once something has taken that on. */
  followUp?: string | null;
}

export const OWED_EFFECTS: Collection<OwedEffect> = { path: 'callEffects' };

/** A waiting caller's place in line. Its id is their leg's. */
export interface QueueTicket {
  id: string;
  queueId: string;
  joinedAt: number;
  expiresAt: number;
}

export const queueTicketsOf = companyCollection<QueueTicket>('queueTickets');

/** The member whom a rotating queue rang last. Its id is the queue's. */
export interface QueueTurn {
  id: string;
  extensionId: string;
}

export const queueTurnsOf = companyCollection<QueueTurn>('queueTurns');
