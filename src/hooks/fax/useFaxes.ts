// ─── Hook: the user's faxes, newest first ────────────────────────────────────

import { faxesOfExtension } from '#domain/queries/fax';
import { useAccount } from '../../context/AccountContext';
import type { ShownFax } from '../../services/fax/shownFax';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useFaxes(): LiveRows<ShownFax> {
  const { company, extension } = useAccount();
  return useLiveList(extension && faxesOfExtension(company.id, extension.id));
}
