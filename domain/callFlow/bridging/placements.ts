// ─── Call control: who should be hearing what ────────────────────────────────

import type { Call } from '../state/call';
import type { Placement } from '../state/seat';
import { findParticipant } from '../state/selectors';
import { membersOf, type Member } from './seats';

export interface Place {
  member: Member;
  placement: Placement;
}

/** A host's participant shows as held because of the party who is waiting, not because of their guest. */
function isHolding(call: Call, { id, extensionId }: Member): boolean {
  return id !== call.invitation?.hostLegId && Boolean(findParticipant(call, extensionId)?.held);
}

function placeCircle(call: Call, circle: Member[], together: Placement): Place[] {
  const present = circle.filter((member) => !isHolding(call, member));
  const shared = present.length > 1 ? together : 'music';
  return circle.map((member) => ({
    member,
    placement: present.includes(member) ? shared : 'silence',
  }));
}

/** Of two who are paired, the first outlives the second, so a host comes before their guest. */
export function wantedPlaces(call: Call): Place[] {
  const members = membersOf(call);
  const host = members.find(({ id }) => id === call.invitation?.hostLegId);
  const guest = members.find(({ id }) => id === call.invitation?.guestLegId);
  const away = members.filter(
    (member) =>
      member.activity.kind === 'callingBack' || (member === host && !call.invitation?.guestLegId),
  );
  const rest = members.filter((member) => ![host, guest, ...away].includes(member));

  return [
    ...away.map((member): Place => ({ member, placement: 'away' })),
    ...(host && guest ? placeCircle(call, [host, guest], 'paired') : []),
    // A pair passes keys and a desk phone's own transfers on. A room outlasts anyone who leaves.
    ...placeCircle(call, rest, members.length === 2 ? 'paired' : 'room'),
  ];
}
