// ─── Call flow: what a call holds in the queues ──────────────────────────────

import { millisecondsInSecond } from 'date-fns/constants';

import type { QueueOffer, QueueTicket, QueueTurn } from '../../model/queueState';
import { REPLY_DEADLINE_SECONDS } from '../../switchContract/steps';
import type { QueueWait } from './activity';
import type { Call, Leg } from './call';
import { currentRing, isLive } from './selectors';

export type JoinedWait = QueueWait & { joinedAt: number };

function hasJoined(wait: QueueWait): wait is JoinedWait {
  return wait.joinedAt !== null;
}

/** Undefined unless the leg is in line: past the greeting, and not yet answered. */
export function waitOf(leg: Leg): JoinedWait | undefined {
  const { activity } = leg;
  if (activity.kind !== 'queued' || !isLive(leg) || currentRing(leg)?.answered) return undefined;
  return hasJoined(activity) ? activity : undefined;
}

export function ticketOf({ id: callId, companyId }: Call, leg: Leg): QueueTicket | undefined {
  const wait = waitOf(leg);
  if (!wait) return undefined;
  return {
    id: leg.id,
    companyId,
    callId,
    queueId: wait.queueId,
    waitingSince: wait.joinedAt,
    callerNumber: leg.party.number,
    callerName: leg.party.name,
    ringEndsAt: wait.ringing.length > 0 ? wait.stepEndsAt : null,
    lastAgentId: wait.lastAgentId,
  };
}

export function ticketsIn(call: Call): QueueTicket[] {
  return call.legs.flatMap((leg) => ticketOf(call, leg) ?? []);
}

export function turnsIn({ legs }: Call): QueueTurn[] {
  return legs.flatMap(({ activity }) =>
    activity.kind === 'queued' && activity.lastAgentId
      ? { id: activity.queueId, extensionId: activity.lastAgentId }
      : [],
  );
}

/** By agent: those who are being rung, and those who rest after a ring that they did not take. */
export function offersIn({ id: callId, legs }: Call): Map<string, QueueOffer> {
  const offers = new Map<string, QueueOffer>();
  for (const leg of legs) {
    const wait = waitOf(leg);
    if (!wait) continue;

    const expiresAt = wait.stepEndsAt + REPLY_DEADLINE_SECONDS * millisecondsInSecond;
    for (const { agentId } of [...wait.ringing, ...wait.rests]) {
      offers.set(agentId, { callId, expiresAt });
    }
  }
  return offers;
}
