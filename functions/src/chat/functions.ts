// ─── Functions: chat triggers and schedules ──────────────────────────────────

export {};
