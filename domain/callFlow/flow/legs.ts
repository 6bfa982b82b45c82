// ─── Call flow: adding and ending legs ───────────────────────────────────────

import type { CallOrigin } from '../../model/call';
import type { Sound, Step } from '../../switchContract/steps';
import type { Next } from '../state/activity';
import { newLeg, type LegDetails } from '../state/blanks';
import type { Leg, RecordingPurpose } from '../state/call';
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
  /** SIP 503, after which a carrier tries its next address. */
  congested: 34,
} as const;

/** A step that holds a leg is given again when this runs out. */
export const HOLD_SECONDS = 3600;
export const SILENCE: Step = { do: 'wait', seconds: HOLD_SECONDS };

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

export function addLeg({ call, at }: Flow, details: LegDetails): Leg {
  const leg = newLeg(at, details);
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
  if (step.do === 'hangUp' || step.do === 'passOn') endLeg(flow, leg);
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

/** The same for a leg that has been talking, whose next ring is a new call to whoever gets it. */
export function startAgain(leg: Leg, origin: CallOrigin = {}): void {
  startAfresh(leg);
  for (const ring of leg.rings) ring.isCurrent = false;
  leg.origin = origin;
  leg.returnTo = null;
}
