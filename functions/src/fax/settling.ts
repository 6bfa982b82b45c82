// ─── Fax: records how a try at sending ended ─────────────────────────────────

import { isUnderWay, wasCancelled, type FaxOutcome } from '#domain/fax/outcome';
import { FAX_CALLS, faxesOf, type FaxCall } from '#domain/model/fax';
import { database, findRow, refTo } from '../core/database';
import { announceFax } from './announce';

/** The switch's own word corrects a guess, however late it comes. A guess corrects nothing. */
export async function settleAttempt(
  call: FaxCall,
  outcome: FaxOutcome,
  { isGuess = false }: { isGuess?: boolean } = {},
): Promise<void> {
  const faxes = faxesOf(call.fax.companyId);
  const settled = await database.runTransaction(async (transaction) => {
    const fax = await findRow(faxes, call.fax.id, transaction);
    transaction.update(refTo(FAX_CALLS, call.id), { state: 'closed' });
    if (!fax?.attemptId || fax.status === 'delivered') return undefined;
    if (wasCancelled(fax) && outcome.status !== 'delivered') return undefined;
    if (isGuess && !isUnderWay(fax)) return undefined;

    if (fax.attemptId !== call.id) {
      if (outcome.status !== 'delivered') return undefined;
      // A try that was given up for lost got through, so the user's retry is called off.
      transaction.update(refTo(FAX_CALLS, fax.attemptId), { state: 'closed' });
    }
    transaction.update(refTo(faxes, fax.id), outcome);
    return { ...fax, ...outcome };
  });

  if (settled?.status === 'failed') await announceFax(settled);
}
