// ─── Component: how the message box behaves in a browser ─────────────────────

import type { TextInputProps, TextStyle } from 'react-native';

const GROWS_WITH_ITS_TEXT = { fieldSizing: 'content' } as TextStyle;

/** At a desk Enter sends, and Shift+Enter starts a new line. */
export function platformInput(send: () => void): TextInputProps {
  return {
    style: GROWS_WITH_ITS_TEXT,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
      const atDesk = matchMedia('(pointer: fine)').matches;
      if (key !== 'Enter' || shiftKey || isComposing || !atDesk) return;
      event.preventDefault();
      send();
    },
  };
}
