// ─── Dev stack: reading a function’s schedule ────────────────────────────────

import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

/** Gives the test of whether a minute is on the schedule. Times of day are this machine's. */
export function readSchedule(schedule: string): (now: number) => boolean {
  const [, minutes] = /^every (\d+) minutes$/.exec(schedule) ?? [];
  if (minutes) return (now) => Math.floor(now / millisecondsInMinute) % Number(minutes) === 0;

  const [, time] = /^every day (\d\d:\d\d)$/.exec(schedule) ?? [];
  if (time) return (now) => format(now, 'HH:mm') === time;

  throw new Error(`Write "${schedule}" as "every N minutes" or "every day HH:MM".`);
}
