// ─── Store: the toast on screen ──────────────────────────────────────────────

import { create } from 'zustand';

import type { IconName } from '../theme/iconName';
import { failureMessage } from '../utils/failure';

export interface Toast {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; run(): void };
  /** Later toasts show below it and do not replace it, so that its action stays in reach. */
  stays?: boolean;
}

interface ToastState {
  toast: Toast | null;
  /** Counts toasts, so that each one gets its own entrance. */
  serial: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, serial: 0 }));

export function showToast(toast: Toast): void {
  useToastStore.setState(({ serial }) => ({ toast, serial: serial + 1 }));
}

export function showDone(title: string): void {
  showToast({ icon: 'checkmark', title });
}

export function showFailure(error: unknown): void {
  showToast({ icon: 'alert', title: 'That didn’t work', detail: failureMessage(error) });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
