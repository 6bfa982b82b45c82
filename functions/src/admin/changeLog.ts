// ─── Admin: every change is made and logged in one transaction ───────────────

import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { changesOf, type ChangeSubject } from '#domain/model/change';
import { database, refTo } from '../core/database';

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
}

export function makeChange<Outcome extends Logged>(
  actor: Actor,
  subject: ChangeSubject,
  work: (scope: Scope) => Promise<Outcome>,
): Promise<Outcome> {
  const { companyId } = actor;
  return database.runTransaction(async (transaction) => {
    const outcome = await work({ companyId, transaction });
    if (outcome.summary === null) return outcome;

    const id = randomUUID();
    transaction.create(refTo(changesOf(companyId), id), {
      id,
      at: Date.now(),
      actorId: actor.id,
      actorName: actor.displayName,
      subject,
      summary: outcome.summary,
    });
    return outcome;
  });
}
