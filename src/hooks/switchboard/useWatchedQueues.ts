// ─── Hook: the user’s own queues and, for an admin, the others too ───────────

import type { Queue } from '#domain/model/callHandling';
import { queuesByName } from '#domain/queries/admin';
import { sortedAsStored } from '#domain/storedFormat';
import { useAccount } from '../../context/AccountContext';
import { withoutRepeats } from '../../utils/withoutRepeats';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { QUEUES_A_PAGE, useOwnQueues } from '../queues/useOwnQueues';

export function useWatchedQueues(): LiveRows<Queue> {
  const { user, company } = useAccount();
  const isAdmin = user.role === 'admin';
  const own = useOwnQueues();
  const byName = sortedAsStored(company, queuesByName(company.id), 'name');
  const all = useLiveList(isAdmin ? byName : null, QUEUES_A_PAGE);
  return isAdmin ? { ...all, rows: withoutRepeats([...own.rows, ...all.rows]) } : own;
}
