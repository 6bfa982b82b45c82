// ─── Call flow: what any change to a call means for the queues ───────────────

import { eventsOfType } from '../../model/callEvent';
import { queueOffersOf, type QueueOffer } from '../../model/queueState';
import { queuesOfAgent } from '../../queries/queues';
import { findOwn, type Flow } from '../flow/flow';
import { recordWait } from '../routing/queue/leave';
import { requestDispatch } from '../routing/queue/requestDispatch';
import type { Call } from '../state/call';
import { offersIn, ticketsIn, waitOf } from '../state/queueing';
import { currentRing, extensionsOn, findLeg } from '../state/selectors';

/** Stored with the call and guarded by its read, so that of two calls only one gets an agent. */
async function writeOffer(flow: Flow, id: string, offer: QueueOffer | undefined): Promise<void> {
  const { call, at, writes } = flow;
  const stored = await findOwn(flow, queueOffersOf, id);
  if (stored && stored.callId !== call.id && stored.expiresAt > at) return;

  const row = offer ?? { callId: call.id, expiresAt: 0 };
  writes.push({ collection: queueOffersOf(call.companyId), id, row });
}

/** Gives the agents whom the call has let go. */
async function writeOffers(flow: Flow, before: Call): Promise<string[]> {
  const [was, now] = [offersIn(before), offersIn(flow.call)];
  const changedIds = [...new Set([...was.keys(), ...now.keys()])].filter(
    (id) => was.get(id)?.expiresAt !== now.get(id)?.expiresAt,
  );
  await Promise.all(changedIds.map((id) => writeOffer(flow, id, now.get(id))));
  return changedIds.filter((id) => !now.has(id));
}

async function agentsAmong({ setup, call }: Flow, extensionIds: string[]): Promise<string[]> {
  const queues = await Promise.all(
    extensionIds.map((id) => setup.list(queuesOfAgent(call.companyId, id), 1)),
  );
  return extensionIds.filter((_id, place) => queues[place]?.length);
}

/** For callers who hung up, were lost, or were taken out of the line by a command. */
function recordUnservedWaits(flow: Flow, before: Call): void {
  const last = eventsOfType(flow.call.events, 'queueReached', 'queueLeft').at(-1);
  if (last?.type !== 'queueReached') return;

  for (const { id, waitingSince } of ticketsIn(before)) {
    const leg = findLeg(flow.call, id);
    if (leg && !waitOf(leg) && !currentRing(leg)?.answered) {
      recordWait(flow, waitingSince, leg.endedAt ?? flow.at);
    }
  }
}

export async function followQueues(flow: Flow, before: Call): Promise<void> {
  recordUnservedWaits(flow, before);

  const busyIds = extensionsOn(flow.call);
  const isOffCall = (id: string): boolean => !busyIds.includes(id);
  const freedIds = await Promise.all([
    writeOffers(flow, before),
    agentsAmong(flow, extensionsOn(before).filter(isOffCall)),
  ]);
  requestDispatch(flow, freedIds.flat().filter(isOffCall));
}
