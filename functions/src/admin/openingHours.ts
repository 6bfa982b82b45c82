// ─── Admin: the company’s opening hours, and closing out of turn ─────────────

import { millisecondsInDay } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { Edited } from '#domain/admin/edit';
import type { ClosureInput } from '#domain/api/admin/company';
import { localTimeOf } from '#domain/localTime';
import {
  ALWAYS_OPEN,
  inDateOrder,
  MAX_CLOSURE_DAYS,
  unlessEnded,
  type Calendar,
} from '#domain/model/calendar';
import { Refusal } from '#domain/refusal';
import type { Actor } from './changeLog';
import { editText } from './changeText';
import { reviseCompany } from './company';
import { CALENDAR_EDIT } from './editRules';
import { requireCompanyGreeting } from './lookups';
import { mergeEdit } from './mergeEdit';

export function saveOpeningHours(input: Edited<Calendar>, admin: Actor): Promise<void> {
  return reviseCompany(admin, ({ calendar: before = ALWAYS_OPEN }) => {
    const { openingHours, holidays } = mergeEdit(input, before, CALENDAR_EDIT);
    const calendar = { openingHours, holidays: inDateOrder(holidays) };
    const summary = editText('when the company is open', before, calendar, CALENDAR_EDIT.names);
    return { changes: { calendar }, summary };
  });
}

/** Try a call goes by the minute, and must show a closure that has just begun or ended. */
function thisMinute(): number {
  return startOfMinute(Date.now()).getTime();
}

function checkEnd(until: number): void {
  const days = (until - Date.now()) / millisecondsInDay;
  if (days <= 0) {
    throw new Refusal('invalid-argument', 'That time has passed. Choose a later one.');
  }
  if (days > MAX_CLOSURE_DAYS) {
    const message = `You can close for up to ${MAX_CLOSURE_DAYS} days. For longer, add a holiday.`;
    throw new Refusal('invalid-argument', message);
  }
}

export function closeNow({ until, greetingId }: ClosureInput, admin: Actor): Promise<void> {
  return reviseCompany(admin, async ({ closure, timeZone }, scope) => {
    checkEnd(until);
    await requireCompanyGreeting(scope, greetingId);

    const present = unlessEnded(closure, Date.now());
    const isRepeated = present?.until === until && present.greetingId === greetingId;
    const { date, time } = localTimeOf(until, timeZone);
    return {
      changes: { closure: { from: present?.from ?? thisMinute(), until, greetingId } },
      summary: isRepeated ? null : `Closed the company until ${time} on ${date}`,
    };
  });
}

export function reopenNow(admin: Actor): Promise<void> {
  return reviseCompany(admin, ({ closure }) => {
    const present = unlessEnded(closure, Date.now());
    if (!present) return { summary: null };
    return {
      changes: { closure: { ...present, until: thisMinute() } },
      summary: 'Reopened the company',
    };
  });
}
