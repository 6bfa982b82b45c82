// ─── Call control: redirects, and waiting for them to be taken ───────────────

import type { Step } from '../../switchContract/steps';
import { redirect } from '../flow/commands';
import type { Flow } from '../flow/flow';
import { findLeg, isLive } from '../state/selectors';
import { membersOf, type Member } from './seats';

export type SeatOrder = [member: Member, step: Step];

const LOST_AFTER_MS = 10_000;

export function sendOrder(flow: Flow, first: SeatOrder, second?: SeatOrder): void {
  const [[member], [fellow] = []] = [first, second];
  member.seat.order = { at: flow.at, withLegId: fellow?.id ?? null };
  if (fellow) fellow.seat.order = { at: flow.at, withLegId: member.id };
  redirect(flow, first, second);
}

/** The switch moves neither of two legs if one of them has gone. */
export function hasLostOrder({ call, at }: Flow, { seat, redirecting }: Member): boolean {
  if (!seat.order || !redirecting) return false;
  const fellow = findLeg(call, seat.order.withLegId);
  const isVoid = fellow !== undefined && !isLive(fellow) && fellow.redirecting;
  return isVoid || at - seat.order.at > LOST_AFTER_MS;
}

/** Asterisk can drop a leg that is redirected again before it has taken its step. */
export function hasOrdersInFlight(flow: Flow): boolean {
  return membersOf(flow.call).some(
    (member) => member.seat.order !== null && member.redirecting && !hasLostOrder(flow, member),
  );
}
