// ─── Bridging: redirects that the switch has yet to carry out ────────────────

import type { Flow } from '../flow/flow';
import type { Call, Leg } from '../state/call';
import { membersOf } from '../state/members';
import { findLeg, isLive } from '../state/selectors';

const LOST_AFTER_MS = 10_000;

/** The switch moves neither of two legs if one of them has gone. */
export function hasLostRedirect(
  call: Call,
  at: number,
  { lastRedirect, redirecting }: Leg,
): boolean {
  if (!lastRedirect || !redirecting) return false;
  const fellow = findLeg(call, lastRedirect.withLegId);
  const isVoid = fellow !== undefined && !isLive(fellow) && fellow.redirecting;
  return isVoid || at - lastRedirect.at > LOST_AFTER_MS;
}

/** Asterisk can drop a leg that is redirected again before it has taken its step. */
export function hasRedirectInFlight({ call, at }: Flow): boolean {
  return membersOf(call).some(
    ({ leg }) => leg.lastRedirect && leg.redirecting && !hasLostRedirect(call, at, leg),
  );
}
