// ─── Functions: calls triggers and schedules ─────────────────────────────────

export {};
