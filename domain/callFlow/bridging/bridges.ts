// ─── Bridging: saying who should hear whom ───────────────────────────────────

import type { Bridge, BridgeMember } from '../state/bridge';
import type { Call, Leg } from '../state/call';
import { companionsOf, findMember } from '../state/members';

type Details = Partial<Omit<BridgeMember, 'legId'>>;

/** A bridge goes with its last member. */
export function leaveBridge(call: Call, leg: Leg): void {
  for (const bridge of call.bridges) {
    bridge.members = bridge.members.filter(({ legId }) => legId !== leg.id);
    if (bridge.ringing?.byLegId === leg.id) bridge.ringing = null;
  }
  call.bridges = call.bridges.filter(({ members }) => members.length > 0);
}

export function joinBridge(call: Call, bridge: Bridge, leg: Leg, details: Details = {}): void {
  leaveBridge(call, leg);
  bridge.members.push({ legId: leg.id, holding: false, ...details });
}

/** Puts the leg in a new bridge of its own. */
export function openBridge(call: Call, leg: Leg, consultationFor: string | null = null): Bridge {
  const id = `${call.commandCount}.${call.bridges.length}`;
  const bridge: Bridge = { id, members: [], ringing: null, consultationFor };
  joinBridge(call, bridge, leg);
  call.bridges.push(bridge);
  return bridge;
}

export function ensureBridge(call: Call, leg: Leg): Bridge {
  return findMember(call, leg)?.bridge ?? openBridge(call, leg);
}

export function updateMember(call: Call, leg: Leg, details: Details): void {
  for (const member of ensureBridge(call, leg).members) {
    if (member.legId === leg.id) Object.assign(member, details);
  }
}

/** Takes the leg out of the call. The planner hangs it up once that cuts nobody else off. */
export function dismiss(call: Call, leg: Leg): void {
  leaveBridge(call, leg);
  leg.activity = { kind: 'leaving' };
}

/** For two legs that the switch has joined by itself. */
export function markDirect(first: Leg, second: Leg): void {
  first.connection = { kind: 'direct', peerId: second.id };
  second.connection = { kind: 'direct', peerId: first.id };
}

export function bridgeAnswer(call: Call, ringer: Leg, answerer: Leg): void {
  const bridge = ensureBridge(call, ringer);
  const addedBy = companionsOf(call, ringer).length > 0 && ringer.extensionId;
  joinBridge(call, bridge, answerer, addedBy ? { addedBy, partyId: bridge.ringing?.id } : {});
  bridge.ringing = null;
  markDirect(ringer, answerer);
}
