// ─── Screen: the guest’s page, which only a browser has ──────────────────────

/** Keeps that page out of a phone's bundle. See IS_GUEST_PAGE. */
export function GuestScreen(): null {
  return null;
}
