// ─── Fax: sees that none waits or sends for ever ─────────────────────────────

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { failedBecause } from '#domain/fax/outcome';
import { FAX_CALLS, type FaxCall } from '#domain/model/fax';
import { faxCallsIn } from '#domain/queries/fax';
import { findRows, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { switchControl } from '../switch/switchControl';
import { dialFax, returnToQueue, ringRecipient } from './dialling';
import { settleAttempt } from './settling';

const MOST_PER_STATE = 200;
const LONGEST_WAIT_MS = millisecondsInHour;
/** A page full of pictures at the slowest speed in common use. */
const SLOWEST_PAGE_MS = 10 * millisecondsInMinute;

const NEVER_DIALLED = 'The phone service could not send it within an hour.';
const LOST = 'The call was lost, so there is no telling whether the pages arrived.';

function isUnanswered({ state }: FaxCall): boolean {
  return state === 'waiting' || state === 'dialling';
}

function isOverdue(call: FaxCall, at: number): boolean {
  const longestMs = isUnanswered(call) ? LONGEST_WAIT_MS : (call.mostPages + 1) * SLOWEST_PAGE_MS;
  return at - call.since > longestMs;
}

async function giveUp(call: FaxCall): Promise<void> {
  const failure = failedBecause(isUnanswered(call) ? NEVER_DIALLED : LOST);
  if (call.direction === 'out') await settleAttempt(call, failure, { isGuess: true });
  else await refTo(FAX_CALLS, call.id).update({ state: 'closed' });
}

async function reviewOpenCalls(review: (call: FaxCall) => Promise<unknown>): Promise<void> {
  for (const state of ['missing', 'live', 'dialling', 'waiting'] as const) {
    for (const call of await findRows(faxCallsIn(state), MOST_PER_STATE)) {
      await review(call).catch((error: unknown) =>
        logFailure('Reconciling a fax failed', error, { faxId: call.fax.id }),
      );
    }
  }
}

export function reconcileFaxCalls(liveLegIds: ReadonlySet<string>, at: number): Promise<void> {
  return reviewOpenCalls(async (call) => {
    const { id, legId, state } = call;
    if (liveLegIds.has(legId)) {
      return !isUnanswered(call) && isOverdue(call, at) && switchControl.hangUp(legId);
    }
    if (state === 'missing' || isOverdue(call, at)) return giveUp(call);
    if (state === 'waiting') return dialFax(call);
    if (state === 'dialling') return ringRecipient(call);
    return call.since < at && refTo(FAX_CALLS, id).update({ state: 'missing' });
  });
}

/** A switch that cannot be reached may still be sending, so an answered call gets its full time. */
export function reconcileFaxCallsWithoutSwitch(): Promise<void> {
  return reviewOpenCalls(async (call) => {
    if (isOverdue(call, Date.now())) await giveUp(call);
    else if (call.state === 'dialling') await returnToQueue(call);
  });
}
