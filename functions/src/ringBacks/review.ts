// ─── Ringing back: keeping entries in step with staff, hours and deadlines ───

import { millisecondsInWeek } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import { ringBacksOf } from '#domain/model/ringBack';
import { findRows } from '../core/database';
import { pagesOf } from '../core/pages';
import { addBackgroundJob } from '../jobs/addJob';
import type { JobKind } from '../jobs/jobKind';
import { reviseRingBack } from './revise';

export const REVIEW_RING_BACKS: JobKind<{ companyId: string }> = {
  name: 'reviewRingBacks',
  giveUpAfterMs: millisecondsInWeek,
  async run({ companyId }) {
    for await (const page of pagesOf({ from: ringBacksOf(companyId) })) {
      for (const { id } of page) await reviseRingBack(companyId, id, () => ({}));
    }
  },
};

/** Stored with every change to a company's set-up. */
export async function addRingBackReview(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  const [anyEntry] = await findRows({ from: ringBacksOf(companyId) }, 1);
  if (anyEntry) addBackgroundJob(transaction, REVIEW_RING_BACKS, { companyId });
}
