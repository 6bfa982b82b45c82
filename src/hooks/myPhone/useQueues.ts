// ─── Hook: the company's call queues ─────────────────────────────────────────

import type { Queue } from '../../../domain/model/callHandling';
import { queuesByName } from '../../../domain/queries/admin';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

const MOST_QUEUES = 200;

export function useQueues(): LiveRows<Queue> {
  return useLiveList(queuesByName(useAccount().company.id), MOST_QUEUES);
}
