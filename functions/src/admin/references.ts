// ─── Admin: refuses a deletion while anything refers to it ───────────────────

import { referencesTo, type Referrers } from '#domain/admin/references';
import type { Query } from '#domain/collection';
import type { AnsweringRule } from '#domain/model/answeringRule';
import { unlessEnded } from '#domain/model/calendar';
import { MAX_CALL_HANDLERS } from '#domain/model/callHandling';
import { extensionsOf } from '#domain/model/extension';
import {
  boxesGreetingWith,
  numbersAssignedTo,
  queuesByName,
  receptionistsByName,
  rulesForwardingTo,
  rulesTargeting,
} from '#domain/queries/admin';
import { rotasByName } from '#domain/queries/rotas';
import { boxesOfExtension } from '#domain/queries/voicemail';
import { Refusal } from '#domain/refusal';
import { findRow, findRows } from '../core/database';
import type { Scope } from './changeLog';
import { companyOf } from './lookups';

type Search<Row> = (companyId: string, id: string) => Query<Row>;

/** The most referrers of each kind. It is high because a hand-over has to find them all. */
const MOST_LISTED = 5000;

export async function findReferrers(scope: Scope, ids: string[]): Promise<Referrers> {
  const { companyId, transaction } = scope;

  async function findBy<Row>(...searches: Search<Row>[]): Promise<Row[]> {
    const queries = searches.flatMap((search) => ids.map((id) => search(companyId, id)));
    const found = queries.map((query) => findRows(query, MOST_LISTED, transaction));
    return (await Promise.all(found)).flat();
  }

  async function withOwnerName(rule: AnsweringRule): Promise<Referrers['rules'][number]> {
    const owner = await findRow(extensionsOf(companyId), rule.extensionId);
    return { ...rule, ownerName: owner?.name ?? 'A deleted extension' };
  }

  const [stored, rules, numbers, boxes, receptionists, queues, rotas] = await Promise.all([
    companyOf(scope),
    findBy(rulesTargeting, rulesForwardingTo).then((found) =>
      Promise.all(found.map(withOwnerName)),
    ),
    findBy(numbersAssignedTo),
    findBy(boxesOfExtension, boxesGreetingWith),
    findRows(receptionistsByName(companyId), MAX_CALL_HANDLERS, transaction),
    findRows(queuesByName(companyId), MAX_CALL_HANDLERS, transaction),
    findRows(rotasByName(companyId), MAX_CALL_HANDLERS, transaction),
  ]);
  const company = { ...stored, closure: unlessEnded(stored.closure, Date.now()) };
  return { company, rules, numbers, boxes, receptionists, queues, rotas };
}

export async function requireUnused(scope: Scope, what: string, ids: string[]): Promise<void> {
  const references = referencesTo(ids, await findReferrers(scope, ids));
  if (references.length === 0) return;
  throw new Refusal('failed-precondition', `You can’t delete ${what} while it’s in use.`, {
    references,
  });
}
