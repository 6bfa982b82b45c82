// ─── Queries: parked calls, and teammates’ ringing calls ─────────────────────

import type { Query } from '../collection';
import {
  parkedCallsOf,
  ringingCallsOf,
  type ParkedCall,
  type RingingCall,
} from '../model/takeableCall';

export function parkedCalls(companyId: string): Query<ParkedCall> {
  return { from: parkedCallsOf(companyId), orderBy: [['since', 'asc']] };
}

export function teammatesCalls(companyId: string, extensionId: string): Query<RingingCall> {
  return {
    from: ringingCallsOf(companyId),
    where: [['teammateIds', 'array-contains', extensionId]],
    orderBy: [['since', 'asc']],
  };
}
