// ─── Call control: switching a desk call to the app ──────────────────────────

import type { EventOf, SwitchEvent } from '../../switchContract/events';
import { SERVICE_CODES } from '../../switchContract/sipHeaders';
import type { Step } from '../../switchContract/steps';
import { note, type Flow } from '../flow';
import { addLeg, findLeg, hangUp, isLive } from '../legs';
import { findLine } from '../lines';
import { readIntent, type DeviceDialler, type Dialler } from '../outbound/dialler';
import type { Call, Leg, Line } from '../state';
import { notNow, requireOwnLine, requireSteadyLeg } from './ownLine';
import { legInUse, partnerOf } from './seats';

const PULL_WITHIN_MS = 60_000;

/** An app that pulls a call starts in that call, not in one of its own. */
export function callIdOf(event: SwitchEvent): string {
  const isPull = event.type === 'start' && !event.referredBy && event.to === SERVICE_CODES.pullCall;
  return (isPull && readIntent(event.intent)?.pullCallId) || event.callId;
}

/** Only between two people does the switch wait for the app's audio before it lets the desk go. */
function findDeskPair(call: Call, line: Line): { desk: Leg; far: Leg } | undefined {
  const desk = legInUse(call, line);
  const far = desk && partnerOf(call, desk);
  return far && desk.device === 'desk' && !desk.seat ? { desk, far } : undefined;
}

export function allowPull(flow: Flow, dialler: Dialler): void {
  const line = requireOwnLine(flow, dialler);
  if (legInUse(flow.call, line)?.device !== 'desk' || line.held) {
    throw notNow('Only a call that is active on your desk phone can be switched.');
  }
  requireSteadyLeg(flow, line);
  if (!findDeskPair(flow.call, line)) {
    throw notNow('You can switch this call once you are talking to one person.');
  }
  line.pullableUntil = flow.at + PULL_WITHIN_MS;
  line.notice = null;
}

/** `flow.call` is the call that the app named, which may be a colleague's or may not exist. */
export function pullCall(flow: Flow, event: EventOf<'start'>, dialler: DeviceDialler): Step {
  const line = findLine(flow.call, dialler.extension.id);
  const pair = line && findDeskPair(flow.call, line);
  if (!pair || dialler.device !== 'app' || line.pullableUntil < flow.at) return hangUp('refused');

  const { desk, far } = pair;
  line.pullableUntil = 0;
  line.dialId = readIntent(event.intent)?.dialId ?? line.dialId;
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
    note(flow, 'switched to the app', leg.extensionId);
  }
}
