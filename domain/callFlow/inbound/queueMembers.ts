// ─── Call flow: which of a queue's members to ring ───────────────────────────

import type { Queue } from '../../model/callHandling';
import { queueTurnsOf } from '../../model/callState';
import { extensionsOf, type Extension } from '../../model/extension';
import type { QueueWait } from '../activity';
import { findOwn, type Flow } from '../flow';
import { isLive, legsOf } from '../legs';
import type { RingTarget } from '../state';
import { devicesOf } from './devices';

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

async function memberIfFree(flow: Flow, extensionId: string): Promise<Member | undefined> {
  const extension = await findOwn(flow, extensionsOf, extensionId);
  if (!extension?.takesQueueCalls || extension.doNotDisturb) return undefined;
  const isOnCall = extension.liveCallIds.length > 0 || legsOf(flow.call, extensionId).some(isLive);
  if (isOnCall) return undefined;

  const devices = await devicesOf(flow, extension);
  return devices.length > 0 ? { extension, devices } : undefined;
}

async function freeMembers(flow: Flow, extensionIds: string[]): Promise<Member[]> {
  const members = await Promise.all(extensionIds.map((id) => memberIfFree(flow, id)));
  return members.filter((member) => member !== undefined);
}

/** A rotating queue goes on from whoever it rang last, for this caller or the one before. */
export async function membersToRing(flow: Flow, queue: Queue, wait: QueueWait): Promise<Member[]> {
  const ids = queue.memberExtensionIds;
  if (queue.strategy === 'simultaneous') return freeMembers(flow, ids);

  const lastId = wait.offeredTo ?? (await findOwn(flow, queueTurnsOf, queue.id))?.extensionId;
  const start = ids.findIndex((id) => id === lastId) + 1;
  const [next] = await freeMembers(flow, [...ids.slice(start), ...ids.slice(0, start)]);
  if (!next) return [];

  wait.offeredTo = next.extension.id;
  return [next];
}
