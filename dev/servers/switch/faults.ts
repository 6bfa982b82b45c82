// ─── Stand-in switch: keeps one call's failure from ending the process ───────

export function logFault(error: unknown): void {
  console.error('The stand-in switch met a fault:', error);
}

/** For socket and timer callbacks, where nothing else would catch what is thrown. */
export function guarded<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  return (...args) => {
    try {
      callback(...args);
    } catch (error) {
      logFault(error);
    }
  };
}
