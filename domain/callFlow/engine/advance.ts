// ─── Call flow: the one function that moves a call on ────────────────────────

import type { SwitchEvent } from '../../switchContract/events';
import { ACKNOWLEDGED, type SwitchReply } from '../../switchContract/steps';
import { takeDeskHold } from '../features/hold';
import { newFlow, type Flow, type Setup } from '../flow/flow';
import type { Relay } from '../flow/otherCalls';
import { noteOverrun } from '../flow/recorder';
import type { Call } from '../state/call';
import { findLeg, switchIdOf } from '../state/selectors';
import { concludeChange } from './conclude';
import { retakeEarlyNotifications, takeNotification } from './notifications';
import { placeOnServingSwitch, stepToRightSwitch } from './passingOn';
import { followQueues } from './queueChanges';
import { answerRequest } from './requests';
import { followRingBacks } from './ringBackChanges';

export type Change<Result> = (flow: Flow) => Result | Promise<Result>;

export interface Advance<Result> extends Omit<Flow, 'setup' | 'at'> {
  result: Result;
}

/** Leaves `before` as it was and does nothing itself, so it can be tried again or thrown away. */
export async function applyChange<Result>(
  setup: Setup,
  before: Call,
  at: number,
  change: Change<Result>,
): Promise<Advance<Result>> {
  const flow = newFlow(setup, before, at);
  const result = await change(flow);
  await placeOnServingSwitch(flow, before);
  await retakeEarlyNotifications(flow);
  await concludeChange(flow);
  await Promise.all([followQueues(flow, before), followRingBacks(flow, before)]);
  for (const other of flow.otherCalls) {
    const otherFlow = { ...flow, call: other.call };
    await concludeChange(otherFlow);
    await followQueues(otherFlow, other.before);
    await followRingBacks(otherFlow, other.before);
  }

  const { call, usage, writes, guards, otherCalls } = flow;
  const effects = flow.effects.filter(({ kind }) => kind !== 'wakeUp' || call.endedAt === null);
  return { call, result, effects, usage, writes, guards, otherCalls };
}

function applyEvent(
  setup: Setup,
  before: Call,
  event: SwitchEvent,
): Promise<Advance<SwitchReply | Relay>> {
  return applyChange(setup, before, event.at, async (flow) => {
    const relayTo = findLeg(flow.call, event.legId)?.movedTo;
    if (relayTo) return { relayTo };

    if (before.legs.length === 0) flow.call.switchId = switchIdOf(event);
    flow.call.lastSeenAt = Math.max(flow.call.lastSeenAt, event.at);
    noteOverrun(flow);
    if ('seq' in event) return answerRequest(flow, event);

    if (event.type === 'held') takeDeskHold(flow, event);
    else await takeNotification(flow, event);
    return ACKNOWLEDGED;
  });
}

export async function advanceCall(
  setup: Setup,
  before: Call,
  event: SwitchEvent,
): Promise<Advance<SwitchReply | Relay>> {
  const advance = await applyEvent(setup, before, event);
  if (event.type !== 'start' || event.referredBy || 'relayTo' in advance.result) return advance;

  const step = await stepToRightSwitch({ ...advance, setup, at: event.at }, before, event);
  return step ? applyChange(setup, before, event.at, () => step) : advance;
}
