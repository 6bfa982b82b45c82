// ─── Store: where a call's sound can come out ────────────────────────────────

import { create } from 'zustand';

export interface AudioRoute {
  /** The system's own name for it, such as a headset's. */
  name: string;
  type: 'Phone' | 'Speaker' | 'Headset' | 'Bluetooth' | 'CarAudio';
  selected?: boolean;
}

export const BUILT_IN_ROUTES: AudioRoute[] = [
  { name: 'Phone', type: 'Phone', selected: true },
  { name: 'Speaker', type: 'Speaker' },
];

export const useAudioRouteStore = create<{ routes: AudioRoute[] }>(() => ({
  routes: BUILT_IN_ROUTES,
}));

export function selectedRouteType(routes: AudioRoute[]): AudioRoute['type'] | undefined {
  return routes.find((route) => route.selected)?.type;
}
