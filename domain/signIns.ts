// ─── Domain: which of a user's sign-ins have been ended ──────────────────────

import type { EndedSignIns, SignOutCause, SignOutEverywhereCause } from './model/signIn';

/** rules/access.rules makes the same test. */
export function hasEnded(ended: EndedSignIns | undefined, signedInAt: number): boolean {
  if (!ended || ended.except.includes(signedInAt)) return false;
  return signedInAt >= ended.from && signedInAt <= ended.until;
}

/** Undefined while the sign-in stands. */
export function signOutCauseOf(
  ended: EndedSignIns | undefined,
  signedInAt: number,
): SignOutCause | undefined {
  if (!hasEnded(ended, signedInAt)) return undefined;
  const everywhere = ended?.everywhere;
  return everywhere && signedInAt <= everywhere.at ? everywhere.cause : 'otherDevice';
}

/** Widens the span to take in one more, and spares those of `others` that still stand. */
export function endOne(
  ended: EndedSignIns | undefined,
  signedInAt: number,
  others: number[],
): EndedSignIns {
  const span: EndedSignIns = {
    from: Math.min(ended?.from ?? signedInAt, signedInAt),
    until: Math.max(ended?.until ?? signedInAt, signedInAt),
    except: [],
    everywhere: ended?.everywhere ?? null,
  };
  const standing = others.filter((other) => other !== signedInAt && !hasEnded(ended, other));
  return { ...span, except: standing.filter((other) => hasEnded(span, other)) };
}

/** Ends every sign-in that was made up to `at`, and spares later ones among `others`. */
export function endAllUntil(
  ended: EndedSignIns | undefined,
  everywhere: { at: number; cause: SignOutEverywhereCause },
  others: number[],
): EndedSignIns {
  const later = others.filter((other) => other > everywhere.at);
  return { ...endOne(ended, everywhere.at, later), from: 0, everywhere };
}
