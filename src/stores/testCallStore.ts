// ─── Store: what this device saw of its last test call ───────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `refused` is the system's doing, and `failed` is an answer that led to no conversation. */
export type Milestone = 'pushed' | 'rang' | 'refused' | 'connected' | 'failed';

export interface TestCall {
  callId: string;
  dueAt: number;
  milestones: Milestone[];
}

/** Stored, because the app may be killed both before the call and after it. */
export const useTestCallStore = create<{ last: TestCall | null }>()(
  persist((): { last: TestCall | null } => ({ last: null }), {
    name: 'testCall',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
