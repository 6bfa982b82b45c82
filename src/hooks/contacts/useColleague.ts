// ─── Hook: a colleague's extension, by their user id ─────────────────────────

import type { Extension } from '#domain/model/extension';
import { extensionHeldBy } from '#domain/queries/contacts';
import { extensionsByName } from '#domain/queries/directory';
import { sortedAsStored } from '#domain/storedFormat';
import { useAccount } from '../../context/AccountContext';
import { useIsConnected } from '../../stores/networkStore';
import { useLiveList } from '../data/useLiveList';

/** Offline, it falls back on the directory that the device has stored. */
export function useColleague(userId: string | undefined): Extension | undefined {
  const { company } = useAccount();
  const online = useIsConnected();
  const exact = useLiveList(userId ? extensionHeldBy(company.id, userId) : null);
  const directory = sortedAsStored(company, extensionsByName(company.id), 'name');
  const stored = useLiveList(exact.loading && !online ? directory : null);
  return exact.rows[0] ?? stored.rows.find((extension) => extension.userId === userId);
}
