// ─── Queues: which agents take calls, and which are free ─────────────────────

import type { Queue } from '../../../model/callHandling';
import { extensionsOf, type Extension } from '../../../model/extension';
import { queueOffersOf } from '../../../model/queueState';
import { isTakingCalls } from '../../../status';
import { findOwn, type Flow } from '../../flow/flow';
import { devicesOf, holderOf, readAheadHolder } from '../../ringing/devices';
import type { RingTarget } from '../../state/call';
import { offersIn } from '../../state/queueing';
import { hasLiveLeg } from '../../state/selectors';
import { accepts, type Candidate } from './match';

export interface Agent extends Candidate {
  extension: Extension;
  devices: RingTarget[];
}

function takesCalls({ at }: Flow, extension: Extension): boolean {
  return extension.takesQueueCalls && isTakingCalls(extension, at);
}

/** The flow's own call is judged by its state, which is newer than what is stored. */
function isBusy({ call }: Flow, { id, liveCallIds }: Extension): boolean {
  return liveCallIds.some((callId) => callId !== call.id) || hasLiveLeg(call, id);
}

async function isReserved(flow: Flow, id: string): Promise<boolean> {
  if (offersIn(flow.call).has(id)) return true;
  const offer = await findOwn(flow, queueOffersOf, id);
  return offer !== undefined && offer.callId !== flow.call.id && offer.expiresAt > flow.at;
}

/** Undefined for one who is not taking calls, has left the company, or has no phone. */
async function agentAt(flow: Flow, extension: Extension): Promise<Agent | undefined> {
  if (!takesCalls(flow, extension)) return undefined;
  const [user, devices] = await Promise.all([
    holderOf(flow, extension),
    devicesOf(flow, extension),
  ]);
  if (!user || devices.length === 0) return undefined;
  return { id: extension.id, blockedNumbers: user.preferences.blockedNumbers, extension, devices };
}

async function findFreeAgent(flow: Flow, id: string): Promise<Agent | undefined> {
  readAheadHolder(flow, id);
  // Read together, because an answer ends the offer and sets presence in one commit.
  const [extension, reserved] = await Promise.all([
    findOwn(flow, extensionsOf, id),
    isReserved(flow, id),
  ]);
  if (!extension || reserved || isBusy(flow, extension)) return undefined;
  return agentAt(flow, extension);
}

export async function findFreeAgents(flow: Flow, ids: string[]): Promise<Agent[]> {
  const agents = await Promise.all(ids.map((id) => findFreeAgent(flow, id)));
  return agents.filter((agent) => agent !== undefined);
}

async function findExtensions(flow: Flow, ids: string[]): Promise<Extension[]> {
  const extensions = await Promise.all(ids.map((id) => findOwn(flow, extensionsOf, id)));
  return extensions.filter((extension) => extension !== undefined);
}

/** Those who may be free, found with one read each. */
export async function idleAmong(flow: Flow, ids: string[]): Promise<string[]> {
  return (await findExtensions(flow, ids))
    .filter((extension) => takesCalls(flow, extension) && !isBusy(flow, extension))
    .map(({ id }) => id);
}

/** Whether anybody could take this caller, now or once they are free. */
export async function isStaffedFor(
  flow: Flow,
  queue: Queue,
  callerNumber: string,
): Promise<boolean> {
  for (const extension of await findExtensions(flow, queue.memberExtensionIds)) {
    const agent = await agentAt(flow, extension);
    if (agent && accepts(agent, callerNumber)) return true;
  }
  return false;
}
