// ─── Calls: putting right whatever one delivery left undone ──────────────────

import { applyChange, type Change } from '#domain/callFlow/engine/advance';
import { abandonIfOverdue, closeVanishedLegs } from '#domain/callFlow/engine/vanished';
import type { Call } from '#domain/callFlow/state/call';
import { callIn } from '#domain/callFlow/state/storedCall';
import { SWITCH_CHECKS } from '#domain/model/callState';
import { openCalls } from '#domain/queries/calls';
import { findRow, refTo, rowOf } from '../core/database';
import { inBatches } from '../core/inBatches';
import { logFailure } from '../core/log';
import { pagesOf } from '../core/pages';
import { runFollowUp } from '../jobs/runJobs';
import { tidyMeetings } from '../meetings/tidying';
import { reviewAllQueues } from '../queues/review';
import { switchControl } from '../switch/switchControl';
import { changeCall } from './changeCall';
import { CALL_EFFECT } from './effects/effectJob';
import { DocumentReader } from './store/documentReader';
import { clearEndedCalls } from './store/endedCalls';
import { isWorthStoring } from './store/transact';
import { takeEvent } from './takeEvent';

const LAST_CHECK_ID = 'last';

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
    await tolerate('Collecting an undelivered event', collect, event.callId);
  }
}

async function findOpenCalls(): Promise<Call[]> {
  const calls: Call[] = [];
  for await (const page of pagesOf(openCalls())) {
    calls.push(...page.map((document) => callIn(rowOf(document))));
  }
  return calls;
}

/** Tries the check on the copy in hand first, so that a healthy call costs nothing more. */
async function checkEach(calls: Call[], checkOf: (call: Call) => Change<void>): Promise<void> {
  await inBatches('Checking a call', calls, async (call) => {
    const check = checkOf(call);
    const trial = await applyChange(new DocumentReader(), call, Date.now(), check);
    if (isWorthStoring(call, trial)) await changeCall(call.id, check);
  });
}

async function compareWithSwitch(calls: Call[]): Promise<void> {
  const lastCheck = await findRow(SWITCH_CHECKS, LAST_CHECK_ID);
  const askedAt = Date.now();
  const liveLegIds = new Set(await switchControl.liveLegIds());
  // Any leg that ended properly before that has left its own account of it.
  await collectUndeliveredEvents();

  await checkEach(calls, ({ legs }) => {
    const vanishedIds = legs.map((leg) => leg.id).filter((legId) => !liveLegIds.has(legId));
    return (flow) => closeVanishedLegs(flow, vanishedIds, lastCheck?.at);
  });
  if (calls.length > 0) await refTo(SWITCH_CHECKS, LAST_CHECK_ID).set({ at: askedAt });
  await tolerate('Tidying meetings', () => tidyMeetings(liveLegIds, askedAt));
}

export async function reconcile(): Promise<void> {
  // Calls are read first: a leg that starts after this is not mistaken for one that has vanished.
  const calls = await findOpenCalls();
  await tolerate('Comparing calls with the switch', () => compareWithSwitch(calls));
  await checkEach(calls, () => abandonIfOverdue);
  await tolerate('Reviewing queues', reviewAllQueues);
  await tolerate('Clearing ended calls', clearEndedCalls);
}
