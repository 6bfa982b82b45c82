// ─── Slot: startCalling ──────────────────────────────────────────────────────

export function startCalling(): void {}
