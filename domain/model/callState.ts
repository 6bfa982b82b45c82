// ─── Model: the documents behind a call, which only the server reads ─────────

import { companyCollection, type Collection } from '../collection';

export interface StoredCall {
  id: string;
  /** The Call as JSON: one field to index and to replace, however many legs there are. */
  state: string;
  endedAt: number | null;
}

export const CALLS: Collection<StoredCall> = { path: 'calls' };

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
