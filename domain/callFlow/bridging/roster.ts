// ─── Call control: who stays, and whom each user sees ────────────────────────

import type { ActiveCall } from '../../model/call';
import { dropLeg } from '../flow/commands';
import type { Flow } from '../flow/flow';
import type { Call, Participant, Party } from '../state/call';
import { findLeg, isLive } from '../state/selectors';
import { isMember, legInUse, membersOf, personOn, seatWithPartner, unseat } from './seats';
import type { Member } from './seats';

type Other = ActiveCall['others'][number];

/** A user can hold while in a queue or a menu; it takes effect when somebody answers. */
export function seatHolders(call: Call): void {
  for (const participant of call.participants.filter(({ held }) => held)) {
    const leg = legInUse(call, participant);
    if (leg) seatWithPartner(call, leg);
    else participant.held = false;
  }
}

/** Nobody is left alone, and outsiders do not talk on at the company's cost. */
export function dropLeftovers(flow: Flow): void {
  const members = membersOf(flow.call);
  const isConversation = new Set(members.map(personOn)).size > 1;
  const isWanted = members.some(({ extensionId, seat }) => extensionId || seat.isHandedOver);
  if (isConversation && isWanted) return;

  for (const member of members) dropLeg(flow, member);
  flow.call.invitation = null;
}

export function dropLeavers(flow: Flow): void {
  for (const leg of flow.call.legs) {
    if (leg.activity.kind !== 'leaving') continue;
    const partner = findLeg(flow.call, leg.activity.afterLegId);
    if (!partner?.redirecting || !isLive(partner)) dropLeg(flow, leg);
  }
}

/** Two people who are simply talking are the switch's to look after again. */
export function unseatPlainPair(call: Call): void {
  const members = membersOf(call);
  const isPlain = members.every(
    ({ seat, redirecting }) => seat.placement === 'paired' && !redirecting,
  );
  if (isPlain && !call.invitation) call.legs.forEach(unseat);
}

function describe(id: string, { number, name }: Party): Other {
  return { id, remoteE164: number, remoteName: name, role: 'added', state: 'active' };
}

function companionsOf(call: Call, own: Member): Member[] {
  const guestLegId = call.invitation?.guestLegId;
  if (own.id === guestLegId) return [];

  const companions = membersOf(call).filter(
    (member) => member.id !== guestLegId && personOn(member) !== personOn(own),
  );
  return [...new Map(companions.map((member) => [personOn(member), member])).values()];
}

function othersSeenBy(call: Call, participant: Participant, own: Member): Other[] {
  const companions = companionsOf(call, own);
  const remote = companions.find((member) => personOn(member) === own.seat.facing) ?? companions[0];
  if (remote && personOn(remote) !== own.seat.facing) {
    own.seat.facing = personOn(remote);
    participant.successor = remote.party;
  }

  const others = companions
    .filter((member) => member !== remote)
    .map(({ seat, party }) => describe(seat.id, party));
  if (call.invitation?.hostLegId !== own.id) return others;

  const { id, party, role, guestLegId } = call.invitation;
  return [...others, { ...describe(id, party), role, state: guestLegId ? 'active' : 'ringing' }];
}

export function listOthers(call: Call): void {
  for (const participant of call.participants) {
    const own = legInUse(call, participant);
    participant.others = isMember(own) ? othersSeenBy(call, participant, own) : [];
  }
}
