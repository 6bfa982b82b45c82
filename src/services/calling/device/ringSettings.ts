// ─── Device: Android's settings that can keep a call from ringing ────────────

import { callServiceModule } from './callServiceModule';

export interface RingSetting {
  /** The user changes it outside the app, so ask again when the app returns to the front. */
  allowsRinging(): boolean;
  openSystemPage(): void;
}

/** Null on iOS and in a browser, which have neither setting. */
export function ringSettings(): Record<'fullScreenIntent' | 'battery', RingSetting> | null {
  const android = callServiceModule;
  if (!android) return null;
  return {
    fullScreenIntent: {
      allowsRinging: () => android.canUseFullScreenIntent(),
      openSystemPage: () => android.openFullScreenIntentPage(),
    },
    battery: {
      allowsRinging: () => !android.isBatteryRestricted(),
      openSystemPage: () => android.openBatteryPage(),
    },
  };
}
