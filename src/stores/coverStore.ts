// ─── Store: whether a call or meeting covers the navigator ───────────────────

import { create } from 'zustand';

export const useCoverStore = create<{ covers: number }>(() => ({ covers: 0 }));

/** Returns the function that takes the cover away again. */
export function addCover(): () => void {
  useCoverStore.setState(({ covers }) => ({ covers: covers + 1 }));
  return () => useCoverStore.setState(({ covers }) => ({ covers: covers - 1 }));
}

export function useIsCovered(): boolean {
  return useCoverStore(({ covers }) => covers > 0);
}
