// ─── Browser: a phone or a tablet gives the app no key presses ───────────────

export const HAS_SHORTCUTS: boolean = false;

export function watchKeys(_handle: (chord: string) => boolean): () => void {
  return () => undefined;
}

export function focusSearchBox(): boolean {
  return false;
}
