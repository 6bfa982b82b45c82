// ─── Browser: a phone rings through the system’s own call screen ─────────────

export function announceCall(_caller: string): () => void {
  return () => undefined;
}

export function canAskToNotify(): boolean {
  return false;
}

export async function askToNotify(): Promise<void> {}
