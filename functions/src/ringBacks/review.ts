// ─── Ringing back: keeping entries in step with staff, hours and deadlines ───

import { millisecondsInWeek } from 'date-fns/constants';

import type { OperationName } from '#domain/api/catalogue';
import { ringBacksOf } from '#domain/model/ringBack';
import { database, findRows } from '../core/database';
import { logFailure } from '../core/log';
import { pagesOf } from '../core/pages';
import { addBackgroundJob } from '../jobs/addJob';
import type { JobKind } from '../jobs/jobKind';
import { reviseRingBack } from './revise';

/** These can change who answers a line, its deadline or its hours. */
export const LINE_OPERATIONS: ReadonlySet<string> = new Set<OperationName>([
  'deleteSetUpItem',
  'invitePerson',
  'removePerson',
  'saveCompanyDetails',
  'saveExtension',
  'saveNumber',
  'savePerson',
  'saveQueue',
  'saveReceptionist',
  'saveSharedBox',
]);

export const REVIEW_RING_BACKS: JobKind<{ companyId: string }> = {
  name: 'reviewRingBacks',
  giveUpAfterMs: millisecondsInWeek,
  async run({ companyId }) {
    for await (const page of pagesOf({ from: ringBacksOf(companyId) })) {
      for (const { id } of page) await reviseRingBack(companyId, id, () => ({}));
    }
  },
};

async function addReview(companyId: string): Promise<void> {
  const [anyEntry] = await findRows({ from: ringBacksOf(companyId) }, 1);
  if (!anyEntry) return;
  const batch = database.batch();
  addBackgroundJob(batch, REVIEW_RING_BACKS, { companyId });
  await batch.commit();
}

/** It never rejects, because the change that it follows stands. */
export function reviewRingBacksOf(companyId: string): Promise<void> {
  return addReview(companyId).catch((error: unknown) =>
    logFailure('Reviewing callers to ring back failed', error, { companyId }),
  );
}
