// ─── Operator: taking a switch out of service, and putting it back ───────────

import { setTimeout as delay } from 'node:timers/promises';

import type { Switch } from '#domain/model/switch';
import { inServingOrder, isInService } from '#domain/switches';
import { database } from '../../src/core/database';
import { listSwitches } from '../../src/switch/directory';
import { changeSwitch } from '../../src/switch/stateChanges';
import { companiesOn, loadOf, namesOf, switchNamed } from './survey';

const LOOK_AGAIN_MS = 2000;

async function reportUntilEmpty(target: Switch, waits: boolean): Promise<void> {
  let lastReport = '';
  for (;;) {
    const { legs, stored } = await loadOf(target);
    if (legs + stored === 0) return console.log(`${target.id} is empty, and can be stopped.`);

    const report = `Still on it: ${legs} call legs, and ${stored} stored items.`;
    if (report !== lastReport) console.log(report);
    if (!waits) return;
    lastReport = report;
    await delay(LOOK_AGAIN_MS);
  }
}

export async function drainSwitch(
  name: string,
  { wait = false }: { wait?: boolean },
): Promise<void> {
  const companies = await companiesOn(name.toLowerCase());
  const target = await database.runTransaction(async (transaction) => {
    const switches = await listSwitches(transaction);
    const drained = switchNamed(name, switches);
    const unserved = companies.filter(
      (company) =>
        !inServingOrder(company, switches).some((each) => each !== drained && isInService(each)),
    );
    if (unserved.length > 0) {
      const advice = "Give them a standby that is in service, with 'move-company'.";
      throw new Error(`no other switch would serve ${namesOf(unserved)}. ${advice}`);
    }
    if (!drained.isDraining) changeSwitch(transaction, drained, { isDraining: true });
    return drained;
  });

  console.log(`${target.id} is draining: new calls go to each company’s other switch.`);
  if (!target.downSince) await reportUntilEmpty(target, wait);
}

export async function returnSwitch(name: string): Promise<void> {
  const { id, downSince } = await database.runTransaction(async (transaction) => {
    const returned = switchNamed(name, await listSwitches(transaction));
    if (returned.isDraining) changeSwitch(transaction, returned, { isDraining: false });
    return returned;
  });
  console.log(
    downSince
      ? `${id} will serve again once it answers and its accounts are current.`
      : `${id} is in service.`,
  );
}
