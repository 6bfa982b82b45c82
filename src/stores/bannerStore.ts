// ─── Store: the ringing banner, and where it can be drawn ────────────────────

import type { ComponentType } from 'react';
import { create } from 'zustand';

interface BannerState {
  /** The wide layout sets it. Without it, a ringing call covers the screen. */
  Banner: ComponentType | null;
  /** The sheets that are open, from back to front. */
  sheetIds: string[];
}

export const useBannerStore = create<BannerState>(() => ({ Banner: null, sheetIds: [] }));

export function useRingsInBanner(): boolean {
  return useBannerStore(({ Banner }) => Banner !== null);
}
