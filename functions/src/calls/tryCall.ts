// ─── Calls: "Try a call" ─────────────────────────────────────────────────────

import type { TrialCall } from '#domain/api/calls';
import { runTrial } from '#domain/callFlow/engine/trial';
import { eventsSeenBy } from '#domain/callFlow/records/callLog';
import type { Collection, Query } from '#domain/collection';
import type { CallEvent } from '#domain/model/callEvent';
import { COMPANIES } from '#domain/model/company';
import { USERS, type User } from '#domain/model/user';
import { requireRow } from '../core/database';
import { DocumentReader } from './store/documentReader';

/** Whom a colleague has blocked is private, and a trial call would give it away. */
class ReaderWithoutColleaguesBlocks extends DocumentReader {
  constructor(private readonly ownId: string) {
    super();
  }

  override async find<Row>(collection: Collection<Row>, id: string): Promise<Row | undefined> {
    const row = await super.find(collection, id);
    return row && this.withoutBlocks(collection, row);
  }

  override async list<Row>(query: Query<Row>, limit: number): Promise<Row[]> {
    return (await super.list(query, limit)).map((row) => this.withoutBlocks(query.from, row));
  }

  private withoutBlocks<Row>({ path }: Collection<Row>, row: Row): Row {
    const user = row as User;
    if (path !== USERS.path || user.id === this.ownId) return row;
    return { ...row, preferences: { ...user.preferences, blockedNumbers: [] } };
  }
}

/** An admin sees every step; anyone else sees what their own call log would show. */
export async function tryCall(user: User, trial: TrialCall): Promise<CallEvent[]> {
  const isAdmin = user.role === 'admin';
  const reader = isAdmin ? new DocumentReader() : new ReaderWithoutColleaguesBlocks(user.id);
  const company = await requireRow('company', COMPANIES, user.companyId);
  const call = await runTrial(reader, company, trial);
  return isAdmin ? call.events : eventsSeenBy(call, user.extensionId);
}
