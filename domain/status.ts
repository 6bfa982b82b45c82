// ─── Status: Away and Do Not Disturb, which end by themselves ────────────────

import { millisecondsInDay } from 'date-fns/constants';

import type { CallHandlingChange } from './api/myPhone';
import type { Away, Extension } from './model/extension';

export type Status = Pick<Extension, 'away' | 'doNotDisturb' | 'doNotDisturbUntil'>;

export const NO_STATUS: Required<Status> = {
  away: null,
  doNotDisturb: false,
  doNotDisturbUntil: null,
};

export const LONGEST_STATUS_MS = 366 * millisecondsInDay;
export const STATUS_TOO_LONG = 'Choose a day within a year.';
export const BACK_BEFORE_LEAVING = 'Choose a time after you leave.';

export function awayAt({ away }: Status, now: number): Away | undefined {
  return away && (away.from ?? 0) <= now && now < away.until ? away : undefined;
}

/** An Away that has yet to start. */
export function bookedAwayAt(
  { away }: Pick<Status, 'away'>,
  now: number,
): Required<Away> | undefined {
  return away?.from && now < away.from ? { ...away, from: away.from } : undefined;
}

/** When the status changes by itself. */
export function turningPointsOf(status: Status | null | undefined): (number | null | undefined)[] {
  return [status?.away?.from, status?.away?.until, status?.doNotDisturbUntil];
}

export function isOnDoNotDisturb(status: Status, now: number): boolean {
  return status.doNotDisturb && now < (status.doNotDisturbUntil ?? Infinity);
}

/** Whether a queue's call or a colleague's may ring them. */
export function isTakingCalls(status: Status, now: number): boolean {
  return !awayAt(status, now) && !isOnDoNotDisturb(status, now);
}

/** Do Not Disturb that is switched with no length must not inherit the last one's end. */
export function fieldsToStore(change: CallHandlingChange): CallHandlingChange {
  return change.doNotDisturb === undefined ? change : { doNotDisturbUntil: null, ...change };
}
