// ─── Ringing back: keeping entries in step with staff, hours and deadlines ───

import { millisecondsInWeek } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import type { Query } from '#domain/collection';
import { ringBacksOf, type RingBack } from '#domain/model/ringBack';
import { findRows } from '../core/database';
import { pagesOf } from '../core/pages';
import { addBackgroundJob } from '../jobs/addJob';
import type { JobKind, Unfinished } from '../jobs/jobKind';
import { LEASE_MS } from '../jobs/tryJob';
import { reviseRingBack } from './revise';

interface Review {
  companyId: string;
  /** The last entry that an earlier try finished. */
  afterId?: string;
}

/** A large company has more entries than one try can take, so each carries on from the last. */
async function review({ companyId, afterId = '' }: Review): Promise<Unfinished<Review> | void> {
  const deadline = Date.now() + LEASE_MS / 2;
  const entries: Query<RingBack> = { from: ringBacksOf(companyId), where: [['id', '>', afterId]] };

  for await (const page of pagesOf(entries)) {
    for (const { id } of page) {
      await reviseRingBack(companyId, id, () => ({}));
      if (Date.now() > deadline) return { left: { companyId, afterId: id }, pauseMs: 0 };
    }
  }
}

export const REVIEW_RING_BACKS: JobKind<Review> = {
  name: 'reviewRingBacks',
  giveUpAfterMs: millisecondsInWeek,
  run: review,
};

/** Stored with every change to a company's set-up. */
export async function addRingBackReview(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  const [anyEntry] = await findRows({ from: ringBacksOf(companyId) }, 1);
  if (anyEntry) addBackgroundJob(transaction, REVIEW_RING_BACKS, { companyId });
}
