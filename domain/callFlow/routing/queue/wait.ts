// ─── Queues: the steps of a caller who is in line ────────────────────────────

import { millisecondsInSecond } from 'date-fns/constants';

import type { Queue } from '../../../model/callHandling';
import { ticketsAhead } from '../../../queries/queues';
import {
  MAX_REPLY_BYTES,
  type Action,
  type LocalSound,
  type Step,
} from '../../../switchContract/steps';
import type { Flow } from '../../flow/flow';
import { holdMusicOf } from '../../flow/holdMusic';
import { markRung } from '../../flow/participants';
import { say, sayNumber } from '../../flow/prompts';
import { addToRing, startRing } from '../../ringing/ringAttempts';
import type { Leg, RingTarget } from '../../state/call';
import type { JoinedWait } from '../../state/queueing';
import type { Agent } from './agents';

const SIMULTANEOUS_SECONDS = 30;
const ROTATING_SECONDS = { shortest: 5, longest: 15 };
/** When a caller first hears their position, how often after that, and how long it takes to say. */
const POSITION_SECONDS = { first: 5, every: 60, spoken: 8 };

/** How long the offer of a call back takes to say, and then waits for its key. */
const OFFER_SECONDS = { spoken: 4, key: 3 };

export interface QueuedCaller {
  leg: Leg;
  wait: JoinedWait;
  queue: Queue;
}

export function secondsUntil({ at }: Flow, instant: number): number {
  return Math.round((instant - at) / millisecondsInSecond);
}

export function secondsLeft(flow: Flow, { maxWaitSec }: Queue, joinedAt: number): number {
  return secondsUntil(flow, joinedAt) + maxWaitSec;
}

/** A rotating queue with a short wait moves on sooner, so that more agents get a turn. */
function roundSeconds({ strategy, maxWaitSec, memberExtensionIds }: Queue): number {
  if (strategy === 'simultaneous') return SIMULTANEOUS_SECONDS;
  const share = Math.floor(maxWaitSec / memberExtensionIds.length);
  return Math.min(ROTATING_SECONDS.longest, Math.max(ROTATING_SECONDS.shortest, share));
}

function inLine<Kind extends Action>(
  flow: Flow,
  { wait, queue }: QueuedCaller,
  action: Kind,
  seconds: number,
): Kind & { queueSeconds: number } {
  wait.stepEndsAt = flow.at + seconds * millisecondsInSecond;
  return { ...action, queueSeconds: secondsLeft(flow, queue, wait.joinedAt) };
}

/** Gives their phones. */
function reserve(flow: Flow, { leg, wait }: QueuedCaller, agents: Agent[]): RingTarget[] {
  const addedAt = wait.ringing.length > 0 ? flow.at : null;
  for (const { id, extension } of agents) {
    wait.ringing.push({ agentId: id, addedAt });
    markRung(flow, leg, extension, true);
  }
  return agents.flatMap(({ devices }) => devices);
}

export async function ringAgents(flow: Flow, caller: QueuedCaller, agents: Agent[]): Promise<Step> {
  const { leg, wait, queue } = caller;
  const seconds = Math.min(secondsLeft(flow, queue, wait.joinedAt), roundSeconds(queue));
  const targets = reserve(flow, caller, agents);
  const ring = await startRing(flow, leg, { targets, shown: leg.party, seconds });

  if (queue.strategy === 'rotating') wait.lastAgentId = agents[0]?.id ?? null;
  const ringId = flow.at.toString(36);
  const step = inLine(flow, caller, { ...ring, playsMusic: true, ringId }, ring.seconds);
  // Every phone of the largest queue leaves no room for the longest of names.
  const fits = new TextEncoder().encode(JSON.stringify(step)).length < MAX_REPLY_BYTES;
  return fits ? step : { ...step, callerName: '' };
}

export function addAgentsToRing(flow: Flow, caller: QueuedCaller, agents: Agent[]): Promise<void> {
  return addToRing(flow, caller.leg, reserve(flow, caller, agents));
}

async function positionSounds(
  flow: Flow,
  { queueId, joinedAt }: JoinedWait,
): Promise<LocalSound[]> {
  const ahead = await flow.setup.count(ticketsAhead(flow.call.companyId, queueId, joinedAt));
  if (ahead === 0) return say('queue-youarenext');
  return [...say('queue-thereare'), ...sayNumber(ahead + 1), ...say('queue-callswaiting')];
}

function secondsUntilPosition(flow: Flow, { joinedAt, positionHeardAt }: JoinedWait): number {
  if (positionHeardAt === null) return secondsUntil(flow, joinedAt) + POSITION_SECONDS.first;
  return secondsUntil(flow, positionHeardAt) + POSITION_SECONDS.every;
}

/** Only the outside caller who began the call, and only if they have shown a number. */
function mayAskForRingBack({ call }: Flow, { leg, queue }: QueuedCaller): boolean {
  const isOutsideCaller = leg === call.legs[0] && leg.party.number.startsWith('+');
  return isOutsideCaller && Boolean(queue.offersRingBack);
}

function announcementSeconds(flow: Flow, caller: QueuedCaller): number {
  const offer = mayAskForRingBack(flow, caller) ? OFFER_SECONDS.spoken + OFFER_SECONDS.key : 0;
  return POSITION_SECONDS.spoken + offer;
}

/** The offer shares the position's step, so that it costs no request of its own. */
async function announcement(flow: Flow, caller: QueuedCaller): Promise<Action> {
  const position = await positionSounds(flow, caller.wait);
  if (!mayAskForRingBack(flow, caller)) return { do: 'play', sounds: position };

  const sounds = [...position, ...say('dialfinch/ring-back-offer')];
  return { do: 'gather', sounds, maxDigits: 1, seconds: OFFER_SECONDS.key };
}

/** Their position if it is due. Otherwise music until it is, or an agent's rest or the wait ends. */
export async function holdCaller(flow: Flow, caller: QueuedCaller): Promise<Step> {
  const { wait, queue } = caller;
  const left = secondsLeft(flow, queue, wait.joinedAt);
  const due = Math.max(0, secondsUntilPosition(flow, wait));
  const spoken = announcementSeconds(flow, caller);
  const untilPosition = due + spoken < left ? due : Infinity;

  if (untilPosition === 0) {
    wait.positionHeardAt = flow.at;
    return inLine(flow, caller, await announcement(flow, caller), spoken);
  }
  const untilRested = wait.rests.map(({ until }) => secondsUntil(flow, until));
  const seconds = Math.min(left, untilPosition, ...untilRested);
  return inLine(flow, caller, { do: 'music', music: await holdMusicOf(flow), seconds }, seconds);
}
