// ─── Fax: stops one that is not through yet ──────────────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import type { InputOf } from '#domain/api/catalogue';
import { failedBecause, isUnderWay, wasCancelled } from '#domain/fax/outcome';
import { callIdOfAttempt } from '#domain/fax/transmission';
import { faxesOf, newFax, type Fax } from '#domain/model/fax';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { findCall } from '../calls/store/storedCalls';
import { extensionIdOf } from '../core/caller';
import { database, findRow, refTo } from '../core/database';
import { controlOf } from '../switch/switchControl';

const BEFORE_THE_ANSWER = 'You cancelled it before any page was sent.';
const AFTER_THE_ANSWER = 'You cancelled it during the call. Some pages may have arrived.';

/** Holds the id, so that `sendFax` takes the fax for a repeat and does not queue it. */
function discardedFax(id: string, user: User): Fax {
  const now = Date.now();
  return newFax({
    ...failedBecause(BEFORE_THE_ANSWER),
    id,
    companyId: user.companyId,
    extensionId: extensionIdOf(user),
    direction: 'out',
    remoteE164: '',
    createdAt: now,
    deleted: true,
    deletedAt: now,
  });
}

/** Gives the id of the leg to hang up, if it may be on the line. */
async function markCancelled(
  faxId: string,
  user: User,
  transaction: Transaction,
): Promise<string | undefined> {
  const faxes = faxesOf(user.companyId);
  const fax = await findRow(faxes, faxId, transaction);
  if (!fax) {
    transaction.create(refTo(faxes, faxId), discardedFax(faxId, user));
    return undefined;
  }
  if (fax.extensionId !== extensionIdOf(user)) {
    throw new Refusal('not-found', 'That fax no longer exists.');
  }
  if (fax.status === 'delivered') {
    throw new Refusal('failed-precondition', 'It’s too late to cancel: the fax was delivered.');
  }

  if (!fax.attemptId) return undefined;
  const callId = callIdOfAttempt(fax.attemptId);
  // A repeat, since the switch could not be reached the first time.
  if (wasCancelled(fax)) return fax.error === AFTER_THE_ANSWER ? callId : undefined;
  if (!isUnderWay(fax)) return undefined;

  const leg = (await findCall(callId, transaction))?.legs[0];
  transaction.update(refTo(faxes, faxId), {
    ...failedBecause(leg?.connectedAt ? AFTER_THE_ANSWER : BEFORE_THE_ANSWER),
    cancelledAttemptId: fax.attemptId,
  });
  return leg?.id;
}

export async function cancelFax({ faxId }: InputOf<'cancelFax'>, user: User): Promise<void> {
  const legId = await database.runTransaction((transaction) =>
    markCancelled(faxId, user, transaction),
  );
  // A fax's call has the id of its one leg.
  if (legId) await controlOf((await findCall(legId))?.switchId).hangUp(legId);
}
