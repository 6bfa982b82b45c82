// ─── Hook: how many people are behind some extensions, in words ──────────────

import { spareExtensions } from '#domain/queries/directory';
import { useAccount } from '../../context/AccountContext';
import { countText } from '../../utils/countText';
import { useLiveList } from '../data/useLiveList';

const MOST_SPARES = 1000;

/** A spare extension can be a member of a queue or a box, but is nobody. */
export function useHeadcount(): (extensionIds: string[]) => string {
  const spares = useLiveList(spareExtensions(useAccount().company.id), MOST_SPARES).rows;
  const spareIds = new Set(spares.map(({ id }) => id));
  return (extensionIds) => {
    const count = extensionIds.filter((id) => !spareIds.has(id)).length;
    return countText(count, 'person', 'people');
  };
}
