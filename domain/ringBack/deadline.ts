// ─── Ringing back: when a missed caller becomes overdue ──────────────────────

import type { Setup } from '../callFlow/flow/flow';
import { MAX_CALL_HANDLERS, queuesOf, receptionistsOf } from '../model/callHandling';
import { COMPANIES } from '../model/company';
import { PHONE_NUMBERS } from '../model/phoneNumber';
import type { Miss } from '../model/ringBack';
import { addOpenMinutes, type Calendar } from '../openingHours';

export type SetupReader = Pick<Setup, 'find' | 'list'>;

async function minutesAllowed(
  setup: SetupReader,
  companyId: string,
  { lines, businessE164 }: Miss,
): Promise<number | null | undefined> {
  const queueId = lines.findLast(({ kind }) => kind === 'queue')?.target;
  const [queue, number] = await Promise.all([
    queueId ? setup.find(queuesOf(companyId), queueId) : undefined,
    businessE164 ? setup.find(PHONE_NUMBERS, businessE164) : undefined,
  ]);
  return (
    queue?.ringBackMinutes ?? (number?.companyId === companyId ? number.ringBackMinutes : null)
  );
}

/** The hours of the receptionist that took the call; failing that, of any that has hours. */
async function calendarsFor(
  setup: SetupReader,
  companyId: string,
  { menuId }: Miss,
): Promise<Calendar[]> {
  const all = await setup.list({ from: receptionistsOf(companyId) }, MAX_CALL_HANDLERS);
  const own = all.filter(({ id }) => id === menuId);
  const hasHours = ({ openingHours }: Calendar): boolean => openingHours.length > 0;
  return own.some(hasHours) || !all.some(hasHours) ? own : all.filter(hasHours);
}

async function deadlineOf(setup: SetupReader, companyId: string, miss: Miss): Promise<number> {
  const minutes = await minutesAllowed(setup, companyId, miss);
  const company = minutes && (await setup.find(COMPANIES, companyId));
  if (!company) return Infinity;
  return addOpenMinutes(
    miss.at,
    minutes,
    await calendarsFor(setup, companyId, miss),
    company.timeZone,
  );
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
