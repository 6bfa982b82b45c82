// ─── Hook: whether the dialpad and call screens must save height ─────────────

import { useWindowDimensions } from 'react-native';

import { useIsCramped } from '../../theme/useIsCramped';

const ROOMY_HEIGHT = 720;

/** Large text leaves as little room as a small phone does. */
export function useIsShortScreen(): boolean {
  const cramped = useIsCramped();
  return useWindowDimensions().height < ROOMY_HEIGHT || cramped;
}
