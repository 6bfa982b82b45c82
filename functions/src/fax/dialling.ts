// ─── Fax: queueing a try at sending one ──────────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { faxPagesKey } from '#domain/fax/keys';
import { isUnderWay } from '#domain/fax/outcome';
import type { FaxAttempt } from '#domain/fax/transmission';
import { faxesOf, type Fax } from '#domain/model/fax';
import { database, findRow, refTo } from '../core/database';
import { addBackgroundJob, newJob, storeJob } from '../jobs/addJob';
import { getObject } from '../media/objectStore';
import { switchesOf } from '../switch/directory';
import { controlOf } from '../switch/switchControl';
import { DIAL_FAX_NAME } from './jobNames';

function markQueued(transaction: Transaction, fax: Fax, attemptId: string): void {
  const queued: Fax = { ...fax, status: 'queued', error: null, attemptId };
  transaction.set(refTo(faxesOf(fax.companyId), fax.id), queued);
}

export function queueAttempt(transaction: Transaction, fax: Fax, ownE164: string): void {
  const { id, companyId, extensionId } = fax;
  const attempt = {
    id: randomUUID(),
    fax: { id, companyId, extensionId },
    ownE164,
    queuedAt: Date.now(),
  };
  markQueued(transaction, fax, attempt.id);
  addBackgroundJob(transaction, DIAL_FAX_NAME, attempt);
}

/** Replaces a try that sent no page. The new one waits for the schedule, and is given no more time. */
export function requeueAttempt(attempt: FaxAttempt): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const fax = await findRow(faxesOf(attempt.fax.companyId), attempt.fax.id, transaction);
    if (fax?.attemptId !== attempt.id || !isUnderWay(fax)) return;

    const next = { ...attempt, id: randomUUID() };
    markQueued(transaction, fax, next.id);
    storeJob(transaction, { ...newJob(DIAL_FAX_NAME, next), createdAt: attempt.queuedAt });
  });
}

/** The switch fetches the pages only after the answer, too late to spare the recipient the call. */
export async function areServicesUp({ fax }: FaxAttempt): Promise<boolean> {
  const [serving] = await switchesOf(fax.companyId);
  const checks = [getObject(faxPagesKey(fax, 'tiff')), controlOf(serving.id).liveLegIds()];
  return (await Promise.allSettled(checks)).every(({ status }) => status === 'fulfilled');
}
