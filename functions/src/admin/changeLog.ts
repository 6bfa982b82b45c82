// ─── Admin: every change is made and logged in one transaction ───────────────

import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { changesOf, type ChangeSubject } from '#domain/model/change';
import { database, refTo } from '../core/database';
import type { FirstTry } from '../jobs/addJob';
import { addRingBackReview } from '../ringBacks/review';
import { refreshTextLines } from '../texts/lines';

/** An admin, or the operator, who has no id. */
export interface Actor {
  id: string | null;
  companyId: string;
  displayName: string;
}

export interface Scope {
  companyId: string;
  transaction: Transaction;
}

export interface Logged {
  /** Null when nothing changed, as when a request is repeated. */
  summary: string | null;
  /** Of the jobs that the change has added, which are tried as soon as it is committed. */
  firstTries?: FirstTry[];
}

/** These cannot alter who answers a number. Checking that takes a read for each of the numbers. */
const KEEPS_ANSWERERS: ChangeSubject[] = ['company', 'rule', 'recording', 'greeting', 'music'];

export function writeChange(
  transaction: Transaction,
  actor: Actor,
  subject: ChangeSubject,
  summary: string,
): void {
  const id = randomUUID();
  transaction.create(refTo(changesOf(actor.companyId), id), {
    id,
    at: Date.now(),
    actorId: actor.id,
    actorName: actor.displayName,
    subject,
    summary,
  });
}

export async function makeChange<Outcome extends Logged>(
  actor: Actor,
  subject: ChangeSubject,
  work: (scope: Scope) => Promise<Outcome>,
): Promise<Outcome> {
  const committed = await database.runTransaction(async (transaction) => {
    const outcome = await work({ companyId: actor.companyId, transaction });
    if (outcome.summary !== null) writeChange(transaction, actor, subject, outcome.summary);
    await addRingBackReview(transaction, actor.companyId);
    return outcome;
  });

  if (!KEEPS_ANSWERERS.includes(subject)) await refreshTextLines(actor.companyId);
  await Promise.all((committed.firstTries ?? []).map((firstTry) => firstTry()));
  return committed;
}

/** Logs what alters no set-up, such as an e-mail or a new password, and so needs no review. */
export async function logChange(
  actor: Actor,
  subject: ChangeSubject,
  summary: string,
): Promise<void> {
  await database.runTransaction(async (transaction) =>
    writeChange(transaction, actor, subject, summary),
  );
}
