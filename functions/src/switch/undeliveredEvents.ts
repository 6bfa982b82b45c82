// ─── Switch: events that it keeps on disk until the server has them ──────────

import type { UndeliveredEvent } from '#domain/switchContract/commands';
import { switchEventSchema } from '#domain/switchContract/events';
import { logFailure } from '../core/log';
import { ami } from './ami';
import { liveLegIds } from './legs';

async function eventsIn(
  controlUrl: string,
  family: 'kept' | 'provisional',
): Promise<UndeliveredEvent[]> {
  const { rows } = await ami(controlUrl, 'DBGetTree', { Family: family });
  return rows.flatMap(({ Key: name, Val: form }) => {
    if (!name?.startsWith(`/${family}/`)) return [];
    const parsed = switchEventSchema.safeParse(Object.fromEntries(new URLSearchParams(form)));
    if (parsed.success) return [{ name, event: parsed.data }];

    logFailure('An undelivered event is unreadable', parsed.error, { storedAs: name });
    return [];
  });
}

/** A leg that records leaves a provisional ending, which stands only if the switch dies under it. */
async function endingsOfLostLegs(controlUrl: string): Promise<UndeliveredEvent[]> {
  const recorderIds = (await eventsIn(controlUrl, 'provisional')).map(({ event }) => event.legId);
  if (recorderIds.length === 0) return [];

  const liveIds = await liveLegIds(controlUrl);
  const goneIds = recorderIds.filter((legId) => !liveIds.includes(legId));
  // Read again, because a leg that has just ended properly has withdrawn its own.
  return (await eventsIn(controlUrl, 'provisional')).filter(({ event }) =>
    goneIds.includes(event.legId),
  );
}

export async function undeliveredEvents(controlUrl: string): Promise<UndeliveredEvent[]> {
  return [...(await eventsIn(controlUrl, 'kept')), ...(await endingsOfLostLegs(controlUrl))];
}

export async function removeUndeliveredEvent(controlUrl: string, name: string): Promise<void> {
  const [, Family = '', Key = ''] = name.split('/');
  await ami(controlUrl, 'DBDel', { Family, Key });
}
