// ─── Device: Android's call notification and microphone service ──────────────

import { AppRegistry } from 'react-native';

import { callServiceModule as native } from './callServiceModule';
import type { SystemAction, SystemCall } from './systemCall';

/** Android stops JavaScript's timers in the background unless a headless task is running. */
const KEEP_AWAKE_TASK = 'DialfinchCall';
/** callkeep starts this one for a call that is placed while the app has no window. */
const CALLKEEP_TASK = 'RNCallKeepBackgroundMessage';

let presented: string | undefined;
let finishTasks: (() => void)[] = [];

function untilDismissed(): Promise<void> {
  return new Promise((finish) => (presented ? finishTasks.push(finish) : finish()));
}

function start(onAction: (action: SystemAction) => void): void {
  if (!native) return;
  AppRegistry.registerHeadlessTask(KEEP_AWAKE_TASK, () => untilDismissed);
  AppRegistry.registerHeadlessTask(CALLKEEP_TASK, () => untilDismissed);
  native.addListener('action', onAction);
}

/**
 * One notification stands for all calls: the one that rings, or else the one being spoken on. It is
 * presented again at each stage, as the microphone may have been allowed in between.
 */
function present(calls: SystemCall[]): void {
  const ringing = calls.find(({ stage }) => stage === 'ringing');
  const call = ringing ?? calls.find(({ held }) => !held) ?? calls[0];
  const description = call && [call.id, call.name, call.stage].join();
  if (description === presented) return;
  presented = description;

  if (call) return native?.present(call.id, call.name, call === ringing);
  native?.dismiss();
  finishTasks.forEach((finish) => finish());
  finishTasks = [];
}

export const callService = {
  start,
  present,
  silence: (): void => native?.silence(),
  coverLockScreen: (covers: boolean): void => native?.coverLockScreen(covers),
};
