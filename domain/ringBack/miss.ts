// ─── Ringing back: what is kept of a missed call ─────────────────────────────

import { eventsOfType } from '../model/callEvent';
import type { Place } from '../model/callHandling';
import type { CallRecord } from '../model/callRecord';
import type { Miss } from '../model/ringBack';
import { missedAtOf } from './conversation';

function howOf({ outcome, events }: CallRecord): Miss['how'] {
  if (eventsOfType(events, 'ringBackRequested').length > 0) return 'asked';
  const isTelling =
    outcome === 'voicemail' || outcome === 'gaveUpInQueue' || outcome === 'gaveUpInMenu';
  return isTelling ? outcome : 'missed';
}

/** A menu counts only for a caller who got no further. */
function linesReached({ events }: CallRecord): (Place & { name: string })[] {
  const reached = eventsOfType(
    events,
    'extensionReached',
    'queueReached',
    'rotaReached',
    'voicemailReached',
  );
  const lastMenu = eventsOfType(events, 'menuReached').slice(-1);

  return (reached.length > 0 ? reached : lastMenu).map((event) => {
    switch (event.type) {
      case 'extensionReached':
        return { kind: 'extension', target: event.extension.id, name: event.extension.name };
      case 'queueReached':
        return { kind: 'queue', target: event.queue.id, name: event.queue.name };
      case 'rotaReached':
        return { kind: 'rota', target: event.rota.id, name: event.rota.name };
      case 'voicemailReached':
        return { kind: 'voicemailBox', target: event.box.id, name: event.box.name };
      case 'menuReached':
        return { kind: 'receptionist', target: event.menu.id, name: event.menu.name };
    }
  });
}

export function missIn(record: CallRecord): Miss | undefined {
  const at = missedAtOf(record);
  if (at === undefined) return undefined;

  const lines = linesReached(record);
  const message = eventsOfType(record.events, 'messageLeft').at(-1);
  return {
    callId: record.id,
    at,
    how: howOf(record),
    callerName: record.outsideName,
    businessE164: record.businessE164,
    lineName: record.queueName ?? lines[0]?.name ?? null,
    lines: lines.map(({ kind, target }) => ({ kind, target })),
    menuId: eventsOfType(record.events, 'menuReached')[0]?.menu.id ?? null,
    message: message ? { voicemailId: message.voicemailId, boxId: message.boxId } : null,
  };
}
