// ─── Stand-in: a text as a carrier sees it ───────────────────────────────────

export interface SentText {
  from: string;
  to: string;
  text: string;
}
