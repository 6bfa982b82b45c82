// ─── Store: row changes that the server has yet to confirm ───────────────────

import { create } from 'zustand';

import type { UnconfirmedChange } from '../services/data/applyChanges';

interface UnsentState {
  /** By collection path, oldest first. */
  changes: Record<string, UnconfirmedChange[]>;
  /** How many queued items are held up. */
  waitingCount: number;
}

export const useUnsentStore = create<UnsentState>(() => ({ changes: {}, waitingCount: 0 }));
