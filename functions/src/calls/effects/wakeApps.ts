// ─── Call effects: waking the apps that a call rings ─────────────────────────

import { setTimeout as delay } from 'node:timers/promises';

import { millisecondsInSecond } from 'date-fns/constants';

import { usersRungByTest } from '#domain/callFlow/features/testCall';
import { usersBeingRung } from '#domain/callFlow/ringing/ringAttempts';
import type { WakeUp } from '#domain/push';
import { FOLLOW_UP_SECONDS } from '#domain/switchContract/steps';
import { logFailure } from '../../core/log';
import { GATEWAY_TIMEOUT_MS } from '../../push/gateway';
import { devicesOf } from '../../push/registrations';
import { sendWakeUp } from '../../push/send';
import { findCall } from '../store/storedCalls';

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 4000;
/** Leaves the last try time to finish before the follow-up ends. */
const KEEP_TRYING_MS =
  FOLLOW_UP_SECONDS * millisecondsInSecond - GATEWAY_TIMEOUT_MS - 2 * LONGEST_PAUSE_MS;

async function stillRung({ callId }: WakeUp): Promise<string[]> {
  const call = await findCall(callId);
  return call ? [...usersBeingRung(call), ...usersRungByTest(call)] : [];
}

async function wakeUser(userId: string, wakeUp: WakeUp, deviceId?: string): Promise<void> {
  const deadline = Date.now() + KEEP_TRYING_MS;
  const devices = (await devicesOf(userId)).filter(({ id }) => !deviceId || id === deviceId);
  let asleep = await sendWakeUp(devices, wakeUp);

  for (let pause = FIRST_PAUSE_MS; asleep.length > 0 && Date.now() < deadline; pause *= 2) {
    await delay(Math.min(pause, LONGEST_PAUSE_MS));
    if (!(await stillRung(wakeUp)).includes(userId)) return;
    asleep = await sendWakeUp(asleep, wakeUp);
  }
}

/** Tries each device until the gateway takes its push, or its user is no longer being rung. */
export async function wakeApps(
  userIds: string[],
  wakeUp: WakeUp,
  deviceId?: string,
): Promise<void> {
  const rungIds = await stillRung(wakeUp);
  const wanted = userIds.filter((userId) => rungIds.includes(userId));
  // Caught one by one, or the first failure would end the follow-up with the others unfinished.
  await Promise.all(
    wanted.map((userId) =>
      wakeUser(userId, wakeUp, deviceId).catch((error) =>
        logFailure('A wake-up failed', error, { userId }),
      ),
    ),
  );
}
