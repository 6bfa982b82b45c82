// ─── Hook: Android's back button, for what is above the navigator ────────────

import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** With null, the button is left to the navigator. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
