// ─── Hook: several extensions, by their ids ──────────────────────────────────

import { MOST_VALUES_IN_A_FILTER } from '#domain/collection';
import type { Extension } from '#domain/model/extension';
import { extensionsAmong } from '#domain/queries/contacts';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

/** Takes as many ids as one filter does. */
export function useExtensionsAmong(ids: string[]): LiveRows<Extension> {
  const { company } = useAccount();
  const query = ids.length > 0 ? extensionsAmong(company.id, ids) : null;
  return useLiveList(query, MOST_VALUES_IN_A_FILTER);
}
