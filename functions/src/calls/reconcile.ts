// ─── Calls: putting right whatever one delivery left undone ──────────────────

import { millisecondsInMinute } from 'date-fns/constants';

import { closeVanishedLegs } from '#domain/callFlow/engine/vanished';
import { recordsOf } from '#domain/callFlow/records/records';
import { callIn } from '#domain/callFlow/state/storedCall';
import { activeCallsOf } from '#domain/model/call';
import { CALLS, type StoredCall } from '#domain/model/callState';
import { callsEndedBefore, openCalls } from '#domain/queries/calls';
import { database, findRows, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { reconcileFaxCallsWithoutSwitch } from '../fax/reconciling';
import { reviewAllQueues } from '../queues/review';
import { switchControl } from '../switch/switchControl';
import { changeCall } from './changeCall';
import { runFollowUp } from '../jobs/runJobs';
import { CALL_EFFECT } from './effects/effectJob';
import { CALL_SERVICES } from './serviceCalls';
import { takeEvent } from './takeEvent';

const CALLS_PER_RUN = 2000;
/** Longer than the switch goes on repeating an event, and than an app needs to read a notice. */
const ENDED_CALL_LIFE_MS = 3 * millisecondsInMinute;

/** One failure must not stop the rest. */
async function tolerate(what: string, work: () => Promise<unknown>, id = ''): Promise<void> {
  await work().catch((error: unknown) => logFailure(`${what} failed`, error, { id }));
}

async function collectUndeliveredEvents(): Promise<void> {
  for (const { name, event } of await switchControl.undeliveredEvents()) {
    const collect = async (): Promise<void> => {
      const { followUp } = await takeEvent(event);
      await switchControl.removeUndeliveredEvent(name);
      if (followUp) await runFollowUp(CALL_EFFECT, followUp);
    };
    await tolerate('Collecting a kept event', collect, event.callId);
  }
}

async function compareWithSwitch(): Promise<void> {
  // Calls are read first: a leg that starts after this is not mistaken for one that has vanished.
  const calls = (await findRows(openCalls(), CALLS_PER_RUN)).map(callIn);
  const askedAt = Date.now();
  const liveLegIds = new Set(await switchControl.liveLegIds());
  // Any leg that ended properly before that has left its own account of it.
  await collectUndeliveredEvents();

  for (const { id, legs } of calls) {
    const vanishedIds = legs.map((leg) => leg.id).filter((legId) => !liveLegIds.has(legId));
    const close = (): Promise<unknown> =>
      changeCall(id, (flow) => closeVanishedLegs(flow, vanishedIds));
    await tolerate('Checking a call', close, id);
  }
  for (const [name, service] of Object.entries(CALL_SERVICES)) {
    await tolerate('Reconciling a service', () => service.reconcile(liveLegIds, askedAt), name);
  }
}

async function clearCall(stored: StoredCall): Promise<void> {
  const call = callIn(stored);
  const batch = database.batch().delete(refTo(CALLS, call.id));
  for (const { id } of recordsOf(call).activeCalls) {
    batch.delete(refTo(activeCallsOf(call.companyId), id));
  }
  await batch.commit();
}

async function clearEndedCalls(): Promise<void> {
  const ended = await findRows(callsEndedBefore(Date.now() - ENDED_CALL_LIFE_MS), CALLS_PER_RUN);
  await Promise.all(ended.map(clearCall));
}

export async function reconcile(): Promise<void> {
  await compareWithSwitch().catch((error: unknown) => {
    logFailure('Comparing calls with the switch failed', error);
    return tolerate('Reconciling faxes', reconcileFaxCallsWithoutSwitch);
  });
  await tolerate('Reviewing queues', reviewAllQueues);
  await tolerate('Clearing ended calls', clearEndedCalls);
}
