// ─── Push: what the rest of the server calls ─────────────────────────────────

import type { Alert, Audience, PushRegistration, WakeUp } from '#domain/push';
import { startJobOnce } from '../jobs/addJob';
import { ALERT } from './alertJob';
import { handToGateway } from './gateway';
import { wakeUpNotification } from './notifications';

/**
 * Each user gets the alert of the first audience that they are in and have not muted. A second call
 * with the same `onceKey` does nothing, whoever it names. A gateway that is down is no error: the
 * alerts go out when it is back.
 */
export async function sendAlerts(audiences: Audience[], onceKey: string): Promise<void> {
  if (audiences.every(({ userIds }) => userIds.length === 0)) return;
  await startJobOnce(ALERT, { audiences }, onceKey);
}

export function sendAlert(
  userIds: string[],
  kind: Audience['kind'],
  alert: Alert,
  onceKey: string,
): Promise<void> {
  return sendAlerts([{ userIds, kind, alert }], onceKey);
}

/** Tries one user's devices once, and gives those that were not reached. */
export async function sendWakeUp(
  devices: PushRegistration[],
  wakeUp: WakeUp,
): Promise<PushRegistration[]> {
  const batch = devices.flatMap((device) => {
    const notification = wakeUpNotification(device, wakeUp);
    return notification ? { device, notification } : [];
  });
  return (await handToGateway(batch)).unreached;
}
