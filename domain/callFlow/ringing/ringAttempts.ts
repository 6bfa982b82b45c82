// ─── Call flow: ringing phones, and what comes of it ─────────────────────────

import type { RingFailure } from '../../model/callEvent';
import { TRUNK, type EventOf } from '../../switchContract/events';
import type { RingStep } from '../../switchContract/steps';
import { toneZoneOf } from '../../switchContract/toneZones';
import { recordEvent } from '../flow/events';
import { companyOf, type Behaviour, type Flow } from '../flow/flow';
import { holdMusicOf } from '../flow/holdMusic';
import { hangUp } from '../flow/legs';
import { markMissed } from '../flow/participants';
import type { RingPlan } from '../state/activity';
import type { Call, Leg, RingAttempt, RingTarget } from '../state/call';
import { colleagueOn, currentRing, findParticipant, ringingTargets } from '../state/selectors';

type Outcome = EventOf<'finished'>['outcome'];

interface Failure {
  notice: string;
  cause: RingFailure;
}

const UNREACHABLE: Failure = {
  notice: 'That number could not be reached. Check it and try again.',
  cause: 'unreachable',
};

const FAILURES: Partial<Record<Outcome, Failure>> = {
  busy: {
    notice: 'That number is busy. Try again in a moment.',
    cause: 'busy',
  },
  timeout: { notice: 'No answer. Try again later.', cause: 'noAnswer' },
};

function failureOf(outcome: Outcome): Failure {
  return FAILURES[outcome] ?? UNREACHABLE;
}

function usersOfApps(call: Call, targets: RingTarget[]): string[] {
  return targets
    .filter(({ device }) => device === 'app')
    .flatMap(({ extensionId }) => findParticipant(call, extensionId)?.userId ?? []);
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

function recordNewlyRung(flow: Flow, targets: RingTarget[]): void {
  const people = flow.call.participants.flatMap(({ extensionId, rungDevice }) => {
    const target = targets.find((each) => each.extensionId === extensionId);
    return (target && !rungDevice && colleagueOn(target)) || [];
  });
  if (people.length > 0) recordEvent(flow, { type: 'rung', people });
}

/** The caller sets the activity that deals with the outcome. */
export async function startRing(flow: Flow, leg: Leg, plan: RingPlan): Promise<RingStep> {
  const { targets, number, shown, seconds } = plan;
  leg.rings.push({
    targets,
    rungIds: [...leg.rungIds],
    startedAt: flow.at,
    isCurrent: true,
    answered: false,
    answererId: null,
  });

  recordNewlyRung(flow, targets);
  for (const participant of flow.call.participants) {
    const own = targets.filter(({ extensionId }) => extensionId === participant.extensionId);
    const foremost = own.find(({ device }) => device === 'app') ?? own[0];
    if (foremost) participant.rungDevice = foremost.device;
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
export function markAnswered({ call }: Flow, leg: Leg, ring: RingAttempt): void {
  ring.answered = true;
  markMissed(call, ring.rungIds, false);
  if (ring.isCurrent) leg.rungIds = [];
}

/** The outcome has the last word: an answer at the very moment of a time-out connects nobody. */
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
    recordEvent(flow, { type: 'ringFailed', reason: failure.cause });
    if (otherwise) return otherwise;

    const participant = findParticipant(flow.call, leg.extensionId);
    if (participant) participant.notice = failure.notice;
    return hangUp(failure.cause);
  },
};
