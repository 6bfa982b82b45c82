// ─── Queries: callers to ring back ───────────────────────────────────────────

import type { Query } from '../collection';
import { RING_BACKS, ringBacksOf, type RingBack } from '../model/ringBack';

function sharedWith(extensionId: string, query: Query<RingBack>): Query<RingBack> {
  const { where = [] } = query;
  return { ...query, where: [['readerIds', 'array-contains', extensionId], ...where] };
}

/** Longest waiting first. Only admins may run it. */
export function openRingBacks(companyId: string): Query<RingBack> {
  return {
    from: ringBacksOf(companyId),
    where: [['isOpen', '==', true]],
    orderBy: [['waitingSince', 'asc']],
  };
}

export function closedRingBacks(companyId: string): Query<RingBack> {
  return {
    from: ringBacksOf(companyId),
    where: [['isOpen', '==', false]],
    orderBy: [['closedAt', 'desc']],
  };
}

export function openRingBacksFor(companyId: string, extensionId: string): Query<RingBack> {
  return sharedWith(extensionId, openRingBacks(companyId));
}

export function closedRingBacksFor(companyId: string, extensionId: string): Query<RingBack> {
  return sharedWith(extensionId, closedRingBacks(companyId));
}

export function ringBacksToAlertBy(instant: number): Query<RingBack> {
  return { from: RING_BACKS, everywhere: true, where: [['alertAt', '<=', instant]] };
}
