// ─── Component: a task's due date in words ───────────────────────────────────

import { isBefore } from 'date-fns/isBefore';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { Task } from '#domain/model/chat';
import { dayText } from '../../utils/timeText';

/** A due date is a calendar day, the same one in every time zone. */
export function dueDayOf(
  { due, done }: Pick<Task, 'due' | 'done'>,
  now: number = Date.now(),
): { text: string; overdue: boolean } | null {
  const day = parseISO(due ?? '');
  if (!isValid(day)) return null;
  const overdue = !done && isBefore(day, startOfDay(now));
  return { overdue, text: `${dayText(day.getTime(), now)}${overdue ? ' · overdue' : ''}` };
}
