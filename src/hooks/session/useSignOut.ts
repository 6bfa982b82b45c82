// ─── Hook: signing out ───────────────────────────────────────────────────────

import { confirmAndSignOut } from '../../services/session/signOut';
import { useAction, type Action } from '../data/useAction';

export function useSignOut(): Action<void> {
  return useAction(confirmAndSignOut);
}
