// ─── Push: what the rest of the server calls ─────────────────────────────────

import { USERS, type NotificationKind } from '#domain/model/user';
import type { Alert, PushRegistration, WakeUp } from '#domain/push';
import { findRow } from '../core/database';
import { deliverOnce } from './deliveries';
import { handToGateway } from './gateway';
import { wakeUpNotification } from './notifications';

/**
 * Each user gets at most one alert for a `onceKey`, and none of a kind that they have muted.
 * A gateway that is down is no error: the alert goes out when it is back.
 */
export async function sendAlert(
  userIds: string[],
  kind: NotificationKind,
  alert: Alert,
  onceKey: string,
): Promise<void> {
  await Promise.all(
    [...new Set(userIds)].map(async (userId) => {
      const user = await findRow(USERS, userId);
      if (!user || user.preferences.mutedNotifications.includes(kind)) return;
      await deliverOnce(userId, alert, onceKey);
    }),
  );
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
