// ─── Hook: customers that were saved offline and then refused ────────────────

import { REFUSED_SAVES, type RefusedSave } from '../../services/customers/senders';
import { useUnsentChanges } from '../data/useUnsentChanges';

export function useRefusedSaves(): RefusedSave[] {
  return useUnsentChanges({ from: REFUSED_SAVES });
}
