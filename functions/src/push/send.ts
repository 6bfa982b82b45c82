// ─── Push: what the rest of the server calls ─────────────────────────────────

import { USERS, type NotificationKind } from '#domain/model/user';
import type { Alert, WakeUp } from '#domain/push';
import { findRow } from '../core/database';
import { logFailure } from '../core/log';
import { deliverOnce } from './deliveries';
import { handToGateway } from './gateway';
import { wakeUpNotification } from './notifications';
import { devicesOf } from './registrations';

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

async function wake(userId: string, wakeUp: WakeUp): Promise<void> {
  const batch = (await devicesOf(userId)).flatMap((device) => {
    const notification = wakeUpNotification(device, wakeUp);
    return notification ? { device, notification } : [];
  });
  await handToGateway(batch);
}

/** Never rejects and is never tried again: the call rings whatever is awake. */
export async function sendWakeUp(userIds: string[], wakeUp: WakeUp): Promise<void> {
  await Promise.all(
    [...new Set(userIds)].map((userId) =>
      wake(userId, wakeUp).catch((error) => logFailure('A wake-up failed', error, { userId })),
    ),
  );
}
