// ─── Hook: the user's faxes that can still be restored ───────────────────────

import { useMemo } from 'react';

import type { Fax } from '#domain/model/fax';
import { deletedFaxes } from '#domain/queries/fax';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

/** A fax that was discarded on its way to the server leaves a row with nothing in it. */
function isRestorable({ direction, mediaKey }: Fax): boolean {
  return direction === 'in' || mediaKey !== null;
}

export function useDeletedFaxes(): LiveRows<Fax> {
  const { company, extension } = useAccount();
  const faxes = useLiveList(extension && deletedFaxes(company.id, extension.id));
  return useMemo(() => ({ ...faxes, rows: faxes.rows.filter(isRestorable) }), [faxes]);
}
