// ─── Meetings: claiming an access code that no other has ─────────────────────

import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { CODE_LENGTH } from '#domain/meetings/joining';
import { MEETING_CODES, type MeetingPlace } from '#domain/model/meeting';
import { findRow, refTo } from '../core/database';

/** It reads and then writes, so it comes after the transaction's other reads. */
export async function claimCode(transaction: Transaction, place: MeetingPlace): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  if (await findRow(MEETING_CODES, code, transaction)) return claimCode(transaction, place);

  transaction.create(refTo(MEETING_CODES, code), { ...place, id: code });
  return code;
}
