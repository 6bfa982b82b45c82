// ─── Store: what this device needs in order to ring ──────────────────────────

import { create } from 'zustand';

import type { Permission } from '../services/permissions/permission';
import type { PushPermission } from '../services/push/pushService';

/** Each is null until it is known, and on a device that has no such thing. */
export interface Readiness {
  microphone: Permission | null;
  notifications: PushPermission | null;
  canUseFullScreen: boolean | null;
  canRunInBackground: boolean | null;
  /** The server holds a push token with which a call can wake the app. */
  canBeWoken: boolean | null;
}

export const useReadinessStore = create<Readiness>(() => ({
  microphone: null,
  notifications: null,
  canUseFullScreen: null,
  canRunInBackground: null,
  canBeWoken: null,
}));
