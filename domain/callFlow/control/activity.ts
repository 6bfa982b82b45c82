// ─── Call control: what a leg can be doing at a user's command ───────────────

export type ControlActivity = never;
