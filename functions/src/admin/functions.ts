// ─── Functions: admin triggers and schedules ─────────────────────────────────

export {};
