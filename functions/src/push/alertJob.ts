// ─── Push: the one job that takes an alert to all its devices ────────────────

import { millisecondsInHour } from 'date-fns/constants';

import type { Job } from '#domain/model/job';
import type { Audience } from '#domain/push';
import type { JobKind, Unfinished } from '../jobs/jobKind';
import { handToGateway, type Addressed } from './gateway';
import { alertNotification } from './notifications';
import { willing } from './recipients';
import { deviceKeyOf, devicesOfAll } from './registrations';

interface Delivery {
  audiences: Audience[];
  /** The devices that have not had it yet. Absent until a try has failed. */
  deviceKeys?: string[];
}

/** A try that timed out may have been sent, so the next waits this many times the alert's age. */
const TIMEOUT_BACK_OFF = 8;

async function address({ userIds, alert }: Audience, job: Job<Delivery>): Promise<Addressed[]> {
  return (await devicesOfAll(userIds))
    .filter((device) => job.payload.deviceKeys?.includes(deviceKeyOf(device)) ?? true)
    .map((device) => ({ device, notification: alertNotification(device, alert, job.id) }));
}

/** Each try looks up mutes and devices afresh, so it obeys a sign-out since the last. */
async function deliver(
  delivery: Delivery,
  job: Job<Delivery>,
): Promise<Unfinished<Delivery> | undefined> {
  const audiences = await willing(delivery.audiences, Date.now());
  const addressed = await Promise.all(audiences.map((audience) => address(audience, job)));
  const { unreached, timedOut } = await handToGateway(addressed.flat());
  if (unreached.length === 0) return undefined;

  const unreachedIds = new Set(unreached.map(({ userId }) => userId));
  const left = {
    audiences: audiences.map((audience) => ({
      ...audience,
      userIds: audience.userIds.filter((id) => unreachedIds.has(id)),
    })),
    deviceKeys: unreached.map(deviceKeyOf),
  };
  return timedOut ? { left, pauseMs: (Date.now() - job.createdAt) * TIMEOUT_BACK_OFF } : { left };
}

export const ALERT: JobKind<Delivery> = {
  name: 'alert',
  run: deliver,
  giveUpAfterMs: millisecondsInHour,
};
