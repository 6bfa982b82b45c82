// ─── Call flow: who may pick up an extension’s calls ─────────────────────────

import { queuesOfAgent } from '../../queries/queues';
import { boxesOfExtension } from '../../queries/voicemail';
import type { Flow } from '../flow/flow';
import type { Leg, RingTarget } from '../state/call';
import { companionsOf } from '../state/members';

const GROUPS_CONSIDERED = 10;

/** Queues and shared boxes, which admins set up. Anyone can make a chat team, so those do not count. */
export async function teammatesOf({ setup, call }: Flow, extensionId: string): Promise<string[]> {
  const groups = await Promise.all([
    setup.list(queuesOfAgent(call.companyId, extensionId), GROUPS_CONSIDERED),
    setup.list(boxesOfExtension(call.companyId, extensionId), GROUPS_CONSIDERED),
  ]);
  const ids = groups.flat().flatMap(({ memberExtensionIds }) => memberExtensionIds);
  return [...new Set(ids)].filter((id) => id !== extensionId);
}

/** Somebody who is rung into a call in progress is wanted in person. */
export async function whoMayPickUp(
  flow: Flow,
  leg: Leg,
  [target]: RingTarget[],
): Promise<string[]> {
  if (!target?.extensionId || companionsOf(flow.call, leg).length > 0) return [];
  return (await teammatesOf(flow, target.extensionId)).filter((id) => id !== leg.extensionId);
}
