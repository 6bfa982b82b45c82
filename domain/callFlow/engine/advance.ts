// ─── Call flow: the one function that moves a call on ────────────────────────

import type { Usage } from '../../destinationPolicy';
import type { SwitchEvent } from '../../switchContract/events';
import { ACKNOWLEDGED, type SwitchReply } from '../../switchContract/steps';
import type { Effect } from '../flow/effects';
import type { Flow, Setup } from '../flow/flow';
import type { Call } from '../state/call';
import { concludeChange } from './conclude';
import { retakeEarlyNotifications, takeNotification } from './notifications';
import { answerRequest } from './requests';
import type { HandOver } from './services';

export type Change<Result> = (flow: Flow) => Result | Promise<Result>;

export interface Advance<Result> {
  call: Call;
  result: Result;
  effects: Effect[];
  usage: Map<string, Usage>;
}

/** Leaves `before` as it was and does nothing itself, so it can be tried again or thrown away. */
export async function applyChange<Result>(
  setup: Setup,
  before: Call,
  at: number,
  change: Change<Result>,
): Promise<Advance<Result>> {
  const flow: Flow = { setup, call: structuredClone(before), at, effects: [], usage: new Map() };
  const result = await change(flow);
  await retakeEarlyNotifications(flow);
  await concludeChange(flow);

  const { call, usage } = flow;
  const effects = flow.effects.filter(({ kind }) => kind !== 'wakeUp' || call.endedAt === null);
  return { call, result, effects, usage };
}

export function advanceCall(
  setup: Setup,
  before: Call,
  event: SwitchEvent,
): Promise<Advance<SwitchReply | HandOver>> {
  return applyChange(setup, before, event.at, async (flow) => {
    flow.call.lastSeenAt = Math.max(flow.call.lastSeenAt, event.at);
    if ('seq' in event) return answerRequest(flow, event);

    await takeNotification(flow, event);
    return ACKNOWLEDGED;
  });
}
