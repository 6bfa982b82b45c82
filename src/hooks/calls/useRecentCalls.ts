// ─── Hook: the call log, newest first ────────────────────────────────────────

import type { CallLog } from '#domain/model/call';
import { missedCalls, recentCalls } from '#domain/queries/calls';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useRecentCalls(missedOnly: boolean): LiveRows<CallLog> {
  const { companyId, extensionId } = useAccount().user;
  const query = missedOnly ? missedCalls : recentCalls;
  return useLiveList(extensionId ? query(companyId, extensionId) : null);
}
