// ─── Stand-in switch: takes a new leg in, and reports its end ────────────────

import type { Exchange } from './exchange';
import { logFault } from './faults';
import type { Leg } from './legs/leg';

async function reportEnd({ server }: Exchange, leg: Leg, cause: number): Promise<void> {
  // The step in hand may still be saving a recording or a fax.
  await leg.steps;
  if (!leg.isKnownToServer) return;

  const { parentLegId, account, leavings } = leg;
  const answeredAt = leg.caller ? undefined : leg.answeredAt;
  await server.tell(leg, { type: 'ended', parentLegId, account, cause, answeredAt, ...leavings });
}

export function admit(exchange: Exchange, leg: Leg): Leg {
  exchange.legs.set(leg.id, leg);
  leg.on('transferred', (partner, target) => exchange.transfer(leg, partner, target));
  if (leg.account.startsWith('d')) {
    leg.on(
      'held',
      (isHeld) => void exchange.server.tell(leg, { type: 'held', isHeld }).catch(logFault),
    );
  }
  leg.once('ended', (cause) => {
    exchange.legs.delete(leg.id);
    reportEnd(exchange, leg, cause).catch(logFault);
  });
  return leg;
}
