// ─── Call features: switching a desk call to the app ─────────────────────────

import type { Step } from '../../switchContract/steps';
import { joinBridge, markDirect } from '../bridging/bridges';
import { hasRedirectInFlight } from '../bridging/redirects';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { addLeg, hangUp } from '../flow/legs';
import { readIntent, type Dialler } from '../ringing/dialler';
import type { Leg, Participant } from '../state/call';
import { findMember, membersOf, peerOf, type Member } from '../state/members';
import { legInUse, stateOf } from '../state/participantStatus';
import { findParticipant, isLive } from '../state/selectors';
import { notNow, requireOwnPart, requireSteadyLeg } from './controller';
import type { CodeCall } from './takeCall';

const PULL_WITHIN_MS = 60_000;

/** Only between two people does the switch wait for the app's audio before it lets the desk go. */
function findDeskPair(flow: Flow, participant: Participant): { desk: Leg; far: Leg } | undefined {
  const { call } = flow;
  const desk = findMember(call, legInUse(call, participant))?.leg;
  const far = desk && peerOf(call, desk);
  const isPlain = membersOf(call).length === 2 && !hasRedirectInFlight(flow);
  return far && desk.device === 'desk' && isPlain ? { desk, far } : undefined;
}

export function allowPull(flow: Flow, dialler: Dialler): void {
  const { call } = flow;
  const participant = requireOwnPart(flow, dialler);
  if (legInUse(call, participant)?.device !== 'desk' || stateOf(call, participant) !== 'active') {
    throw notNow('Only a call that is active on your desk phone can be switched.');
  }
  requireSteadyLeg(flow, participant);
  if (!findDeskPair(flow, participant)) {
    throw notNow('You can switch this call once you are talking to one person.');
  }
  participant.pullableUntil = flow.at + PULL_WITHIN_MS;
  participant.notice = null;
}

/** `flow.call` is the call that the app named, which may be a colleague's or may not exist. */
export function pullCall(flow: Flow, { event, dialler }: CodeCall): Step {
  const participant = findParticipant(flow.call, dialler.extension.id);
  const pair = participant && findDeskPair(flow, participant);
  if (!pair || participant.pullableUntil < flow.at) return hangUp('refused');

  const { desk, far } = pair;
  participant.pullableUntil = 0;
  participant.dialId = readIntent(event.intent)?.dialId ?? participant.dialId;
  addLeg(flow, {
    id: event.legId,
    role: desk.role,
    party: desk.party,
    extensionId: desk.extensionId,
    device: 'app',
    activity: { kind: 'pulling', deskLegId: desk.id },
  });
  return { do: 'bridge', legId: far.id, awaitsAudio: true };
}

/** No event says that a pull succeeded: the sign is that the desk phone's leg has ended. */
export function completePull(flow: Flow, { leg: desk, bridge, addedBy, partyId }: Member): void {
  const { call } = flow;
  const far = peerOf(call, desk);
  const app = call.legs
    .filter(isLive)
    .find(({ activity }) => activity.kind === 'pulling' && activity.deskLegId === desk.id);
  if (!app || !far) return;

  joinBridge(call, bridge, app, { addedBy, partyId });
  markDirect(app, far);
  app.connectedAt = desk.endedAt;
  app.activity = { kind: 'talking' };
  recordEvent(flow, { type: 'moved', device: 'app' }, app.extensionId);
}
