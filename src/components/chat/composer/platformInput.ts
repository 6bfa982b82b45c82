// ─── Component: how the message box behaves on a phone ───────────────────────

import type { TextInputProps } from 'react-native';

/** The box grows by itself there, and Return starts a new line. */
export function platformInput(_send: () => void): TextInputProps {
  return { submitBehavior: 'newline' };
}
