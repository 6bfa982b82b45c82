// ─── Call control: who is in a call ──────────────────────────────────────────

import { dropLeg } from '../flow/commands';
import type { Flow } from '../flow/flow';
import type { Call, Leg, Participant } from '../state/call';
import { connectedLegs } from '../state/participantStatus';
import type { Seat } from '../state/seat';
import { findLeg, isLive } from '../state/selectors';

export type Member = Leg & { seat: Seat };

export function isMember(leg: Leg | undefined): leg is Member {
  return leg !== undefined && leg.seat !== null && isLive(leg);
}

export function membersOf(call: Call): Member[] {
  return call.legs.filter(isMember);
}

/** The same for both of a user's legs while a call moves between their phones. */
export function personOn(leg: Leg): string {
  return leg.extensionId ?? leg.id;
}

export function legInUse(call: Call, participant: Participant): Leg | undefined {
  return connectedLegs(call, participant).findLast(isLive);
}

export function partnerOf(call: Call, leg: Leg): Leg | undefined {
  const partner = findLeg(call, leg.partnerId);
  return partner && isLive(partner) && partner.partnerId === leg.id ? partner : undefined;
}

export function seat(leg: Leg, details: Pick<Seat, 'facing'> & Partial<Seat>): Member {
  const taken: Seat = {
    id: leg.id,
    placement: 'paired',
    order: null,
    invitedBy: null,
    isHandedOver: false,
    ...details,
  };
  return Object.assign(leg, { seat: taken });
}

/** Undefined when the leg is talking to nobody: it may be in a menu or a queue. */
export function seatWithPartner(call: Call, leg: Leg): Member | undefined {
  if (isMember(leg)) return leg;
  const partner = partnerOf(call, leg);
  if (!partner) return undefined;

  seat(partner, { facing: personOn(leg) });
  return seat(leg, { facing: personOn(partner) });
}

export function unseat(leg: Leg): void {
  leg.seat = null;
  if (leg.activity.kind === 'seated') leg.activity = { kind: 'talking' };
}

/**
 * Hanging up half of a pair would end both, and an app hangs up as soon as its call shows as ended.
 * So such a leg stays until its partner has been moved away.
 */
export function dismiss(flow: Flow, member: Member): void {
  if (member.seat.placement !== 'paired') return dropLeg(flow, member);
  member.activity = { kind: 'leaving', afterLegId: member.partnerId };
  member.partnerId = null;
  unseat(member);
}

export function isLeaving(leg: Leg | undefined): boolean {
  return leg?.activity.kind === 'leaving';
}
