// ─── Fax: records how a try at sending ended ─────────────────────────────────

import { isUnderWay, wasCancelled } from '#domain/fax/outcome';
import type { AttemptResult } from '#domain/fax/transmission';
import { faxesOf, type Fax } from '#domain/model/fax';
import { database, findRow, refTo } from '../core/database';
import { announceFax } from './announce';
import { areServicesUp, requeueAttempt } from './dialling';

function bearsOn(fax: Fax, { attempt, outcome, isGuess }: AttemptResult): boolean {
  if (fax.status === 'delivered') return false;
  // Even from a try that was given up for lost, in which case the user's retry is called off.
  if (outcome.status === 'delivered') return true;
  return fax.attemptId === attempt.id && (isGuess ? isUnderWay(fax) : !wasCancelled(fax));
}

export async function finishAttempt(result: AttemptResult): Promise<void> {
  const { attempt, outcome, mayBeOutage } = result;
  // With the store up, the fault is the switch's own, and more tries would pester the recipient.
  if (mayBeOutage && !(await areServicesUp(attempt))) return requeueAttempt(attempt);

  const faxes = faxesOf(attempt.fax.companyId);
  const finished = await database.runTransaction(async (transaction) => {
    const fax = await findRow(faxes, attempt.fax.id, transaction);
    if (!fax || !bearsOn(fax, result)) return undefined;

    transaction.update(refTo(faxes, fax.id), outcome);
    return { ...fax, ...outcome };
  });
  if (finished?.status === 'failed') await announceFax(finished);
}
