// ─── Device: the tone heard while the other end rings ────────────────────────

import InCallManager from 'react-native-incall-manager';

/** The library's word for the file named incallmanager_ringback.mp3 in the app's bundle. */
const BUNDLED_TONE = '_BUNDLE_';

export function setRingback(on: boolean): void {
  if (on) InCallManager.startRingback(BUNDLED_TONE);
  else InCallManager.stopRingback();
}
