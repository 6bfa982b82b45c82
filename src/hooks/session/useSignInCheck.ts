// ─── Hook: notices that this device was signed out from elsewhere ────────────

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reportToServer } from '../../services/session/ownSignIn';
import { endSession } from '../../services/session/session';
import { useIsConnected } from '../../stores/networkStore';
import { showFailure } from '../../stores/toastStore';

function check(): void {
  reportToServer()
    .then((reason) => reason && endSession(reason))
    .catch(showFailure);
}

/** Firestore only refuses, so the server is asked why, and nothing is wiped without its word. */
export function useSignInCheck(isShutOut: boolean): void {
  const isConnected = useIsConnected();
  useEffect(() => {
    if (!isConnected) return undefined;
    check();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => returns.remove();
  }, [isConnected, isShutOut]);
}
