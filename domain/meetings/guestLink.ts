// ─── Meetings: the form of a guest link ──────────────────────────────────────

export const GUEST_PATH = '/guest';

export const SECRET_BYTES = 16;

const SECRET = new RegExp(`[\\da-f]{${2 * SECRET_BYTES}}`);

/** The secret is the fragment, which a browser puts in no request and no Referer. */
export function guestLinkAt(appUrl: string, secret: string): string {
  return new URL(`${GUEST_PATH}#${secret}`, appUrl).href;
}

/** Ignores what a message may have added to the link, such as a full stop. */
export function secretIn(fragment: string): string | undefined {
  return SECRET.exec(fragment.toLowerCase())?.[0];
}
