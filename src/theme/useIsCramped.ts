// ─── Theme: whether large text has used up the width ─────────────────────────

import { Dimensions } from 'react-native';
import { create } from 'zustand';

import { WIDE } from './metrics';
import { textScale } from './textScale';
import { isWide } from './useIsWide';

/** In points at the usual text size. */
const ROOMY_WIDTH = 280;

function isCramped(): boolean {
  const width = isWide() ? WIDE.list : Dimensions.get('window').width;
  return width / textScale() < ROOMY_WIDTH;
}

/** When true, parts drop their decoration, and stack what they would set side by side. */
export const useIsCramped = create<boolean>(isCramped);

Dimensions.addEventListener('change', () => useIsCramped.setState(isCramped()));
