// ─── Call flow: waiting in a queue ───────────────────────────────────────────

import { queuesOf } from '../../../model/callHandling';
import { ticketsInQueue } from '../../../queries/calls';
import { named, recordEvent } from '../../flow/events';
import { findOwn, type Behaviour, type Flow } from '../../flow/flow';
import { holdMusicOf } from '../../flow/holdMusic';
import { hangUp } from '../../flow/legs';
import { markRung } from '../../flow/participants';
import { say } from '../../flow/prompts';
import { startRing } from '../../ringing/ringAttempts';
import type { Next, QueueWait } from '../../state/activity';
import type { Leg } from '../../state/call';
import { greetingSounds } from '../greetings';
import { giveUp } from '../voicemail';
import { isStaffedFor, membersToRing, roundSeconds } from './agents';
import { overflow } from './overflow';

/** Music between looks at the queue, while it is not the caller's turn or nobody is free. */
const PAUSE_SECONDS = 3;
const TICKET_GRACE_SECONDS = 15;
const TICKETS_CONSIDERED = 20;

async function isFirstInLine(flow: Flow, leg: Leg, queueId: string): Promise<boolean> {
  const query = ticketsInQueue(flow.call.companyId, queueId);
  const tickets = await flow.setup.list(query, TICKETS_CONSIDERED);
  const first = tickets.find(({ id, expiresAt }) => id === leg.id || expiresAt > flow.at);
  return !first || first.id === leg.id;
}

function recordWait(flow: Flow, { joinedAt }: QueueWait, at: number): void {
  if (joinedAt === null) return;
  const waitSec = Math.max(0, Math.round((at - joinedAt) / 1000));
  recordEvent(flow, { type: 'queueLeft', waitSec, at });
}

/** `mayRing` is false straight after a ring that failed at once, so that it is not tried in a spin. */
async function keepWaiting(flow: Flow, leg: Leg, wait: QueueWait, mayRing: boolean): Promise<Next> {
  const queue = await findOwn(flow, queuesOf, wait.queueId);
  if (!queue) return giveUp(leg);

  wait.joinedAt ??= flow.at;
  const secondsLeft = Math.round(queue.maxWaitSec - (flow.at - wait.joinedAt) / 1000);
  if (secondsLeft <= 0) {
    recordWait(flow, wait, flow.at);
    return overflow(flow, leg, queue);
  }

  const isTurn = mayRing && (await isFirstInLine(flow, leg, queue.id));
  const members = isTurn ? await membersToRing(flow, leg.party, queue, wait) : [];
  if (isTurn && members.length === 0 && !(await isStaffedFor(flow, leg.party, queue))) {
    if (flow.at > wait.joinedAt) recordWait(flow, wait, flow.at);
    recordEvent(flow, { type: 'queueUnstaffed' });
    return overflow(flow, leg, queue);
  }

  const seconds = Math.min(secondsLeft, members.length > 0 ? roundSeconds(queue) : PAUSE_SECONDS);
  wait.expiresAt = flow.at + (seconds + TICKET_GRACE_SECONDS) * 1000;
  if (members.length === 0) return { do: 'music', music: await holdMusicOf(flow), seconds };

  for (const { extension } of members) markRung(flow, leg, extension, true);
  const targets = members.flatMap(({ devices }) => devices);
  const ring = await startRing(flow, leg, { targets, shown: leg.party, seconds });
  return { ...ring, playsMusic: true };
}

export async function reachQueue(flow: Flow, leg: Leg, queueId: string): Promise<Next> {
  const queue = await findOwn(flow, queuesOf, queueId);
  if (!queue) return giveUp(leg);

  const wait: QueueWait = {
    kind: 'queued',
    queueId,
    joinedAt: null,
    expiresAt: 0,
    offeredTo: null,
  };
  recordEvent(flow, { type: 'queueReached', queue: named(queue) });
  leg.origin.via = queue.name;
  leg.activity = wait;
  leg.boxId ??= queue.overflowBoxId;

  const sounds = await greetingSounds(flow, queue.greetingId, say('one-moment-please'));
  return sounds ? { do: 'play', sounds } : keepWaiting(flow, leg, wait, true);
}

export const queued: Behaviour<'queued'> = {
  finished(flow, leg, wait, { outcome }) {
    const wasRinging = leg.step?.do === 'ring';
    if (wasRinging && outcome === 'done') return hangUp();
    return keepWaiting(flow, leg, wait, !wasRinging || outcome === 'timeout');
  },
  answered: (flow, _leg, wait, answerer) => recordWait(flow, wait, answerer.startedAt),
  ended(flow, leg, wait, { at }) {
    const wasServed = leg.rings.some(({ isCurrent, answered }) => isCurrent && answered);
    if (!wasServed) recordWait(flow, wait, at);
  },
};
