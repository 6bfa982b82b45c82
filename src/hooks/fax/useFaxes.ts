// ─── Hook: the user's faxes, with the unsent ones on top ─────────────────────

import { useMemo } from 'react';

import { faxesOfExtension } from '#domain/queries/fax';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useFaxChanges } from './useFaxChanges';
import { useUnsentFaxes, type ShownFax } from './useUnsentFaxes';

export function useFaxes(): LiveRows<ShownFax> {
  const { company, extension } = useAccount();
  const stored = useLiveList(extension && faxesOfExtension(company.id, extension.id));
  const unsent = useUnsentFaxes();
  const withChanges = useFaxChanges();

  return useMemo(() => {
    const storedIds = new Set(stored.rows.map(({ id }) => id));
    const rows = [
      ...unsent.filter(({ id }) => !storedIds.has(id)),
      ...stored.rows.map(withChanges).filter(({ deleted }) => !deleted),
    ];
    return { ...stored, rows };
  }, [stored, unsent, withChanges]);
}
