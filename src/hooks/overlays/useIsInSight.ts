// ─── Hook: whether the user can see this screen now ──────────────────────────

import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsCovered } from '../../stores/coverStore';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsInSight(): boolean {
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  const covered = useIsCovered();
  return useIsFocused() && appState === 'active' && !covered;
}
