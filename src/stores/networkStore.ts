// ─── Store: the device's connection ──────────────────────────────────────────

import { create } from 'zustand';

interface NetworkState {
  online: boolean;
  /** "wifi", "cellular" and so on; null until the device has said. */
  transport: string | null;
}

export const useNetworkStore = create<NetworkState>(() => ({ online: true, transport: null }));

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.online);
}
