// ─── Queues: looking again at waiting callers after staff or settings change ───

import type { OperationName } from '#domain/api/catalogue';
import { reviewTickets } from '#domain/callFlow/routing/queue/dispatch';
import type { Query } from '#domain/collection';
import type { QueueTicket } from '#domain/model/queueState';
import { ticketsEverywhere, ticketsOfCompany } from '#domain/queries/queues';
import { CALL_EFFECT } from '../calls/effects/effectJob';
import { logFailure } from '../core/log';
import { forEachCompanyIn } from '../core/pages';
import { withSwitchboard } from './switchboard';

/** These can change a queue, or who takes its calls. */
export const STAFFING_OPERATIONS: ReadonlySet<string> = new Set<OperationName>([
  'closeLine',
  'deleteSetUpItem',
  'removePerson',
  'saveExtension',
  'saveQueue',
  'setCallHandling',
  'signOutDevice',
  'signOutEverywhere',
  'unlinkDeskPhone',
]);

function review(query: Query<QueueTicket>): Promise<void> {
  return forEachCompanyIn('Reviewing queues', query, (companyId, tickets) =>
    withSwitchboard(CALL_EFFECT, (board) => reviewTickets(board, companyId, tickets)),
  );
}

/** It never rejects: the change that it follows stands, and the reconciler reviews again. */
export function reviewQueuesOf(companyId: string): Promise<void> {
  return review(ticketsOfCompany(companyId)).catch((error: unknown) =>
    logFailure('Reading queue tickets failed', error, { companyId }),
  );
}

/** The reconciler's safety net, for a change that nothing reported. */
export function reviewAllQueues(): Promise<void> {
  return review(ticketsEverywhere());
}
