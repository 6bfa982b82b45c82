// ─── Utility: the keys that follow a dialled number ──────────────────────────

/** The pause gives the far end time to start listening. */
export function afterPause(postDial: string | null | undefined): string {
  return postDial?.replace(/^,?/, ',') ?? '';
}

/** For a carrier call, where the user has to key them in. */
export function keysText(postDial: string): string {
  return postDial.replace(/,+/g, ' ').trim();
}
