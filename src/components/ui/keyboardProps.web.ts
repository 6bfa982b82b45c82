// ─── Component: props that make a control answer keys ────────────────────────

import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

/** The actions are named as `KeyboardEvent.key` names their keys. */
export function onKeys(actions: Record<string, () => void>): ViewProps {
  function onKeyDown(event: KeyboardEvent): void {
    const action = actions[event.key];
    if (!action) return;
    event.preventDefault();
    action();
  }
  return { onKeyDown } as ViewProps;
}

export const TAKES_FOCUS = {
  tabIndex: -1,
  ref: (dialog: HTMLElement | null) => dialog?.focus(),
} as ViewProps;

/** A click inside leaves the cursor in the field where the user is typing. */
export const LEAVES_FOCUS = {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
} as ViewProps;
