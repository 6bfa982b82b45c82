// ─── Config: a phone never shows the guest’s page ────────────────────────────

/** A guest link is not among the app's links, so it opens in the phone's browser. */
export const IS_GUEST_PAGE: boolean = false;
