// ─── Hook: whether somebody has left the company ─────────────────────────────

import { personInCompany } from '#domain/queries/admin';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';

/** False until it is known, which it is only to an admin. */
export function useHasLeft(userId: string): boolean {
  const { user, company } = useAccount();
  const asks = user.role === 'admin' && user.id !== userId;
  const { rows, loading, failure } = useLiveList(asks ? personInCompany(company.id, userId) : null);
  return asks && rows.length === 0 && !loading && !failure;
}
