// ─── Call flow: which of a queue's members to ring ───────────────────────────

import type { Queue } from '../../../model/callHandling';
import { queueTurnsOf } from '../../../model/callState';
import { extensionsOf, type Extension } from '../../../model/extension';
import { findOwn, type Flow } from '../../flow/flow';
import { devicesOf, holderOf } from '../../ringing/devices';
import type { QueueWait } from '../../state/activity';
import type { Party, RingTarget } from '../../state/call';
import { isLive, legsOf } from '../../state/selectors';
import { hasBlocked } from '../callee';

const SIMULTANEOUS_SECONDS = 30;
const ROTATING_SECONDS = { shortest: 5, longest: 15 };

interface Member {
  extension: Extension;
  devices: RingTarget[];
}

/** A rotating queue with a short wait moves on sooner, so that more members get a turn. */
export function roundSeconds({ strategy, maxWaitSec, memberExtensionIds }: Queue): number {
  if (strategy === 'simultaneous') return SIMULTANEOUS_SECONDS;
  const share = Math.floor(maxWaitSec / memberExtensionIds.length);
  return Math.min(ROTATING_SECONDS.longest, Math.max(ROTATING_SECONDS.shortest, share));
}

function isFree({ call }: Flow, { id, doNotDisturb, liveCallIds }: Extension): boolean {
  return !doNotDisturb && liveCallIds.length === 0 && !legsOf(call, id).some(isLive);
}

/** Undefined for one who has left the queue or the company, has no phone, or blocks the caller. */
async function memberFor(
  flow: Flow,
  caller: Party,
  extension: Extension,
): Promise<Member | undefined> {
  if (!extension.takesQueueCalls) return undefined;
  const [user, devices] = await Promise.all([
    holderOf(flow, extension),
    devicesOf(flow, extension),
  ]);
  return user && !hasBlocked(user, caller) && devices.length > 0
    ? { extension, devices }
    : undefined;
}

async function findExtensions(flow: Flow, ids: string[]): Promise<Extension[]> {
  const extensions = await Promise.all(ids.map((id) => findOwn(flow, extensionsOf, id)));
  return extensions.filter((extension) => extension !== undefined);
}

async function freeMembers(flow: Flow, caller: Party, ids: string[]): Promise<Member[]> {
  const free = (await findExtensions(flow, ids)).filter((extension) => isFree(flow, extension));
  const members = await Promise.all(free.map((extension) => memberFor(flow, caller, extension)));
  return members.filter((member) => member !== undefined);
}

/** Whether anybody could take this caller, now or once they are free. */
export async function isStaffedFor(flow: Flow, caller: Party, queue: Queue): Promise<boolean> {
  for (const extension of await findExtensions(flow, queue.memberExtensionIds)) {
    if (await memberFor(flow, caller, extension)) return true;
  }
  return false;
}

/** A rotating queue goes on from whoever it rang last, for this caller or the one before. */
export async function membersToRing(
  flow: Flow,
  caller: Party,
  queue: Queue,
  wait: QueueWait,
): Promise<Member[]> {
  const ids = queue.memberExtensionIds;
  if (queue.strategy === 'simultaneous') return freeMembers(flow, caller, ids);

  const lastId = wait.offeredTo ?? (await findOwn(flow, queueTurnsOf, queue.id))?.extensionId;
  const start = ids.findIndex((id) => id === lastId) + 1;
  const [next] = await freeMembers(flow, caller, [...ids.slice(start), ...ids.slice(0, start)]);
  if (!next) return [];

  wait.offeredTo = next.extension.id;
  return [next];
}
