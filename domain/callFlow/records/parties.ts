// ─── Call records: whom a participant sees in their call ─────────────────────

import type { ActiveCall } from '../../model/call';
import type { Call, Leg, Participant, Party } from '../state/call';
import {
  companionsOf,
  isConsulted,
  isTransferor,
  membersOf,
  partyIdOf,
  peerOf,
  personOn,
  type Member,
} from '../state/members';
import { connectedLegs, legsRinging } from '../state/participantStatus';
import { findLeg, legsOf } from '../state/selectors';

type OtherParty = ActiveCall['others'][number];

function describe(
  id: string,
  { number, name }: Party,
  details: Partial<OtherParty> = {},
): OtherParty {
  return { id, remoteE164: number, remoteName: name, role: 'added', state: 'active', ...details };
}

/** Whoever answers what a user dialled is shown as that, wherever the call was forwarded. */
function partySeenOn(call: Call, participant: Participant, leg: Leg | undefined): Party {
  const [first] = legsOf(call, participant.extensionId);
  const answererId = first?.rings.find((ring) => ring.answererId)?.answererId ?? null;
  const answerer = participant.direction === 'out' && findLeg(call, answererId);
  return !leg || (answerer && personOn(answerer) === personOn(leg))
    ? participant.remote
    : leg.party;
}

/** One leg of each person. A consultation is seen only by the two who are in it. */
function companionsSeenBy(call: Call, own: Member): Member[] {
  const seen = companionsOf(call, own.leg).filter((other) =>
    isConsulted(own) ? other.bridge === own.bridge : !isConsulted(other) || isTransferor(own),
  );
  return [...new Map(seen.map((member) => [personOn(member.leg), member])).values()];
}

export function partiesSeenBy(
  call: Call,
  participant: Participant,
): { remote: Party; others: OtherParty[] } {
  const [ringer] = legsRinging(call, participant);
  if (ringer) return { remote: ringer.party, others: [] };

  const own = membersOf(call).find(({ leg }) => leg.extensionId === participant.extensionId);
  const companions = own ? companionsSeenBy(call, own) : [];
  const faced = companions.find(({ leg }) => leg.extensionId === own?.addedBy) ?? companions[0];
  const ringing = own?.bridge.ringing?.byLegId === own?.legId ? own?.bridge.ringing : null;

  if (!own || !faced) {
    const last = connectedLegs(call, participant).at(-1);
    const remote = ringing?.party ?? partySeenOn(call, participant, last && peerOf(call, last));
    return { remote, others: [] };
  }

  const role = isTransferor(own) ? 'consulted' : 'added';
  const others = companions
    .filter((member) => member !== faced)
    .map((member) => describe(partyIdOf(member), member.leg.party, { role }));
  if (ringing) others.push(describe(ringing.id, ringing.party, { role, state: 'ringing' }));
  return { remote: partySeenOn(call, participant, faced.leg), others };
}
