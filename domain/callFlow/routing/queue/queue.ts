// ─── Queues: joining one, and what follows each step of the wait ─────────────

import { millisecondsInSecond } from 'date-fns/constants';

import { queuesOf, settingsOfQueue, type Queue } from '../../../model/callHandling';
import { queueTurnsOf } from '../../../model/queueState';
import { ticketsWithoutRing } from '../../../queries/queues';
import { named, recordEvent } from '../../flow/events';
import { findOwn, type Behaviour, type Flow } from '../../flow/flow';
import { holdMusicOf } from '../../flow/holdMusic';
import { hangUp } from '../../flow/legs';
import { say } from '../../flow/prompts';
import { readAhead } from '../../flow/readAhead';
import type { Next, QueueWait } from '../../state/activity';
import type { Leg } from '../../state/call';
import { offersIn, ticketOf } from '../../state/queueing';
import { findClosing, sayClosed } from '../closed';
import { greetingSounds } from '../greetings';
import { giveUp } from '../voicemail';
import { findFreeAgents, isStaffedFor, type Agent } from './agents';
import { match, SHORTEST_RING_MS } from './match';
import { leaveQueue, leaveToBeRungBack, recordWait, voicemailOfQueue } from './leave';
import { requestDispatch } from './requestDispatch';
import { holdCaller, ringAgents, secondsLeft, secondsUntil, type QueuedCaller } from './wait';

/** How long an agent is left alone after a ring that they did not take. */
const REST_SECONDS = { unanswered: 5, refused: 15 };
const RING_BACK_KEY = '1';

async function isAloneInWaiting({ setup, call }: Flow, leg: Leg): Promise<boolean> {
  const tickets = await setup.list(ticketsWithoutRing(call.companyId), 2);
  return tickets.every(({ id }) => id === leg.id);
}

function readAheadLine(flow: Flow, leg: Leg, queueId: string): void {
  readAhead(findOwn(flow, queueTurnsOf, queueId), holdMusicOf(flow), isAloneInWaiting(flow, leg));
}

/** A caller takes agents directly only when nobody else wants one. Otherwise a dispatch decides. */
async function takeAgents(flow: Flow, { leg, queue }: QueuedCaller): Promise<Agent[]> {
  const ticket = ticketOf(flow.call, leg);
  if (!ticket || !(await isAloneInWaiting(flow, leg))) return [];

  const [agents, turn] = await Promise.all([
    findFreeAgents(flow, queue.memberExtensionIds),
    findOwn(flow, queueTurnsOf, queue.id),
  ]);
  return match([{ ticket, queue, turn: turn?.extensionId }], agents, flow.at)[0]?.agents ?? [];
}

/** An agent who came free before this change is stored has not seen the caller's ticket. */
function requestOtherAgents(flow: Flow, { memberExtensionIds }: Queue): void {
  const offers = offersIn(flow.call);
  const otherIds = memberExtensionIds.filter((id) => !offers.has(id));
  requestDispatch(flow, otherIds);
}

async function seekAgents(flow: Flow, caller: QueuedCaller): Promise<Next> {
  const { leg, wait, queue } = caller;
  const agents = await takeAgents(flow, caller);
  if (agents.length > 0) {
    const ring = await ringAgents(flow, caller, agents);
    if (queue.strategy === 'simultaneous') requestOtherAgents(flow, queue);
    return ring;
  }
  if (!(await isStaffedFor(flow, queue, leg.party.number))) return leaveQueue(flow, leg, wait);

  requestOtherAgents(flow, queue);
  return holdCaller(flow, caller);
}

async function keepWaiting(
  flow: Flow,
  leg: Leg,
  activity: QueueWait,
  seeksAgents: boolean,
): Promise<Next> {
  if (seeksAgents) readAheadLine(flow, leg, activity.queueId);
  const wait = Object.assign(activity, { joinedAt: activity.joinedAt ?? flow.at });
  const queue = await findOwn(flow, queuesOf, wait.queueId);
  if (!queue || secondsLeft(flow, queue, wait.joinedAt) <= 0) return leaveQueue(flow, leg, wait);

  const caller = { leg, wait, queue };
  return seeksAgents ? seekAgents(flow, caller) : holdCaller(flow, caller);
}

export async function reachQueue(flow: Flow, leg: Leg, queueId: string): Promise<Next> {
  readAheadLine(flow, leg, queueId);
  const queue = await findOwn(flow, queuesOf, queueId);
  if (!queue) return giveUp(leg);

  const hours = settingsOfQueue(queue);
  const closing = await findClosing(flow, leg, hours);
  recordEvent(flow, { type: 'queueReached', queue: named(queue) });
  leg.origin.via = queue.name;
  leg.boxId ??= queue.overflowBoxId;
  if (closing) return sayClosed(flow, leg, closing, hours.whenClosed ?? voicemailOfQueue(queue));

  const wait: QueueWait = {
    kind: 'queued',
    queueId,
    joinedAt: null,
    stepEndsAt: flow.at,
    positionHeardAt: null,
    ringing: [],
    rests: [],
    lastAgentId: null,
  };
  leg.activity = wait;

  const sounds = await greetingSounds(flow, queue.greetingId, say('one-moment-please'));
  if (!sounds) return keepWaiting(flow, leg, wait, true);
  return { do: 'play', sounds, queueSeconds: queue.maxWaitSec };
}

function restAgents({ at }: Flow, wait: QueueWait, seconds: number): void {
  const until = at + seconds * millisecondsInSecond;
  for (const { agentId, addedAt } of wait.ringing.splice(0)) {
    // One who was added just as the ring ended had no chance to take it.
    if (addedAt === null || at - addedAt >= SHORTEST_RING_MS) wait.rests.push({ agentId, until });
  }
}

/** True if any has ended. */
function endRests(flow: Flow, wait: QueueWait): boolean {
  const { length } = wait.rests;
  wait.rests = wait.rests.filter(({ until }) => secondsUntil(flow, until) > 0);
  return wait.rests.length < length;
}

export const queued: Behaviour<'queued'> = {
  finished(flow, leg, wait, { outcome, digits }) {
    const wasOffered = leg.step?.do === 'gather';
    if (wasOffered && digits === RING_BACK_KEY) return leaveToBeRungBack(flow, leg, wait);

    const wasRinging = leg.step?.do === 'ring';
    if (wasRinging && outcome === 'done') return hangUp();

    const hasRested = endRests(flow, wait);
    restAgents(flow, wait, REST_SECONDS[outcome === 'timeout' ? 'unanswered' : 'refused']);
    return keepWaiting(flow, leg, wait, wait.joinedAt === null || wasRinging || hasRested);
  },
  answered: (flow, _leg, wait, answerer) => recordWait(flow, wait.joinedAt, answerer.startedAt),
};
