// ─── Native fakes: Expo's task manager, and modules/call-service ─────────────

import { randomUUID } from 'node:crypto';

import { device, host } from './device';
import { systemSettings } from './permissions';

const TASK_EVENT = 'TaskManager.executeTask';
const HOST_GRACE_MS = 2000;

const runningTasks = new Set<string>();
let notificationTask: string | undefined;

export const notificationTasks = {
  async registerTaskAsync(name: string) {
    notificationTask = name;
    return null;
  },
};

export const taskManager = {
  EVENT_NAME: TASK_EVENT,

  /** TaskService.java destroys a host that has no activity, 2 s after its last task. */
  async notifyTaskFinishedAsync(_name: string, { eventId }: { eventId: string }) {
    runningTasks.delete(eventId);
    setTimeout(() => runningTasks.size === 0 && !device.hasWindow && host.destroy(), HOST_GRACE_MS);
  },
};

/** For an app that is not running: the task waits until JavaScript listens. */
export function takeDataMessage(data: Record<string, string>) {
  const executionInfo = { eventId: randomUUID(), taskName: notificationTask };
  runningTasks.add(executionInfo.eventId);
  host.once('destroy', () => runningTasks.clear());
  host.once('listening to ExpoTaskManager', () =>
    host.send(`ExpoTaskManager.${TASK_EVENT}`, { data: { data }, executionInfo }),
  );
}

export const callNotification = {
  shown: undefined as { id: string; name: string; ringing: boolean } | undefined,
  coversLockScreen: false,
  press: (type: 'answer' | 'hangUp') =>
    host.send('CallService.action', { type, id: callNotification.shown?.id }),
};

export const callService = {
  present: (id: string, name: string, ringing: boolean) =>
    (callNotification.shown = { id, name, ringing }),
  dismiss: () => (callNotification.shown = undefined),
  coverLockScreen: (covers: boolean) => (callNotification.coversLockScreen = covers),
  canUseFullScreenIntent: () => systemSettings.allowsFullScreen,
  isBatteryRestricted: () => systemSettings.restrictsBattery,
  openFullScreenIntentPage: () => systemSettings.shown.push('full-screen page'),
  openBatteryPage: () => systemSettings.shown.push('battery page'),
};
