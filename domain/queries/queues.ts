// ─── Queries: queues and the callers who wait in them ────────────────────────

import type { Query } from '../collection';
import { queuesOf, type Queue } from '../model/callHandling';
import { queueTicketsOf, type QueueTicket } from '../model/queueState';

export function queuesOfAgent(companyId: string, extensionId: string): Query<Queue> {
  return {
    from: queuesOf(companyId),
    where: [['memberExtensionIds', 'array-contains', extensionId]],
  };
}

/** First those for whom nobody is being rung, the longest waiting in front. */
export function ticketsInQueue(companyId: string, queueId: string): Query<QueueTicket> {
  return {
    from: queueTicketsOf(companyId),
    where: [['queueId', '==', queueId]],
    orderBy: [
      ['ringEndsAt', 'asc'],
      ['waitingSince', 'asc'],
    ],
  };
}

export function callersWaitingIn(companyId: string, queueId: string): Query<QueueTicket> {
  return { ...ticketsOfCompany(companyId), where: [['queueId', '==', queueId]] };
}

export function ticketsAhead(companyId: string, queueId: string, of: number): Query<QueueTicket> {
  return {
    from: queueTicketsOf(companyId),
    where: [
      ['queueId', '==', queueId],
      ['waitingSince', '<', of],
    ],
  };
}

export function ticketsWithoutRing(companyId: string): Query<QueueTicket> {
  return { from: queueTicketsOf(companyId), where: [['ringEndsAt', '==', null]] };
}

export function ticketsOfCompany(companyId: string): Query<QueueTicket> {
  return { from: queueTicketsOf(companyId), orderBy: [['waitingSince', 'asc']] };
}

export function ticketsEverywhere(): Query<QueueTicket> {
  return { ...ticketsOfCompany('any'), everywhere: true };
}
