// ─── Hook: the company's call queues ─────────────────────────────────────────

import type { Queue } from '#domain/model/callHandling';
import { queuesByName } from '#domain/queries/admin';
import { useAccount } from '../../context/AccountContext';
import type { LiveRows } from '../data/useLiveList';
import { useNamedList } from '../data/useNamedList';

export function useQueues(): LiveRows<Queue> {
  return useNamedList(queuesByName(useAccount().company.id));
}
