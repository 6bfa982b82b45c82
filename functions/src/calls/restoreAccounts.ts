// ─── Calls: restoring SIP accounts to a switch that lacks them ───────────────

import type { DeviceKind, SipAccount } from '#domain/model/sipAccount';
import type { Switch } from '#domain/model/switch';
import { accountsByAge } from '#domain/queries/calls';
import type { RestorePoint } from '#domain/switchContract/commands';
import { allOf } from '../core/allOf';
import { rowOf, toFirestoreQuery } from '../core/database';
import { listSwitches } from '../switch/directory';
import { setDownSince } from '../switch/health';
import { controlOf } from '../switch/switchControl';
import { ACCOUNTS_AT_ONCE, provisionIfHeld, refreshStaleAccounts } from './provisioning';

/** The next run, a minute after this one began, carries on from the restore point. */
const RUN_MS = 45_000;

async function pageAfter(
  kind: DeviceKind,
  point: Exclude<RestorePoint, 'complete'> | undefined,
): Promise<SipAccount[]> {
  const query = toFirestoreQuery(accountsByAge(kind)).limit(ACCOUNTS_AT_ONCE);
  const { docs } = await (point ? query.startAfter(...point) : query).get();
  return docs.map((document) => rowOf<SipAccount>(document));
}

async function restoreKind(switchId: string, kind: DeviceKind, deadline: number): Promise<void> {
  const control = controlOf(switchId);
  while (Date.now() < deadline) {
    // Read for each page, in case the switch loses its accounts again part-way.
    const point = await control.readRestorePoint(kind);
    if (point === 'complete') return;

    const page = await pageAfter(kind, point);
    const last = page.at(-1);
    if (!last) {
      // An app mends its own account whenever it opens its line. A desk phone cannot, so its list
      // stays open, which also covers a switch that is brought back from an old backup.
      if (kind === 'app') await control.writeRestorePoint(kind, 'complete');
      return;
    }
    await Promise.all(page.map((account) => provisionIfHeld(switchId, account)));
    await control.writeRestorePoint(kind, [last.lastUsedAt, last.id]);
  }
}

/** A switch that was down serves again once this has finished. */
export async function restoreSwitch({ id, downSince }: Switch, switches: Switch[]): Promise<void> {
  const deadline = Date.now() + RUN_MS;
  if (switches.length > 1) {
    await controlOf(id).putLinks(switches);
    await refreshStaleAccounts(id, deadline);
  }
  await restoreKind(id, 'desk', deadline);
  await restoreKind(id, 'app', deadline);

  const isCurrent = Date.now() < deadline;
  if (downSince && isCurrent) await setDownSince(id, null);
}

/** With one switch and nothing lost, this costs two questions to it and two empty queries. */
export async function restoreAccounts(): Promise<void> {
  const switches = await listSwitches();
  await allOf(switches.map((each) => restoreSwitch(each, switches)));
}
