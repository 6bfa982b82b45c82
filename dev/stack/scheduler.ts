// ─── Dev stack: runs scheduled functions, which the emulator does not ────────

import { millisecondsInMinute } from 'date-fns/constants';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import * as functions from '#functions/src/index';
import type { StackContext, Stop } from './context';
import { runScheduled } from './runScheduled';
import { readSchedule } from './schedules';

export function functionsDueAt(now: number): string[] {
  return Object.entries<Pick<ScheduleFunction, '__endpoint'>>(functions)
    .filter(([, { __endpoint: endpoint }]) => {
      const schedule = endpoint?.scheduleTrigger?.schedule;
      return typeof schedule === 'string' && readSchedule(schedule)(now);
    })
    .map(([name]) => name);
}

export async function startScheduler({ report }: StackContext): Promise<Stop> {
  const timer = setInterval(() => {
    for (const name of functionsDueAt(Date.now())) {
      runScheduled(name).catch(() => report(`The scheduled function ${name} failed.`));
    }
  }, millisecondsInMinute);
  return async () => clearInterval(timer);
}
