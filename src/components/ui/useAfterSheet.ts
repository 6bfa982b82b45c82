// ─── Component: work that waits for a closing sheet to go ────────────────────

import { useRef } from 'react';
import { Platform } from 'react-native';

interface AfterSheet {
  /** Call it as the sheet is closed. */
  afterwards(run: () => void): void;
  /** For the sheet's prop of this name. */
  onGone(): void;
}

const LONGEST_EXIT_MS = 1000;

/** iOS drops a picker or a sheet that is presented while a modal is still leaving. */
export function useAfterSheet(): AfterSheet {
  const deferred = useRef<() => void>(undefined);
  const deadline = useRef<ReturnType<typeof setTimeout>>(undefined);

  function onGone(): void {
    const run = deferred.current;
    deferred.current = undefined;
    clearTimeout(deadline.current);
    run?.();
  }

  function afterwards(run: () => void): void {
    if (Platform.OS !== 'ios') return run();
    deferred.current = run;
    // A sheet that had stepped aside for a question is gone already, and does not say so again.
    deadline.current = setTimeout(onGone, LONGEST_EXIT_MS);
  }

  return { afterwards, onGone };
}
