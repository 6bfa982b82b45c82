// ─── Fax: sees that none waits or sends for ever ─────────────────────────────

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { failedBecause } from '../../../domain/fax/outcome';
import { FAX_CALLS, type FaxCall } from '../../../domain/model/fax';
import { faxCallsIn } from '../../../domain/queries/fax';
import { findRows, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { switchControl } from '../switch/switchControl';
import { dialFax } from './dialling';
import { settleAttempt } from './settling';

const MOST_PER_STATE = 200;
const LONGEST_WAIT_MS = millisecondsInHour;
/** A claimed call gets this long to appear on the switch. */
const DIALLING_GRACE_MS = millisecondsInMinute;
/** A page full of pictures at the slowest speed in common use. */
const SLOWEST_PAGE_MS = 10 * millisecondsInMinute;

const NEVER_DIALLED = 'The phone service could not send it within an hour.';
const LOST = 'The call was lost, so there is no telling whether the pages arrived.';

async function giveUp(call: FaxCall, reason: string): Promise<void> {
  if (call.direction === 'out') await settleAttempt(call, failedBecause(reason), { isGuess: true });
  else await refTo(FAX_CALLS, call.id).update({ state: 'closed' });
}

async function review(call: FaxCall, isOnSwitch: boolean, age: number): Promise<unknown> {
  if (call.state === 'waiting') {
    return age > LONGEST_WAIT_MS ? giveUp(call, NEVER_DIALLED) : dialFax(call);
  }
  if (isOnSwitch) {
    const isStuck = age > (call.mostPages + 1) * SLOWEST_PAGE_MS;
    return isStuck && switchControl.hangUp(call.legId);
  }
  if (call.state === 'missing') return giveUp(call, LOST);
  return age > DIALLING_GRACE_MS && refTo(FAX_CALLS, call.id).update({ state: 'missing' });
}

export async function reconcileFaxCalls(
  liveLegIds: ReadonlySet<string>,
  at: number,
): Promise<void> {
  for (const state of ['missing', 'live', 'waiting'] as const) {
    for (const call of await findRows(faxCallsIn(state), MOST_PER_STATE)) {
      await review(call, liveLegIds.has(call.legId), at - call.since).catch((error: unknown) =>
        logFailure('Reconciling a fax failed', error, { faxId: call.fax.id }),
      );
    }
  }
}
