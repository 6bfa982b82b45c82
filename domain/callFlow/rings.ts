// ─── Call flow: ringing phones, and what comes of it ─────────────────────────

import { TRUNK, type EventOf } from '../switchContract/events';
import type { RingStep } from '../switchContract/steps';
import { toneZoneOf } from '../switchContract/toneZones';
import type { RingPlan } from './activity';
import { companyOf, note, type Behaviour, type Flow } from './flow';
import { holdMusicOf } from './holdMusic';
import { hangUp, isLive, type CAUSES } from './legs';
import { findLine, markMissed } from './lines';
import type { Call, Leg, Ring, RingTarget } from './state';

type Outcome = EventOf<'finished'>['outcome'];

interface Failure {
  path: string;
  notice: string;
  cause: keyof typeof CAUSES;
}

const UNREACHABLE: Failure = {
  path: 'could not be reached',
  notice: 'That number could not be reached. Check it and try again.',
  cause: 'unreachable',
};

const FAILURES: Partial<Record<Outcome, Failure>> = {
  busy: {
    path: 'busy or declined',
    notice: 'That number is busy. Try again in a moment.',
    cause: 'busy',
  },
  timeout: { path: 'no answer', notice: 'No answer. Try again later.', cause: 'noAnswer' },
};

function failureOf(outcome: Outcome): Failure {
  return FAILURES[outcome] ?? UNREACHABLE;
}

export function currentRing(leg: Leg): Ring | undefined {
  return leg.rings.find((ring) => ring.isCurrent);
}

/** The phones that are ringing for this leg now. */
export function ringingTargets(leg: Leg): RingTarget[] {
  const ring = currentRing(leg);
  return isLive(leg) && ring && !ring.answered ? ring.targets : [];
}

function usersOfApps(call: Call, targets: RingTarget[]): string[] {
  return targets
    .filter(({ device }) => device === 'app')
    .flatMap(({ extensionId }) => findLine(call, extensionId)?.userId ?? []);
}

/** The ids of the users whose apps the call is ringing now. */
export function usersBeingRung(call: Call): string[] {
  return usersOfApps(call, call.legs.flatMap(ringingTargets));
}

function wakeApps(flow: Flow, { targets, shown }: RingPlan): void {
  const userIds = usersOfApps(flow.call, targets);
  if (userIds.length === 0) return;

  const wakeUp = { callId: flow.call.id, callerNumber: shown.number, callerName: shown.name ?? '' };
  flow.effects.push({ kind: 'wakeUp', userIds: [...new Set(userIds)], wakeUp });
}

/** The caller sets the activity that deals with the outcome. */
export async function startRing(flow: Flow, leg: Leg, plan: RingPlan): Promise<RingStep> {
  const { targets, number, shown, seconds } = plan;
  leg.rings.push({
    targets,
    soughtIds: [...leg.soughtIds],
    startedAt: flow.at,
    isCurrent: true,
    answered: false,
    answererId: null,
  });

  for (const line of flow.call.lines) {
    const own = targets.filter(({ extensionId }) => extensionId === line.extensionId);
    const foremost = own.find(({ device }) => device === 'app') ?? own[0];
    if (foremost) line.rungDevice = foremost.device;
  }
  wakeApps(flow, plan);

  return {
    do: 'ring',
    accounts: targets.map(({ account }) => account).filter((account) => account !== TRUNK),
    ...(number && { number }),
    callerNumber: shown.number,
    callerName: shown.name ?? '',
    seconds,
    tones: toneZoneOf((await companyOf(flow)).country),
    holdMusic: await holdMusicOf(flow),
  };
}

/** A call that anyone answered is missed by nobody, whatever was concluded before the news came. */
export function markAnswered({ call }: Flow, leg: Leg, ring: Ring): void {
  ring.answered = true;
  markMissed(call, ring.soughtIds, false);
  if (ring.isCurrent) leg.soughtIds = [];
}

/** The outcome has the last word: a pick-up at the very moment of a time-out connects nobody. */
export function closeRing(flow: Flow, leg: Leg, outcome: Outcome): void {
  const ring = currentRing(leg);
  if (!ring) return;
  if (outcome === 'done') markAnswered(flow, leg, ring);
  else leg.rings = leg.rings.filter((other) => other !== ring);
}

export const ringing: Behaviour<'ringing'> = {
  finished(flow, leg, { otherwise }, { outcome }) {
    if (outcome === 'done') return hangUp();

    const failure = failureOf(outcome);
    note(flow, failure.path);
    if (otherwise) return otherwise;

    const line = findLine(flow.call, leg.extensionId);
    if (line) line.notice = failure.notice;
    return hangUp(failure.cause);
  },
};
