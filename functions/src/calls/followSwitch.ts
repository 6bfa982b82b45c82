// ─── Calls: what follows when a switch dies, drains or returns ───────────────

import { millisecondsInDay } from 'date-fns/constants';

import { cutOffCall } from '#domain/callFlow/engine/vanished';
import type { Company } from '#domain/model/company';
import type { SwitchState } from '#domain/model/switch';
import { companiesPlacedOn } from '#domain/queries/switches';
import { inServingOrder } from '#domain/switches';
import { allOf } from '../core/allOf';
import { database, rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import type { JobKind } from '../jobs/jobKind';
import { listSwitches } from '../switch/directory';
import { FOLLOW_SWITCH_NAME, type SwitchChange } from '../switch/stateChanges';
import { controlOf } from '../switch/switchControl';
import { callsOn, checkEach, findOpenCalls } from './openCalls';

async function closeCallsIfDown({ id, downSince }: SwitchState): Promise<void> {
  if (!downSince) return;
  const calls = callsOn(id, await findOpenCalls());
  const failed = await checkEach(calls, () => (flow) => cutOffCall(flow, downSince));
  if (failed.length > 0) throw new Error(`${failed.length} calls were not closed.`);
}

/** Callers who were passed to it, and still hear ringing, are rung through again elsewhere. */
async function rescueCallersIfDown(
  { id, downSince }: SwitchState,
  now: SwitchState[],
): Promise<void> {
  const living = now.filter((state) => !state.downSince);
  if (!downSince || living.some((state) => state.id === id)) return;
  await allOf(living.map((state) => controlOf(state.id).takeBackLegsFrom(id)));
}

/** An app listens to its company, and so learns that another switch serves it now. */
async function tellApps(before: SwitchState, now: SwitchState[]): Promise<void> {
  const earlier = now.map((state) => (state.id === before.id ? before : state));
  const hasMoved = (company: Company): boolean =>
    inServingOrder(company, now)[0].id !== inServingOrder(company, earlier)[0].id;

  for await (const page of pagesOf(companiesPlacedOn(before.id))) {
    const batch = database.batch();
    for (const document of page) {
      if (hasMoved(rowOf(document))) batch.update(document.ref, { switchesChangedAt: Date.now() });
    }
    await batch.commit();
  }
}

export const FOLLOW_SWITCH: JobKind<SwitchChange> = {
  ...FOLLOW_SWITCH_NAME,
  giveUpAfterMs: millisecondsInDay,
  async run({ before, after }) {
    const now = await listSwitches();
    await allOf([
      tellApps(before, now),
      // In this order, because the people who were being rung are free only once their call is closed.
      closeCallsIfDown(after).finally(() => rescueCallersIfDown(after, now)),
    ]);
  },
};
