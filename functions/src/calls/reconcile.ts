// ─── Calls: putting right whatever one delivery left undone ──────────────────

import { abandonIfOverdue, closeVanishedLegs, cutOffCall } from '#domain/callFlow/engine/vanished';
import type { Call } from '#domain/callFlow/state/call';
import { SWITCH_CHECKS } from '#domain/model/callState';
import type { Switch, SwitchState } from '#domain/model/switch';
import { switchIdOfLeg } from '#domain/switches';
import { findRow, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { runFollowUp } from '../jobs/runJobs';
import { tidyMeetings } from '../meetings/tidying';
import { reviewAllQueues } from '../queues/review';
import { listSwitches } from '../switch/directory';
import { isFoundDown } from '../switch/health';
import { controlOf } from '../switch/switchControl';
import { closeCallsIfDead } from './deadSwitch';
import { CALL_EFFECT } from './effects/effectJob';
import { callsOn, checkEach, findOpenCalls } from './openCalls';
import { clearEndedCalls } from './store/endedCalls';
import { takeEvent } from './takeEvent';

/** One failure must not stop the rest. */
async function tolerate(what: string, work: () => Promise<unknown>, id = ''): Promise<void> {
  await work().catch((error: unknown) => logFailure(`${what} failed`, error, { id }));
}

async function collectUndeliveredEvents(switchId: string): Promise<void> {
  const control = controlOf(switchId);
  for (const { name, event } of await control.undeliveredEvents()) {
    const collect = async (): Promise<void> => {
      const { followUp } = await takeEvent({ ...event, switchId });
      await control.removeUndeliveredEvent(name);
      if (followUp) await runFollowUp(CALL_EFFECT, followUp);
    };
    await tolerate('Collecting an undelivered event', collect, event.callId);
  }
}

/** Gives the ids of the switch's legs. */
export async function compareWithSwitch(
  { id: switchId, downSince }: SwitchState,
  calls: Call[],
): Promise<Set<string>> {
  const lastCheck = await findRow(SWITCH_CHECKS, switchId);
  const askedAt = Date.now();
  const liveLegIds = new Set(await controlOf(switchId).liveLegIds());
  // Any leg that ended properly before that has left its own account of it.
  await collectUndeliveredEvents(switchId);

  await checkEach(calls, ({ legs }) => {
    const vanishedIds = legs.map((leg) => leg.id).filter((legId) => !liveLegIds.has(legId));
    return async (flow) => {
      // A switch that is back without any leg of a call has restarted under it.
      if (downSince && vanishedIds.length === legs.length) await cutOffCall(flow, downSince);
      await closeVanishedLegs(flow, vanishedIds, lastCheck?.at);
    };
  });
  if (calls.length > 0) await refTo(SWITCH_CHECKS, switchId).set({ at: askedAt });
  return liveLegIds;
}

async function compareWithSwitches(switches: Switch[], calls: Call[]): Promise<void> {
  const askedAt = Date.now();
  const legIdsBySwitch = new Map<string, Set<string>>();

  async function compare(target: Switch): Promise<void> {
    const own = callsOn(target.id, calls);
    if (!(await isFoundDown(target, switches))) {
      legIdsBySwitch.set(target.id, await compareWithSwitch(target, own));
    } else if (await closeCallsIfDead(target, switches, own, askedAt)) {
      legIdsBySwitch.set(target.id, new Set());
    }
  }

  await Promise.all(
    switches.map((each) =>
      tolerate('Comparing calls with the switch', () => compare(each), each.id),
    ),
  );
  if (legIdsBySwitch.size === 0) return;

  // A switch that could not be asked may still have its legs.
  const has = (legId: string): boolean =>
    legIdsBySwitch.get(switchIdOfLeg(legId))?.has(legId) ?? true;
  await tolerate('Tidying meetings', () => tidyMeetings({ has }, askedAt));
}

export async function reconcile(): Promise<void> {
  // Calls are read first: a leg that starts after this is not mistaken for one that has vanished.
  const [calls, switches] = await Promise.all([findOpenCalls(), listSwitches()]);
  await compareWithSwitches(switches, calls);
  await checkEach(calls, () => abandonIfOverdue);
  await tolerate('Reviewing queues', reviewAllQueues);
  await tolerate('Clearing ended calls', clearEndedCalls);
}
