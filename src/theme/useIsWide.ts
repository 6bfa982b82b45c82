// ─── Theme: whether the window is wider than the app's column ────────────────

import { useWindowDimensions } from 'react-native';

import { COLUMN } from './metrics';

export function useIsWide(): boolean {
  return useWindowDimensions().width > COLUMN.maxWidth;
}
