// ─── Hooks: the callers whom the user shares in ringing back ─────────────────

import { ringBacksOf, type RingBack } from '#domain/model/ringBack';
import {
  closedRingBacks,
  closedRingBacksFor,
  openRingBacks,
  openRingBacksFor,
} from '#domain/queries/ringBacks';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';
import { useLiveList, type LiveRows } from '../data/useLiveList';

/** The badge shares the list's listener, and says "99+" from here on. */
const MOST_COUNTED = 100;

export function useOpenRingBacks(): LiveRows<RingBack> {
  const { companyId, extensionId, role } = useAccount().user;
  const shared = extensionId ? openRingBacksFor(companyId, extensionId) : null;
  return useLiveList(role === 'admin' ? openRingBacks(companyId) : shared, MOST_COUNTED);
}

export function useClosedRingBacks(): LiveRows<RingBack> {
  const { companyId, extensionId, role } = useAccount().user;
  const shared = extensionId ? closedRingBacksFor(companyId, extensionId) : null;
  return useLiveList(role === 'admin' ? closedRingBacks(companyId) : shared);
}

export function useRingBack(number: string): LiveRow<RingBack> {
  return useLiveDocument(ringBacksOf(useAccount().company.id), number);
}
