// ─── Hook: one fax, from the send queue to its last status ───────────────────

import { useState } from 'react';

import { faxesOf } from '#domain/model/fax';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';
import { useFaxChanges } from './useFaxChanges';
import { useFaxes } from './useFaxes';
import type { ShownFax } from './useUnsentFaxes';

export function useFax(faxId: string): LiveRow<ShownFax> {
  const stored = useLiveDocument(faxesOf(useAccount().company.id), faxId);
  const withChanges = useFaxChanges();
  // The list has it sooner, and also when it is unsent or the device is offline.
  const listed = useFaxes().rows.find(({ id }) => id === faxId);

  // The queue can let go of a fax a moment before the listener brings it.
  const [lastUnsent, setLastUnsent] = useState<ShownFax | null>(null);
  if (listed?.unsent && listed.unsent !== lastUnsent?.unsent) setLastUnsent(listed);

  const fax = stored.row ? withChanges(stored.row) : (listed ?? lastUnsent);
  return { ...stored, row: fax?.deleted ? null : fax };
}
