// ─── Call flow: finding things in a call ─────────────────────────────────────

import type { Named } from '../../model/callEvent';
import { FIRST_SWITCH } from '../../model/switch';
import type { Call, Leg, Occupant, Participant, Party, RingAttempt, RingTarget } from './call';

export function switchIdOf({ switchId }: Pick<Call, 'switchId'>): string {
  return switchId ?? FIRST_SWITCH;
}

export function findLeg(call: Call, legId: string | null): Leg | undefined {
  return call.legs.find((leg) => leg.id === legId);
}

export function isLive(leg: Leg): boolean {
  return leg.endedAt === null;
}

/** Null for somebody outside the company. */
export function colleagueOn({ extensionId, party }: Occupant): Named | null {
  return extensionId ? { id: extensionId, name: party.name ?? party.number } : null;
}

export function isOutsideNumber({ number }: Party): boolean {
  return number === '' || number.startsWith('+');
}

export function legsOf(call: Call, extensionId: string): Leg[] {
  return call.legs.filter((leg) => leg.extensionId === extensionId);
}

export function hasLiveLeg(call: Call, extensionId: string): boolean {
  return legsOf(call, extensionId).some(isLive);
}

export function extensionsOn({ legs }: Call): string[] {
  return [...new Set(legs.filter(isLive).flatMap(({ extensionId }) => extensionId ?? []))];
}

export function findParticipant(call: Call, extensionId: string | null): Participant | undefined {
  return call.participants.find((participant) => participant.extensionId === extensionId);
}

export function currentRing(leg: Leg): RingAttempt | undefined {
  return leg.rings.find((ring) => ring.isCurrent);
}

/** The phones that are ringing for this leg now. */
export function ringingTargets(leg: Leg): RingTarget[] {
  const ring = currentRing(leg);
  return isLive(leg) && ring && !ring.answered ? ring.targets : [];
}
