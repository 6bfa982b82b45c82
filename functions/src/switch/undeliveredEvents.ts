// ─── Switch: events that it keeps on disk until the server has them ──────────

import type { UndeliveredEvent } from '#domain/switchContract/commands';
import { switchEventSchema } from '#domain/switchContract/events';
import { logFailure } from '../core/log';
import { ami } from './ami';
import { liveLegIds } from './legs';

async function eventsIn(family: 'kept' | 'provisional'): Promise<UndeliveredEvent[]> {
  const { rows } = await ami('DBGetTree', { Family: family });
  return rows.flatMap(({ Key: name, Val: form }) => {
    if (!name?.startsWith(`/${family}/`)) return [];
    const parsed = switchEventSchema.safeParse(Object.fromEntries(new URLSearchParams(form)));
    if (parsed.success) return [{ name, event: parsed.data }];

    logFailure('An undelivered event is unreadable', parsed.error, { storedAs: name });
    return [];
  });
}

/** A leg that records leaves a provisional ending, which stands only if the switch dies under it. */
async function endingsOfLostLegs(): Promise<UndeliveredEvent[]> {
  const recorderIds = (await eventsIn('provisional')).map(({ event }) => event.legId);
  if (recorderIds.length === 0) return [];

  const liveIds = await liveLegIds();
  const goneIds = recorderIds.filter((legId) => !liveIds.includes(legId));
  // Read again, because a leg that has just ended properly has withdrawn its own.
  return (await eventsIn('provisional')).filter(({ event }) => goneIds.includes(event.legId));
}

export async function undeliveredEvents(): Promise<UndeliveredEvent[]> {
  return [...(await eventsIn('kept')), ...(await endingsOfLostLegs())];
}

export async function removeUndeliveredEvent(name: string): Promise<void> {
  const [, Family = '', Key = ''] = name.split('/');
  await ami('DBDel', { Family, Key });
}
