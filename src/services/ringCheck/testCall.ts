// ─── Ring check: asking for a test call, and noting how far it gets ──────────

import { millisecondsInSecond } from 'date-fns/constants';

import { callUuid } from '#domain/callUuid';
import { isTestCall, TEST_CALL_DELAY_SECONDS } from '#domain/testCall';
import { appServices } from '../../config/appServices';
import { useCallStore } from '../../stores/callStore';
import { useTestCallStore, type Milestone } from '../../stores/testCallStore';
import { systemCalls } from '../calling/device/systemCalls';
import type { Call } from '../calling/machine/call';
import { isFailure } from '../calling/machine/ending';
import { deviceId } from '../deviceId';
import { perform } from '../server';

let restoring: Promise<void> | void;

export async function requestTestCall(): Promise<void> {
  const { callId } = await perform('startTestCall', { deviceId: await deviceId() });
  const dueAt = Date.now() + TEST_CALL_DELAY_SECONDS * millisecondsInSecond;
  // An app that was suspended meanwhile gets this reply after the call itself.
  useTestCallStore.setState(({ last }) => ({
    last: last?.callId === callId ? last : { callId, dueAt, milestones: [] },
  }));
}

async function noteMilestone(callId: string | null, milestone: Milestone): Promise<void> {
  if (!callId || !isTestCall(callId)) return;
  await restoring;

  const { last } = useTestCallStore.getState();
  const test = last?.callId === callId ? last : { callId, dueAt: Date.now(), milestones: [] };
  const milestones = [...new Set([...test.milestones, milestone])];
  useTestCallStore.setState({ last: { ...test, milestones } });
}

async function noteRefusal(systemCallId: string): Promise<void> {
  await restoring;
  const callId = useTestCallStore.getState().last?.callId;
  if (callId && callUuid(callId) === systemCallId) await noteMilestone(callId, 'refused');
}

function milestoneOf({ phase, ending, connectedAt }: Call): Milestone {
  if (isFailure(ending) || (ending && !connectedAt)) return 'failed';
  return phase === 'connected' ? 'connected' : 'rang';
}

/** Runs from launch, since the test call may be what started the app. */
export function watchTestCalls(): void {
  restoring = useTestCallStore.persist.rehydrate();

  appServices().pushService.onReceive((push) => {
    if (push.kind === 'wakeUp') void noteMilestone(push.wakeUp.callId, 'pushed');
  });
  useCallStore.subscribe(({ calls }) => {
    for (const call of calls) void noteMilestone(call.switchCallId, milestoneOf(call));
  });
  systemCalls.onAction((action) => {
    if (action.type === 'hangUp' && action.isRefusal) void noteRefusal(action.id);
  });
}
