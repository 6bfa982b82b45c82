// ─── Calls: what follows when a switch dies, drains or returns ───────────────

import { millisecondsInDay } from 'date-fns/constants';

import { cutOffCall } from '#domain/callFlow/engine/vanished';
import type { Company } from '#domain/model/company';
import type { SwitchState } from '#domain/model/switch';
import { companiesPlacedOn } from '#domain/queries/switches';
import { inServingOrder } from '#domain/switches';
import { database, rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import type { JobKind } from '../jobs/jobKind';
import { listSwitches } from '../switch/directory';
import { FOLLOW_SWITCH_NAME, type SwitchChange } from '../switch/stateChanges';
import { callsOn, checkEach, findOpenCalls } from './openCalls';

/** False if a call could not be closed. */
async function closeCallsIfDown({ id, downSince }: SwitchState): Promise<boolean> {
  if (!downSince) return true;
  const calls = callsOn(id, await findOpenCalls());
  return (await checkEach(calls, () => (flow) => cutOffCall(flow, downSince))).length === 0;
}

/** An app listens to its company, and so learns that another switch serves it now. */
async function tellApps({ before }: SwitchChange): Promise<void> {
  const now = await listSwitches();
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
  async run(change) {
    const [areClosed] = await Promise.all([closeCallsIfDown(change.after), tellApps(change)]);
    return areClosed ? undefined : { left: change };
  },
};
