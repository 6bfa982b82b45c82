// ─── Call control: switching a desk call to the app ──────────────────────────

import type { EventOf, SwitchEvent } from '../../switchContract/events';
import { SERVICE_CODES } from '../../switchContract/sipHeaders';
import type { Step } from '../../switchContract/steps';
import { legInUse, partnerOf } from '../bridging/seats';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { addLeg, hangUp } from '../flow/legs';
import { readIntent, type DeviceDialler, type Dialler } from '../ringing/dialler';
import type { Call, Leg, Participant } from '../state/call';
import { findLeg, findParticipant, isLive } from '../state/selectors';
import { notNow, requireOwnPart, requireSteadyLeg } from './controller';

const PULL_WITHIN_MS = 60_000;

/** An app that pulls a call starts in that call, not in one of its own. */
export function callIdOf(event: SwitchEvent): string {
  const isPull = event.type === 'start' && !event.referredBy && event.to === SERVICE_CODES.pullCall;
  return (isPull && readIntent(event.intent)?.pullCallId) || event.callId;
}

/** Only between two people does the switch wait for the app's audio before it lets the desk go. */
function findDeskPair(call: Call, participant: Participant): { desk: Leg; far: Leg } | undefined {
  const desk = legInUse(call, participant);
  const far = desk && partnerOf(call, desk);
  return far && desk.device === 'desk' && !desk.seat ? { desk, far } : undefined;
}

export function allowPull(flow: Flow, dialler: Dialler): void {
  const participant = requireOwnPart(flow, dialler);
  if (legInUse(flow.call, participant)?.device !== 'desk' || participant.held) {
    throw notNow('Only a call that is active on your desk phone can be switched.');
  }
  requireSteadyLeg(flow, participant);
  if (!findDeskPair(flow.call, participant)) {
    throw notNow('You can switch this call once you are talking to one person.');
  }
  participant.pullableUntil = flow.at + PULL_WITHIN_MS;
  participant.notice = null;
}

/** `flow.call` is the call that the app named, which may be a colleague's or may not exist. */
export function pullCall(flow: Flow, event: EventOf<'start'>, dialler: DeviceDialler): Step {
  const participant = findParticipant(flow.call, dialler.extension.id);
  const pair = participant && findDeskPair(flow.call, participant);
  if (!pair || dialler.device !== 'app' || participant.pullableUntil < flow.at)
    return hangUp('refused');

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
  return { do: 'bridge', legId: far.id };
}

/** No event says that a bridge succeeded: the sign is that the desk phone's leg has ended. */
export function completePull(flow: Flow): void {
  const { call } = flow;
  for (const leg of call.legs.filter(isLive)) {
    const desk = leg.activity.kind === 'pulling' && findLeg(call, leg.activity.deskLegId);
    if (!desk || isLive(desk)) continue;

    const far = findLeg(call, desk.partnerId);
    if (far?.partnerId === desk.id) far.partnerId = leg.id;
    leg.partnerId = desk.partnerId;
    leg.connectedAt = desk.endedAt;
    leg.activity = { kind: 'talking' };
    recordEvent(flow, { type: 'moved', device: 'app' }, leg.extensionId);
  }
}
