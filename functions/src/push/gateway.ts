// ─── Push: the gorush client ─────────────────────────────────────────────────

import { inGroupsOf } from '#domain/admin/groups';
import type { PushRegistration } from '#domain/push';
import { ServiceFailure, statusError } from '../core/failures';
import { logFailure } from '../core/log';
import { pathAt } from '../core/pathAt';
import { settings } from '../core/settings';
import type { GorushNotification } from './notifications';
import { deviceKeyOf, dropDeadToken } from './registrations';

export interface Addressed {
  device: PushRegistration;
  notification: GorushNotification;
}

interface Failure {
  notif_id?: string;
  error: string;
}

export interface Handover {
  /** The devices to try again. */
  unreached: PushRegistration[];
  /** The gateway never replied, so it may have sent them all the same. */
  timedOut: boolean;
}

/** gorush replies only once Apple and Google have, which can take seconds. */
export const GATEWAY_TIMEOUT_MS = 10_000;

/** gorush refuses a request that has more. */
const NOTIFICATIONS_PER_REQUEST = 100;

/** Apple's reasons, then FCM's. BadDeviceToken is left out: a wrong gateway setting also gives it. */
const DEAD_TOKEN = /Unregistered|ExpiredToken|not.?registered|entity was not found/i;

async function post(notifications: GorushNotification[]): Promise<Failure[]> {
  const { PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN } = settings();
  const reply = await fetch(pathAt(PUSH_GATEWAY_URL, '/api/push'), {
    method: 'POST',
    // gorush checks nobody: the token is for the proxy in front of it.
    headers: { 'content-type': 'application/json', authorization: `Bearer ${PUSH_GATEWAY_TOKEN}` },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  if (!reply.ok) throw statusError(reply.status);
  const { logs } = (await reply.json()) as { logs?: Failure[] | null };
  return logs ?? [];
}

/** True when the push is worth another try. */
async function takeFailure(
  { device, notification }: Addressed,
  failure: Failure,
): Promise<boolean> {
  const [token] = notification.tokens;
  if (failure.notif_id && DEAD_TOKEN.test(failure.error)) {
    await dropDeadToken(device, token);
    return false;
  }

  // A network error quotes Apple's URL, which ends with the token.
  const code = failure.error.replaceAll(token, '…');
  const { id: deviceId, userId, platform } = device;
  const error = new ServiceFailure('push', { code });
  logFailure('The push gateway could not send a push', error, { userId, deviceId, platform });
  return true;
}

/** gorush answers 200 even when it fails, and lists the failures. */
async function handOverBatch(batch: Addressed[]): Promise<Handover> {
  const unreached: PushRegistration[] = [];
  let failures: Failure[];
  try {
    failures = await post(
      batch.map(({ device, notification }) => ({ ...notification, notif_id: deviceKeyOf(device) })),
    );
  } catch (error) {
    logFailure('The push gateway failed', new ServiceFailure('push', error));
    const timedOut = (error as Error).name === 'TimeoutError';
    return { unreached: batch.map(({ device }) => device), timedOut };
  }

  for (const addressed of batch) {
    const key = deviceKeyOf(addressed.device);
    const failure = failures.find(({ notif_id }) => !notif_id || notif_id === key);
    if (failure && (await takeFailure(addressed, failure))) unreached.push(addressed.device);
  }
  return { unreached, timedOut: false };
}

export async function handToGateway(addressed: Addressed[]): Promise<Handover> {
  const batches = inGroupsOf(NOTIFICATIONS_PER_REQUEST, addressed);
  const handovers = await Promise.all(batches.map(handOverBatch));
  return {
    unreached: handovers.flatMap(({ unreached }) => unreached),
    timedOut: handovers.some(({ timedOut }) => timedOut),
  };
}
