// ─── Slot: useUnreadFaxCount ─────────────────────────────────────────────────

export function useUnreadFaxCount(): number {
  return 0;
}
