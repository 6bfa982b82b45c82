// ─── Call control: how an invitation turns out ───────────────────────────────

import type { Step } from '../../switchContract/steps';
import { park } from '../bridging/arrangement';
import {
  dismiss,
  isMember,
  membersOf,
  personOn,
  seat,
  unseat,
  type Member,
} from '../bridging/seats';
import type { Flow } from '../flow/flow';
import { missRung } from '../flow/participants';
import type { Next } from '../state/activity';
import type { Call, Leg } from '../state/call';
import type { Invitation } from '../state/seat';
import { currentRing, findLeg, findParticipant } from '../state/selectors';

export const NOT_AVAILABLE = 'They can’t take a call just now.';
const GUEST_LEFT = 'They hung up. Your call is still on hold.';

export function withdrawInvitation(flow: Flow, host: Leg): void {
  const guest = findLeg(flow.call, flow.call.invitation?.guestLegId ?? null);
  if (isMember(guest)) dismiss(flow, guest);
  missRung(flow, host);
  flow.call.invitation = null;
}

function giveUpInvitation(flow: Flow, host: Leg, { guestLegId }: Invitation): void {
  const participant = findParticipant(flow.call, host.extensionId);
  if (participant) participant.notice ??= guestLegId ? GUEST_LEFT : NOT_AVAILABLE;
  withdrawInvitation(flow, host);
}

/** Where any other caller would be hung up or sent to voicemail, a host returns to their call. */
export function bringHostBack(flow: Flow, leg: Leg, next: Next): Step | undefined {
  const { invitation } = flow.call;
  const isDeadEnd = 'do' in next ? next.do === 'hangUp' : next.kind === 'voicemailBox';
  if (invitation?.hostLegId !== leg.id || !isMember(leg) || !isDeadEnd) return undefined;

  giveUpInvitation(flow, leg, invitation);
  return park(leg);
}

/** A desk phone has sent the leg on. A host goes on looking for a guest; anyone else has left. */
export function followReferral({ invitation }: Call, leg: Leg): void {
  if (invitation?.hostLegId !== leg.id || !isMember(leg)) return unseat(leg);
  invitation.guestLegId = null;
  leg.seat.placement = 'away';
}

function admitGuest(call: Call, host: Member, invitation: Invitation): void {
  const guest = findLeg(call, currentRing(host)?.answererId ?? null);
  if (!guest) return;

  guest.role = invitation.role;
  seat(guest, { id: invitation.id, facing: personOn(host), invitedBy: host.extensionId });
  host.seat.placement = 'paired';
  invitation.guestLegId = guest.id;
}

export function followInvitation(flow: Flow): void {
  const { call } = flow;
  const { invitation } = call;
  const host = invitation && findLeg(call, invitation.hostLegId);
  if (!invitation || !host) return;
  if (!isMember(host)) return withdrawInvitation(flow, host);

  if (!invitation.guestLegId) admitGuest(call, host, invitation);
  const guest = findLeg(call, invitation.guestLegId);
  if (!guest) return;

  if (!isMember(guest)) {
    // A host who was talking to the guest is about to ask for a step, and is brought back then.
    if (host.seat.placement !== 'paired') giveUpInvitation(flow, host, invitation);
  } else if (invitation.role === 'added') {
    call.invitation = null;
  } else if (membersOf(call).length === 2) {
    // The held party has hung up, which leaves an ordinary call between the other two.
    call.invitation = null;
    const participant = findParticipant(call, host.extensionId);
    if (participant)
      Object.assign(participant, { held: false, notice: 'The person on hold hung up.' });
  }
}
