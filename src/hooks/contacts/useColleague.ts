// ─── Hook: a colleague's extension, by their user id ─────────────────────────

import type { Extension } from '#domain/model/extension';
import { extensionHeldBy } from '#domain/queries/contacts';
import { extensionsByName } from '#domain/queries/directory';
import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../stores/networkStore';
import { useLiveList } from '../data/useLiveList';

/** Offline, it falls back on the directory that the device has stored. */
export function useColleague(userId: string | undefined): Extension | undefined {
  const { company } = useAccount();
  const online = useIsOnline();
  const exact = useLiveList(userId ? extensionHeldBy(company.id, userId) : null);
  const stored = useLiveList(exact.loading && !online ? extensionsByName(company.id) : null);
  return exact.rows[0] ?? stored.rows.find((extension) => extension.userId === userId);
}
