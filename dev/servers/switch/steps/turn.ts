// ─── Stand-in switch: what a step is given, and what it reports ──────────────

import type { EventOf } from '#domain/switchContract/events';
import type { Action } from '#domain/switchContract/steps';
import type { Exchange } from '../exchange';
import type { Leg } from '../legs/leg';

/** A leg's time in the step loop, until it ends or is taken over. */
export interface Turn {
  exchange: Exchange;
  leg: Leg;
  signal: AbortSignal;
}

export type StepOf<Name extends Action['do']> = Extract<Action, { do: Name }>;

export type Outcome = EventOf<'finished'>['outcome'];

export interface StepResult {
  outcome: Outcome;
  digits?: string;
  recording?: string;
  recordingFailed?: boolean;
}

export const DONE: StepResult = { outcome: 'done' };
