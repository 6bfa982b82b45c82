// ─── Hooks: the callers whom the user shares in ringing back ─────────────────

import { ringBacksOf, type RingBack } from '#domain/model/ringBack';
import {
  closedRingBacks,
  closedRingBacksFor,
  openRingBacks,
  openRingBacksFor,
} from '#domain/queries/ringBacks';
import { useAccount } from '../../context/AccountContext';
import { MOST_COUNTED } from '../../utils/badgeCount';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';
import { useLiveList, type LiveRows } from '../data/useLiveList';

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
