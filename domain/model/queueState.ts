// ─── Model: who waits in a queue and who is rung ─────────────────────────────

import { companyCollection } from '../collection';

/** A waiting caller's place in line. Its id is their leg's. The queue's members and admins see it. */
export interface QueueTicket {
  id: string;
  companyId: string;
  callId: string;
  queueId: string;
  waitingSince: number;
  /** An agent may have blocked it. */
  callerNumber: string;
  /** Missing on a ticket that was stored before members could see the line. */
  callerName?: string | null;
  /** Null while no agent is being rung for them. */
  ringEndsAt: number | null;
  /** The agent whom a rotating queue rang last for them. */
  lastAgentId: string | null;
}

export const queueTicketsOf = companyCollection<QueueTicket>('queueTickets');

/** Reserves an agent for one call, whichever queue it is in. Its id is the agent's extension's. */
export interface QueueOffer {
  callId: string;
  /** Zero once the call has let the agent go. Otherwise it frees them if the call is lost. */
  expiresAt: number;
}

export const queueOffersOf = companyCollection<QueueOffer>('queueOffers');

/** The agent whom a rotating queue rang last. Its id is the queue's. */
export interface QueueTurn {
  id: string;
  extensionId: string;
}

export const queueTurnsOf = companyCollection<QueueTurn>('queueTurns');
