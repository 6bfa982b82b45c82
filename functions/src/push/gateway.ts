// ─── Push: the gorush client ─────────────────────────────────────────────────

import type { PushRegistration } from '#domain/push';
import { logFailure } from '../core/log';
import { settings } from '../core/settings';
import type { GorushNotification } from './notifications';
import { dropDeadToken } from './registrations';

export interface Addressed {
  device: PushRegistration;
  notification: GorushNotification;
}

interface Failure {
  notif_id?: string;
  error: string;
}

/** Short, because a caller may be waiting behind it. */
const TIMEOUT_MS = 2000;

/** Apple's reasons, then FCM's. BadDeviceToken is left out: a wrong gateway setting also gives it. */
const DEAD_TOKEN = /Unregistered|ExpiredToken|not.?registered|entity was not found/i;

async function post(notifications: GorushNotification[]): Promise<Failure[]> {
  const { PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN } = settings();
  const reply = await fetch(`${PUSH_GATEWAY_URL.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    // gorush checks nobody: the token is for the proxy in front of it.
    headers: { 'content-type': 'application/json', authorization: `Bearer ${PUSH_GATEWAY_TOKEN}` },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!reply.ok) throw Object.assign(new Error('The gateway refused'), { code: reply.status });
  const { logs } = (await reply.json()) as { logs?: Failure[] | null };
  return logs ?? [];
}

/** Sends to one user's devices. False when the gateway did not take them. */
export async function handToGateway(batch: Addressed[]): Promise<boolean> {
  if (batch.length === 0) return true;

  const failures = await post(
    batch.map(({ device, notification }) => ({ ...notification, notif_id: device.id })),
  ).catch((error) => logFailure('The push gateway failed', error));
  if (!failures) return false;

  const dead = batch.filter(({ device }) =>
    failures.some((failure) => failure.notif_id === device.id && DEAD_TOKEN.test(failure.error)),
  );
  await Promise.all(
    dead.map(({ device, notification }) => dropDeadToken(device, notification.tokens[0])),
  );
  return true;
}
