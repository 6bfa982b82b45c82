// ─── Browser: key presses anywhere in the window ─────────────────────────────

export const HAS_SHORTCUTS: boolean = true;

/** As "Ctrl+Shift+A", or a character alone. Null for a key that is being typed into a field. */
function chordOf({
  key,
  ctrlKey,
  shiftKey,
  altKey,
  metaKey,
  target,
}: KeyboardEvent): string | null {
  if (altKey || metaKey) return null;
  if (ctrlKey) return `Ctrl+${shiftKey ? 'Shift+' : ''}${key.toUpperCase()}`;
  const isTyping = target instanceof Element && target.matches('input, textarea, select');
  return isTyping ? null : key;
}

/** `handle` says whether it knows the chord. Returns the function that stops watching. */
export function watchKeys(handle: (chord: string) => boolean): () => void {
  function onKeyDown(event: KeyboardEvent): void {
    const chord = !event.repeat && chordOf(event);
    if (chord && handle(chord)) event.preventDefault();
  }
  // A text field stops its key presses from bubbling, so they are caught on their way down.
  window.addEventListener('keydown', onKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', onKeyDown, { capture: true });
}

/** False when no search box is in view. */
export function focusSearchBox(): boolean {
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const boxes = [...front.querySelectorAll<HTMLInputElement>('[role="searchbox"]')];
  const box = boxes.find((each) => !each.closest('[aria-hidden="true"]'));
  box?.focus();
  box?.select();
  return box !== undefined;
}
