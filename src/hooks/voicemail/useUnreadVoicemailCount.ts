// ─── Slot: useUnreadVoicemailCount ───────────────────────────────────────────

export function useUnreadVoicemailCount(): number {
  return 0;
}
