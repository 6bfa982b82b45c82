// ─── Store: the device's connection ──────────────────────────────────────────

import { create } from 'zustand';

interface NetworkState {
  /** The device has a network, which is all that a call needs. */
  online: boolean;
  /** False while the servers do not answer, as behind a hotel's sign-in page. */
  reachable: boolean;
  /** "wifi", "cellular" and so on; null until the device has said. */
  transport: string | null;
}

export const useNetworkStore = create<NetworkState>(() => ({
  online: true,
  reachable: true,
  transport: null,
}));

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.online);
}

export function isConnected({ online, reachable }: NetworkState): boolean {
  return online && reachable;
}

/** Whether data can be loaded and saved now. */
export function useIsConnected(): boolean {
  return useNetworkStore(isConnected);
}
