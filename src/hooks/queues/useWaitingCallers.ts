// ─── Hook: the callers in a queue, longest waiting first ─────────────────────

import type { QueueTicket } from '#domain/model/queueState';
import { callersWaitingIn } from '#domain/queries/queues';
import { useAccount } from '../../context/AccountContext';
import { useIsConnected } from '../../stores/networkStore';
import { useLiveList, type LiveRows } from '../data/useLiveList';

const CALLERS_A_PAGE = 10;

export function useWaitingCallers(queueId: string): LiveRows<QueueTicket> {
  const callers = useLiveList(callersWaitingIn(useAccount().company.id, queueId), CALLERS_A_PAGE);
  // Rows kept on the device may be of calls that ended long ago.
  return useIsConnected() ? callers : { ...callers, rows: [], hasMore: false, loading: true };
}

export function waitingText({ rows, hasMore, loading, failure }: LiveRows<QueueTicket>): string {
  if (failure) return 'Couldn’t load who is waiting';
  if (loading) return 'Checking who is waiting…';
  return rows.length === 0 ? 'Nobody waiting' : `${rows.length}${hasMore ? '+' : ''} waiting`;
}
