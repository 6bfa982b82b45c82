// ─── Functions: voicemail triggers and schedules ─────────────────────────────

export {};
