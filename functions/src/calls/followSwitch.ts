// ─── Calls: what follows when a switch dies, drains or returns ───────────────

import { millisecondsInDay } from 'date-fns/constants';

import type { Company } from '#domain/model/company';
import type { Switch, SwitchState } from '#domain/model/switch';
import { companiesPlacedOn } from '#domain/queries/switches';
import { inServingOrder } from '#domain/switches';
import { allOf } from '../core/allOf';
import { database, rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import type { JobKind } from '../jobs/jobKind';
import { listSwitches } from '../switch/directory';
import { FOLLOW_SWITCH_NAME, type SwitchChange } from '../switch/stateChanges';
import { closeCallsIfDead } from './deadSwitch';
import { callsOn, findOpenCalls } from './openCalls';
import { compareWithSwitch } from './reconcile';

async function closeLostCalls({ id, downSince }: SwitchState, now: Switch[]): Promise<void> {
  const target = now.find((each) => each.id === id);
  if (!downSince || !target) return;

  const calls = callsOn(id, await findOpenCalls());
  if ((await closeCallsIfDead(target, now, calls, downSince)) || calls.length === 0) return;
  // It may have restarted, and so lost them. While it cannot be asked, the reconciler keeps trying.
  await compareWithSwitch({ id, downSince }, calls).catch(() => undefined);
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
    await allOf([tellApps(before, now), closeLostCalls(after, now)]);
  },
};
