// ─── Functions: meetings triggers and schedules ──────────────────────────────

export {};
