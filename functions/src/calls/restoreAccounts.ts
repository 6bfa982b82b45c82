// ─── Calls: restoring SIP accounts to a switch that lacks them ───────────────

import type { DeviceKind, SipAccount } from '#domain/model/sipAccount';
import { accountsByAge } from '#domain/queries/calls';
import { Refusal } from '#domain/refusal';
import type { RestorePoint } from '#domain/switchContract/commands';
import { rowOf, toFirestoreQuery } from '../core/database';
import { logFailure } from '../core/log';
import { switchControl } from '../switch/switchControl';
import { provisionDeskPhone } from './deskPhones';

/** A page is sent all at once, and the switch has calls to carry meanwhile. */
const PAGE_SIZE = 10;
/** The next run, a minute after this one began, carries on from the restore point. */
const RUN_MS = 45_000;

async function pageAfter(
  kind: DeviceKind,
  point: Exclude<RestorePoint, 'complete'> | undefined,
): Promise<SipAccount[]> {
  const query = toFirestoreQuery(accountsByAge(kind)).limit(PAGE_SIZE);
  const { docs } = await (point ? query.startAfter(...point) : query).get();
  return docs.map((document) => rowOf<SipAccount>(document));
}

/** One account that the switch rejects must not hold up the rest. A switch that is down does. */
async function restore(account: SipAccount): Promise<void> {
  try {
    await (account.kind === 'desk'
      ? provisionDeskPhone(account)
      : switchControl.putAccount(account));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logFailure('Restoring a SIP account failed', error, { accountId: account.id });
  }
}

async function restoreKind(kind: DeviceKind, deadline: number): Promise<void> {
  while (Date.now() < deadline) {
    // Read for each page, in case the switch loses its accounts again part-way.
    const point = await switchControl.readRestorePoint(kind);
    if (point === 'complete') return;

    const page = await pageAfter(kind, point);
    const last = page.at(-1);
    if (!last) {
      // An app mends its own account whenever it opens its line. A desk phone cannot, so its list
      // stays open, which also covers a switch that is brought back from an old backup.
      if (kind === 'app') await switchControl.writeRestorePoint(kind, 'complete');
      return;
    }
    await Promise.all(page.map(restore));
    await switchControl.writeRestorePoint(kind, [last.lastUsedAt, last.id]);
  }
}

/** When nothing is lost, this costs two questions to the switch and one empty query. */
export async function restoreAccounts(): Promise<void> {
  const deadline = Date.now() + RUN_MS;
  await restoreKind('desk', deadline);
  await restoreKind('app', deadline);
}
