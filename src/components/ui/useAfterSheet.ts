// ─── Component: work that waits for a closing sheet to go ────────────────────

import { useRef } from 'react';
import { Platform } from 'react-native';

interface AfterSheet {
  /** Call it as the sheet is closed. */
  afterwards(run: () => void): void;
  /** For the sheet's prop of this name. */
  onGone(): void;
}

/** iOS drops a picker or a sheet that is presented while a modal is still leaving. */
export function useAfterSheet(): AfterSheet {
  const deferred = useRef<() => void>(undefined);
  return {
    afterwards(run) {
      if (Platform.OS === 'ios') deferred.current = run;
      else run();
    },
    onGone() {
      deferred.current?.();
      deferred.current = undefined;
    },
  };
}
