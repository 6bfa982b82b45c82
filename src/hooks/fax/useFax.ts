// ─── Hook: one fax, from its draft to its last status ────────────────────────

import { faxesOf } from '#domain/model/fax';
import { useAccount } from '../../context/AccountContext';
import type { ShownFax } from '../../services/fax/shownFax';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';
import { useFaxes } from './useFaxes';

export function useFax(faxId: string): LiveRow<ShownFax> {
  const document = useLiveDocument(faxesOf(useAccount().company.id), faxId);
  // The list has it sooner, and also when the device is offline.
  const listed = useFaxes().rows.find(({ id }) => id === faxId);
  return { ...document, row: listed ?? document.row };
}
