// ─── Ringing back: when a missed caller becomes overdue ──────────────────────

import type { Setup } from '../callFlow/flow/flow';
import {
  MAX_CALL_HANDLERS,
  queuesOf,
  receptionistsOf,
  settingsOfQueue,
  type Queue,
} from '../model/callHandling';
import { COMPANIES, type Company } from '../model/company';
import { PHONE_NUMBERS } from '../model/phoneNumber';
import type { Miss } from '../model/ringBack';
import { addOpenMinutes, calendarOf, type CalendarInForce } from '../openingHours';

export type SetupReader = Pick<Setup, 'find' | 'list'>;

function hasHours({ openingHours }: CalendarInForce): boolean {
  return openingHours.length > 0;
}

/** The queue's own hours; failing those, its receptionist's, the company's, or any receptionist's. */
async function calendarsFor(
  setup: SetupReader,
  company: Company,
  { menuId }: Miss,
  queue: Queue | undefined,
): Promise<CalendarInForce[]> {
  const line = queue && settingsOfQueue(queue);
  if (line && !line.followsCompanyHours) return [calendarOf(company, line)];

  const menus = await setup.list({ from: receptionistsOf(company.id) }, MAX_CALL_HANDLERS);
  const menu = menus.find(({ id }) => id === menuId);
  const nearest = [calendarOf(company, menu), calendarOf(company)].find(hasHours);
  if (nearest) return [nearest];

  const others = menus.map((other) => calendarOf(company, other)).filter(hasHours);
  return others.length > 0 ? others : [calendarOf(company, menu)];
}

async function deadlineOf(setup: SetupReader, companyId: string, miss: Miss): Promise<number> {
  const queueId = miss.lines.findLast(({ kind }) => kind === 'queue')?.target;
  const [queue, number] = await Promise.all([
    queueId ? setup.find(queuesOf(companyId), queueId) : undefined,
    miss.businessE164 ? setup.find(PHONE_NUMBERS, miss.businessE164) : undefined,
  ]);
  const minutes =
    queue?.ringBackMinutes ?? (number?.companyId === companyId ? number.ringBackMinutes : null);
  const company = minutes && (await setup.find(COMPANIES, companyId));
  if (!company) return Infinity;

  const calendars = await calendarsFor(setup, company, miss, queue);
  return addOpenMinutes(miss.at, minutes, calendars, company.timeZone);
}

/** The earliest deadline of the lines that the caller tried, by today's settings. */
export async function dueAtOf(
  setup: SetupReader,
  companyId: string,
  misses: Miss[],
): Promise<number | null> {
  const routeOf = ({ businessE164, lines }: Miss): string => JSON.stringify([businessE164, lines]);
  const firstByRoute = new Map([...misses].reverse().map((miss) => [routeOf(miss), miss]));
  const deadlines = [...firstByRoute.values()].map((miss) => deadlineOf(setup, companyId, miss));
  const earliest = Math.min(...(await Promise.all(deadlines)));
  return Number.isFinite(earliest) ? earliest : null;
}
