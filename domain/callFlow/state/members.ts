// ─── Call flow: who is in a call’s bridges ───────────────────────────────────

import type { Bridge, BridgeMember } from './bridge';
import type { Call, Leg } from './call';
import { currentRing, findLeg, isLive } from './selectors';

export interface Member extends BridgeMember {
  leg: Leg;
  bridge: Bridge;
}

/** With those who have just hung up. They are copies: edit the bridge to change one. */
export function allMembersOf(call: Call): Member[] {
  return call.bridges.flatMap((bridge) =>
    bridge.members.flatMap((member) => {
      const leg = findLeg(call, member.legId);
      return leg ? [{ ...member, leg, bridge }] : [];
    }),
  );
}

export function membersOf(call: Call): Member[] {
  return allMembersOf(call).filter(({ leg }) => isLive(leg));
}

export function findMember(call: Call, leg: Leg | undefined): Member | undefined {
  return membersOf(call).find(({ legId }) => legId === leg?.id);
}

/** The same for both of a user's legs while a call moves between their phones. */
export function personOn(leg: Leg): string {
  return leg.extensionId ?? leg.id;
}

/** Everybody else in the call's bridges. */
export function companionsOf(call: Call, leg: Leg): Member[] {
  return membersOf(call).filter((member) => personOn(member.leg) !== personOn(leg));
}

/** The leg that the switch has joined this one to. It may have ended since. */
export function peerOf(call: Call, { connection }: Leg): Leg | undefined {
  return connection.kind === 'direct' ? findLeg(call, connection.peerId) : undefined;
}

/** In a menu, ringing somebody, parked: anything but ready to talk. */
export function followsOwnSteps(leg: Leg): boolean {
  return leg.activity.kind !== 'talking' && !currentRing(leg)?.answererId;
}

export function consultationOf(call: Call): Bridge | undefined {
  return call.bridges.find(({ consultationFor }) => consultationFor);
}

/** The one who is asking about a transfer. */
export function isTransferor({ bridge, addedBy }: Member): boolean {
  return bridge.consultationFor !== null && !addedBy;
}

/** The one who is being asked about a transfer. */
export function isConsulted({ bridge, addedBy }: Member): boolean {
  return bridge.consultationFor !== null && Boolean(addedBy);
}

export function partyIdOf({ partyId, legId }: BridgeMember): string {
  return partyId ?? legId;
}
