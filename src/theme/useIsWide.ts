// ─── Theme: whether the window has room for the rail and panes ───────────────

import { Dimensions, Platform } from 'react-native';
import { create } from 'zustand';

import { WIDE } from './metrics';

/** Android's own line between phones and tablets, on the screen's shorter side. */
const SMALLEST_TABLET = 600;

const screen = Dimensions.get('screen');

/** A phone stays upright, and keeps the system's own stack of screens. */
export const IS_PHONE: boolean =
  Platform.OS !== 'web' && Math.min(screen.width, screen.height) < SMALLEST_TABLET;

export function isWide(): boolean {
  return !IS_PHONE && Dimensions.get('window').width >= WIDE.from;
}

export const useIsWide = create<boolean>(isWide);

Dimensions.addEventListener('change', () => useIsWide.setState(isWide()));
