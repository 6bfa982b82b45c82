// ─── Hook: whether the dialpad and call screens must save height ─────────────

import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 720;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
