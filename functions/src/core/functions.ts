// ─── Functions: clearing away rate windows that have ended ───────────────────

import { onSchedule } from 'firebase-functions/scheduler';

import { windowsEndedBefore } from '#domain/queries/rateWindows';
import { eraseAll } from '../media/purge';

/** Anyone can add one, by asking for a password reset for a made-up address. */
export const purgeRateWindows = onSchedule(
  { schedule: 'every day 04:00', timeoutSeconds: 540 },
  () => eraseAll(windowsEndedBefore(Date.now())),
);
