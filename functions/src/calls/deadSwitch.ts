// ─── Calls: giving up those of a switch that has died ────────────────────────

import { cutOffCall } from '#domain/callFlow/engine/vanished';
import type { Call } from '#domain/callFlow/state/call';
import type { Switch } from '#domain/model/switch';
import { allOf } from '../core/allOf';
import { isFoundDead } from '../switch/health';
import { controlOf } from '../switch/switchControl';
import { checkEach } from './openCalls';

/** For a switch that was found down at `foundAt`. False if it may still be carrying its calls. */
export async function closeCallsIfDead(
  target: Switch,
  switches: Switch[],
  calls: Call[],
  foundAt: number,
): Promise<boolean> {
  if (!(await isFoundDead(target, switches))) return false;

  const failed = await checkEach(calls, () => (flow) => cutOffCall(flow, foundAt));
  // The people who were being rung are free now, so callers who were passed to it ring them again.
  const living = switches.filter(({ id, downSince }) => id !== target.id && !downSince);
  await allOf(living.map(({ id }) => controlOf(id).takeBackLegsFrom(target.id)));
  if (failed.length > 0) throw new Error(`${failed.length} calls were not closed.`);
  return true;
}
