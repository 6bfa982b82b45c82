// ─── Store: the latest alert, held until there is a screen to act on it ──────

import { create } from 'zustand';

import type { Alert } from '#domain/push';

interface AlertState {
  waiting: { alert: Alert; tapped: boolean } | null;
}

export const useAlertStore = create<AlertState>(() => ({ waiting: null }));
