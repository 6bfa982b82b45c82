// ─── Bridging: the moves from what is to what is wanted ──────────────────────

import type { Connection } from '../state/bridge';
import type { Call, Leg } from '../state/call';
import { followsOwnSteps, membersOf, peerOf, personOn, type Member } from '../state/members';
import { awaitsAnnouncement, legToRecord } from '../state/recorder';
import { isLive } from '../state/selectors';
import { hasLostRedirect } from './redirects';

export interface Move {
  leg: Leg;
  to: Connection;
}

export interface Plan {
  moves: Move[];
  hangUps: Leg[];
}

/** When one of a direct pair goes, the switch ends the other, unless a desk phone sent it on. */
function isLeftToSwitch(call: Call, leg: Leg): boolean {
  const peer = peerOf(call, leg);
  return Boolean(peer && !isLive(peer) && !peer.redirecting && !leg.redirecting);
}

/** Nobody is left alone, and outsiders who were added do not talk on at the company's cost. */
function findAbandoned(members: Member[]): Leg[] {
  const legs = members.map(({ leg }) => leg);
  if (new Set(legs.map(personOn)).size <= 1) {
    return legs.filter((leg) => !followsOwnSteps(leg) || leg.activity.kind === 'takingOver');
  }
  const isUnhosted = legs.every(({ extensionId }) => !extensionId);
  return isUnhosted && members.some(({ addedBy }) => addedBy) ? legs : [];
}

function recordedIfAny(call: Call, ...legs: Leg[]): { isRecorded?: true } {
  return legs.some((leg) => leg === legToRecord(call)) ? { isRecorded: true } : {};
}

function wantedConnection(call: Call, members: Member[], member: Member): Connection {
  const { leg, bridge, holding } = member;
  if (followsOwnSteps(leg)) return { kind: 'ownSteps' };
  if (holding) return { kind: 'silence' };

  const present = members.filter(
    (other) =>
      other.bridge === bridge && other.leg !== leg && !other.holding && !followsOwnSteps(other.leg),
  );
  if (present.length === 0) return { kind: 'music' };
  if (awaitsAnnouncement(call, member)) return { kind: 'announcement' };

  const peer = present.find((other) => !awaitsAnnouncement(call, other));
  if (!peer) return { kind: 'silence' };
  // A direct pair lets a desk phone use its own keys. A conference outlasts anyone who leaves.
  return members.length === 2
    ? { kind: 'direct', peerId: peer.legId, ...recordedIfAny(call, leg, peer.leg) }
    : { kind: 'conference', bridgeId: bridge.id, ...recordedIfAny(call, leg) };
}

function isSame(first: Connection, second: Connection): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** For a call with no redirect in flight. `requester` is waiting for a step, so it is in no pair. */
export function planConnections(call: Call, at: number, requester?: Leg): Plan {
  const members = membersOf(call);
  const abandoned = findAbandoned(members);
  const moves = members
    .filter(({ leg }) => !abandoned.includes(leg))
    .map((member) => ({ leg: member.leg, to: wantedConnection(call, members, member) }))
    .filter(({ leg, to }) => !isSame(leg.connection, to) || hasLostRedirect(call, at, leg));

  // Hanging up half of a pair would end both, so a dismissed leg stays until its peer has moved.
  const awaitsPeer = (leaver: Leg): boolean =>
    moves.some(({ leg }) => leg === peerOf(call, leaver) && leg !== requester);
  const leavers = call.legs.filter((leg) => isLive(leg) && leg.activity.kind === 'leaving');

  const hangUps = [
    ...abandoned.filter((leg) => !isLeftToSwitch(call, leg)),
    ...leavers.filter((leg) => !awaitsPeer(leg)),
  ];
  return { moves, hangUps };
}
