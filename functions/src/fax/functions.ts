// ─── Functions: fax triggers and schedules ───────────────────────────────────

export {};
