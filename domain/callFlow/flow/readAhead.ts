// ─── Call flow: asking now for what will be needed later ─────────────────────

/**
 * Setup remembers its reads within a change, and those that are made together share a round trip.
 * A failure is left for whoever comes to need the result.
 */
export function readAhead(...reads: unknown[]): void {
  void Promise.allSettled(reads);
}
