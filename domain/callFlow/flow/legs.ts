// ─── Call flow: adding and ending legs ───────────────────────────────────────

import type { Sound, Step } from '../../switchContract/steps';
import type { Next } from '../state/activity';
import type { Leg, Occupant, RecordingPurpose } from '../state/call';
import { isLive } from '../state/selectors';
import { recordEvent } from './events';
import type { Flow } from './flow';
import { missRung } from './participants';
import { say, type Prompt } from './prompts';

/** Q.850 causes, which the switch turns into SIP statuses. */
export const CAUSES = {
  unknownNumber: 1,
  normal: 16,
  busy: 17,
  noAnswer: 19,
  refused: 21,
  unreachable: 27,
} as const;

const MAX_HOPS = 10;

export function hangUp(reason: keyof typeof CAUSES = 'normal'): Step {
  return { do: 'hangUp', cause: CAUSES[reason] };
}

export function announce(leg: Leg, sounds: Sound[], then: Next): Step {
  leg.activity = { kind: 'announcing', then };
  return { do: 'play', sounds };
}

export function sayGoodbye(leg: Leg, ...prompts: Prompt[]): Step {
  return announce(leg, say(...prompts, 'vm-goodbye'), hangUp());
}

export function record(
  leg: Leg,
  purpose: RecordingPurpose,
  sounds: Sound[],
  seconds: number,
): Step {
  leg.recordingFor = purpose;
  return { do: 'record', sounds, seconds };
}

export function addLeg(
  { call, at }: Flow,
  details: Occupant & Pick<Leg, 'id' | 'role'> & Partial<Leg>,
): Leg {
  const leg: Leg = {
    parentId: null,
    partnerId: null,
    startedAt: at,
    connectedAt: null,
    endedAt: null,
    activity: { kind: 'talking' },
    step: null,
    redirecting: false,
    replies: [],
    rings: [],
    seat: null,
    visitedIds: [],
    rungIds: [],
    boxId: null,
    recordingFor: null,
    spokenName: null,
    ...details,
  };
  call.legs.push(leg);
  return leg;
}

/** Ends the leg in the call's state only. The first ending stands. */
export function endLeg(flow: Flow, leg: Leg, at: number = flow.at): void {
  if (!isLive(leg)) return;
  leg.endedAt = at;
  missRung(flow, leg);
}

/** Makes `step` the one that the leg should be carrying out. */
export function assignStep(flow: Flow, leg: Leg, step: Step): void {
  leg.step = step;
  for (const ring of leg.rings) ring.isCurrent = step.do === 'ring' && ring === leg.rings.at(-1);
  if (step.do === 'hangUp') endLeg(flow, leg);
}

/** Records that the leg passes a place. False if it is going round in a loop. */
export function visitOnce(flow: Flow, leg: Leg, placeId: string): boolean {
  const isLoop = leg.visitedIds.includes(placeId) || leg.visitedIds.length >= MAX_HOPS;
  if (isLoop) recordEvent(flow, { type: 'forwardingLoop' });
  else leg.visitedIds.push(placeId);
  return !isLoop;
}

/** A person has sent the leg somewhere new, so where it has been no longer counts. */
export function startAfresh(leg: Leg): void {
  leg.visitedIds = [];
  leg.boxId = null;
}
