// ─── Push: one alert to one user, sent once and tried until taken ────────────

import { createHash } from 'node:crypto';

import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

import {
  PUSH_DELIVERIES,
  type Alert,
  type PushDelivery,
  type PushRegistration,
} from '#domain/push';
import { deliveriesDue, deliveriesMadeBefore } from '#domain/queries/push';
import { createOnce } from '../core/createOnce';
import { database, findRow, findRows, refTo } from '../core/database';
import { eraseAll } from '../media/purge';
import { GATEWAY_TIMEOUT_MS, handToGateway } from './gateway';
import { alertNotification } from './notifications';
import { devicesOf } from './registrations';

/** Keeps the retry job away from a try that is still under way. */
const LEASE_MS = 2 * GATEWAY_TIMEOUT_MS;
/** A try that timed out may have been sent, so the next waits this many times the alert's age. */
const TIMEOUT_BACK_OFF = 8;
const GIVE_UP_AFTER_MS = millisecondsInHour;
const MOST_RETRIES_A_RUN = 300;

async function settle(id: string): Promise<void> {
  await refTo(PUSH_DELIVERIES, id).update({ alert: null, retryAt: null });
}

async function attempt(
  { id, createdAt }: PushDelivery,
  alert: Alert,
  devices: PushRegistration[],
): Promise<void> {
  const { unreached, timedOut } = await handToGateway(
    devices.map((device) => ({ device, notification: alertNotification(device, alert, id) })),
  );
  if (unreached.length === 0) return settle(id);

  const pause = timedOut ? (Date.now() - createdAt) * TIMEOUT_BACK_OFF : 0;
  await refTo(PUSH_DELIVERIES, id).update({
    retryAt: Date.now() + pause,
    deviceIds: unreached.map((device) => device.id),
  });
}

export async function deliverOnce(userId: string, alert: Alert, onceKey: string): Promise<void> {
  const devices = await devicesOf(userId);
  if (devices.length === 0) return;

  const id = createHash('sha256').update(`${userId}/${onceKey}`).digest('hex');
  const createdAt = Date.now();
  const delivery = { id, userId, alert, createdAt, retryAt: createdAt + LEASE_MS };
  if (await createOnce(PUSH_DELIVERIES, delivery)) await attempt(delivery, alert, devices);
}

/** False when another run has taken it since it was read. */
function claimRetry({ id, retryAt }: PushDelivery): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    if ((await findRow(PUSH_DELIVERIES, id, transaction))?.retryAt !== retryAt) return false;
    transaction.update(refTo(PUSH_DELIVERIES, id), { retryAt: Date.now() + LEASE_MS });
    return true;
  });
}

async function retry(delivery: PushDelivery): Promise<void> {
  const { id, userId, alert, createdAt, deviceIds } = delivery;
  if (!alert || Date.now() - createdAt > GIVE_UP_AFTER_MS) return settle(id);
  if (!(await claimRetry(delivery))) return;

  const devices = await devicesOf(userId);
  const unreached = devices.filter((device) => deviceIds?.includes(device.id) ?? true);
  await attempt(delivery, alert, unreached);
}

export async function retryDeliveries(): Promise<void> {
  const due = await findRows(deliveriesDue(Date.now()), MOST_RETRIES_A_RUN);
  await Promise.all(due.map(retry));
}

export function forgetOldDeliveries(): Promise<void> {
  return eraseAll(deliveriesMadeBefore(Date.now() - millisecondsInWeek));
}
