// ─── Hook: the queues that the user answers ──────────────────────────────────

import type { Queue } from '#domain/model/callHandling';
import { queuesOfAgent } from '#domain/queries/queues';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

/** Each queue that shows has a listener of its own for its callers. */
export const QUEUES_A_PAGE = 10;

export function useOwnQueues(): LiveRows<Queue> {
  const { company, extension } = useAccount();
  return useLiveList(extension && queuesOfAgent(company.id, extension.id), QUEUES_A_PAGE);
}
