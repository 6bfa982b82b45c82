// ─── Store: light, dark or as the system has it ──────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface AppearanceState {
  appearance: Appearance;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
