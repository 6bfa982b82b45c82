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

interface ShownToast extends Toast {
  /** Counts toasts, so that each one gets its own entrance. */
  serial: number;
}

interface ToastState {
  staying: ShownToast | null;
  toast: ShownToast | null;
}

export const useToastStore = create<ToastState>(() => ({ staying: null, toast: null }));

let serial = 0;

function slotOf({ stays }: Toast): keyof ToastState {
  return stays ? 'staying' : 'toast';
}

export function showToast(toast: Toast): void {
  serial += 1;
  useToastStore.setState({ [slotOf(toast)]: { ...toast, serial } });
}

export function isShown(toast: Toast): boolean {
  return useToastStore.getState()[slotOf(toast)]?.title === toast.title;
}

export function showDone(title: string): void {
  showToast({ icon: 'checkmark', title });
}

export function showFailure(error: unknown): void {
  showToast({ icon: 'alert', title: 'That didn’t work', detail: failureMessage(error) });
}

/** Without an argument, every toast goes. */
export function dismissToast(toast?: Toast): void {
  useToastStore.setState(toast ? { [slotOf(toast)]: null } : useToastStore.getInitialState());
}
