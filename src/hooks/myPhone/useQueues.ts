// ─── Hook: the company's call queues ─────────────────────────────────────────

import { MAX_CALL_HANDLERS, type Queue } from '#domain/model/callHandling';
import { queuesByName } from '#domain/queries/admin';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useQueues(): LiveRows<Queue> {
  return useLiveList(queuesByName(useAccount().company.id), MAX_CALL_HANDLERS);
}
