// ─── Ringing back: the one transaction that changes an entry ─────────────────

import { isDeepStrictEqual } from 'node:util';

import { addDays } from 'date-fns/addDays';
import type { Transaction } from 'firebase-admin/firestore';

import {
  ringBackLedgersOf,
  ringBacksOf,
  type RingBack,
  type RingBackLedger,
} from '#domain/model/ringBack';
import { entryOf } from '#domain/ringBack/entry';
import { EMPTY_LEDGER, returnOf } from '#domain/ringBack/ledger';
import { DocumentReader } from '../calls/store/documentReader';
import { database, findRow, refTo } from '../core/database';
import { rowsOfCall } from './rowsOfCall';

/** Longer than a job is retried for, so that a late miss still finds what closed it. */
const IDLE_LEDGER_DAYS = 30;

export interface Stored {
  ledger: RingBackLedger;
  entry: RingBack | undefined;
}

/** Of `entry` only the handling counts: the rest is derived again. */
export interface Revision extends Partial<Stored> {
  /** A call whose rows may have been rewritten, and so have lost who returned it. */
  rewrittenCallId?: string;
}

/** Marks the record, rows and voicemail of each missed call whose return has changed. */
async function markReturns(
  transaction: Transaction,
  companyId: string,
  [before, after]: [RingBackLedger, RingBackLedger],
  rewrittenCallId?: string,
): Promise<void> {
  const changed = after.misses.filter(({ callId }) => {
    const returned = returnOf(after, callId);
    const mayBeLost = returned !== null && callId === rewrittenCallId;
    return mayBeLost || !isDeepStrictEqual(returned, returnOf(before, callId));
  });
  const calls = await Promise.all(
    changed.map(async ({ callId }) => ({
      callId,
      rows: await rowsOfCall(transaction, companyId, callId),
    })),
  );
  for (const { callId, rows } of calls) {
    const returned = returnOf(after, callId);
    const [record, ...others] = rows;
    // Reports count returned calls, so they tally the record again.
    if (record) transaction.update(record, { returned, isTallied: false });
    for (const row of others) transaction.update(row, { returned });
  }
}

export function reviseRingBack(
  companyId: string,
  e164: string,
  revise: (stored: Stored, transaction: Transaction) => Revision | Promise<Revision>,
): Promise<RingBack | undefined> {
  const [ledgers, entries] = [ringBackLedgersOf(companyId), ringBacksOf(companyId)];

  return database.runTransaction(async (transaction) => {
    const [before = EMPTY_LEDGER, stored] = await Promise.all([
      findRow(ledgers, e164, transaction),
      findRow(entries, e164, transaction),
    ]);
    const revision = await revise({ ledger: before, entry: stored }, transaction);
    const { misses, conversations, machineCallIds, dismissals } = revision.ledger ?? before;
    const ledger = { misses, conversations, machineCallIds, dismissals };
    const handling = revision.entry ?? stored;
    const entry = await entryOf(new DocumentReader(), { id: e164, companyId }, ledger, handling);
    await markReturns(transaction, companyId, [before, ledger], revision.rewrittenCallId);

    const expiry = !entry?.isOpen && { expireAt: addDays(Date.now(), IDLE_LEDGER_DAYS) };
    transaction.set(refTo(ledgers, e164), { ...ledger, ...expiry });
    if (entry && Number(entry.expireAt ?? Infinity) > Date.now()) {
      transaction.set(refTo(entries, e164), entry);
    } else if (stored) {
      transaction.delete(refTo(entries, e164));
    }
    return entry;
  });
}
