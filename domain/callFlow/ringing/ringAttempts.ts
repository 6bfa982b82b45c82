// ─── Call flow: ringing phones, and what comes of it ─────────────────────────

import { withOrigin, type CallOrigin } from '../../model/call';
import { displayNumber } from '../../phoneDisplay';
import { TRUNK, type EventOf } from '../../switchContract/events';
import { ownerLetters, type RingStep } from '../../switchContract/steps';
import { toneZoneOf } from '../../switchContract/toneZones';
import { recordEvent } from '../flow/events';
import { companyOf, type Flow } from '../flow/flow';
import { holdMusicOf } from '../flow/holdMusic';
import { markMissed } from '../flow/participants';
import { prepareRecorder } from '../flow/recorder';
import { otherSwitchOf } from '../flow/switches';
import type { RingPlan } from '../state/activity';
import type { Call, Leg, Party, RingAttempt, RingTarget } from '../state/call';
import { colleagueOn, currentRing, findParticipant, ringingTargets } from '../state/selectors';

type Outcome = EventOf<'finished'>['outcome'];

function usersOfApps(call: Call, targets: RingTarget[]): string[] {
  return targets
    .filter(({ device }) => device === 'app')
    .flatMap(({ extensionId }) => findParticipant(call, extensionId)?.userId ?? []);
}

/** The ids of the users whose apps the call is ringing now. */
export function usersBeingRung(call: Call): string[] {
  return usersOfApps(call, call.legs.flatMap(ringingTargets));
}

function wakeApps(flow: Flow, targets: RingTarget[], shown: Party): void {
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

function markPhonesRung(
  { call, at }: Flow,
  leg: Leg,
  targets: RingTarget[],
  origin: CallOrigin,
): void {
  for (const participant of call.participants) {
    const own = targets.filter(({ extensionId }) => extensionId === participant.extensionId);
    const foremost = own.find(({ device }) => device === 'app') ?? own[0];
    if (!foremost) continue;

    participant.rungDevice = foremost.device;
    participant.origin = origin;
    participant.lastRing = { at, caller: leg.party };
    participant.alertIfMissed = true;
  }
}

async function showOrigin(flow: Flow, caller: Party, origin: CallOrigin): Promise<Party> {
  if (Object.keys(origin).length === 0) return caller;
  const name = caller.name ?? displayNumber(caller.number, (await companyOf(flow)).country);
  return { ...caller, name: withOrigin(name, origin) };
}

/** Gives the caller as the phones show them. */
async function alertTargets(flow: Flow, leg: Leg, plan: Omit<RingPlan, 'seconds'>): Promise<Party> {
  const { targets, number, forwardedBy } = plan;
  recordNewlyRung(flow, targets);
  const origin = { ...leg.origin, ...(forwardedBy && { forwardedBy }) };
  markPhonesRung(flow, leg, targets, origin);
  const shown = number ? plan.shown : await showOrigin(flow, plan.shown, origin);
  wakeApps(flow, targets, shown);
  return shown;
}

function accountsOf(targets: RingTarget[]): Pick<RingStep, 'accounts' | 'owners'> {
  const devices = targets.filter(({ account }) => account !== TRUNK);
  return {
    accounts: devices.map(({ account }) => account),
    owners: ownerLetters(devices.map(({ extensionId }) => extensionId)),
  };
}

/** The caller sets the activity that deals with the outcome. */
export async function startRing(flow: Flow, leg: Leg, plan: RingPlan): Promise<RingStep> {
  const { targets, number, seconds, teammateIds } = plan;
  leg.rings.push({
    targets,
    rungIds: [...leg.rungIds],
    startedAt: flow.at,
    isCurrent: true,
    answered: false,
    answererId: null,
    teammateIds,
  });

  const shown = await alertTargets(flow, leg, plan);
  await prepareRecorder(flow);
  return {
    do: 'ring',
    ...accountsOf(targets),
    ...(await otherSwitchOf(flow)),
    ...(number && { number }),
    callerNumber: shown.number,
    callerName: shown.name ?? '',
    seconds,
    tones: toneZoneOf((await companyOf(flow)).country),
    holdMusic: await holdMusicOf(flow),
  };
}

/** Rings more phones without disturbing those that ring already. Only a ring with a `ringId` can. */
export async function addToRing(flow: Flow, leg: Leg, targets: RingTarget[]): Promise<void> {
  const ring = currentRing(leg);
  const ringId = leg.step?.do === 'ring' && leg.step.ringId;
  if (!ring || !ringId) return;

  const firstPlace = ring.targets.length;
  ring.targets.push(...targets);
  await alertTargets(flow, leg, { targets, shown: leg.party });
  const addition = { legId: leg.id, ringId, firstPlace, ...accountsOf(ring.targets) };
  flow.effects.push({ kind: 'addToRing', addition });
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
