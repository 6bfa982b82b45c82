// ─── Server: creating and changing teams ─────────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { teamNameFor } from '#domain/chat/handles';
import { conversationsOf, teamNamesOf, type Conversation } from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { teamsWithHandle } from '#domain/queries/chat';
import { Refusal } from '#domain/refusal';
import { database, findRows, refTo } from '../core/database';
import { admit, dismiss, requireColleagues, requireMembership } from './membership';

async function requireOwnTeam(
  caller: User,
  teamId: string,
  transaction: Transaction,
): Promise<Conversation> {
  const conversation = await requireMembership(caller, teamId, transaction);
  if (conversation.kind !== 'team') {
    throw new Refusal('failed-precondition', 'A direct chat always stays between its two people.');
  }
  return conversation;
}

/** No two teams may share a handle, or a mention could mean either. */
async function claimName(
  transaction: Transaction,
  { id, companyId }: Conversation,
  name: string,
): Promise<void> {
  const teamName = teamNameFor(id, name);
  const [holder] = await findRows(teamsWithHandle(companyId, teamName.handle), 1, transaction);
  if (holder && holder.id !== id) {
    const reason = `There is already a team called ${holder.name}. Both would be #${holder.handle}.`;
    throw new Refusal('already-exists', reason, { field: 'name' });
  }
  transaction.set(refTo(teamNamesOf(companyId), id), teamName);
}

export async function createTeam(
  caller: User,
  { name, userIds }: { name: string; userIds: string[] },
  now: number = Date.now(),
): Promise<Conversation> {
  const { companyId } = caller;
  const people = await requireColleagues(companyId, [caller.id, ...userIds]);
  const empty: Conversation = {
    id: randomUUID(),
    companyId,
    kind: 'team',
    name,
    memberIds: [],
    memberNames: {},
  };

  return database.runTransaction(async (transaction) => {
    await claimName(transaction, empty, name);
    return admit(transaction, empty, people, now);
  });
}

export async function renameTeam(caller: User, teamId: string, name: string): Promise<void> {
  const { companyId } = caller;
  await database.runTransaction(async (transaction) => {
    await claimName(transaction, await requireOwnTeam(caller, teamId, transaction), name);
    transaction.update(refTo(conversationsOf(companyId), teamId), { name });
  });
}

export async function addTeamMembers(
  caller: User,
  teamId: string,
  userIds: string[],
): Promise<void> {
  const people = await requireColleagues(caller.companyId, userIds);
  await database.runTransaction(async (transaction) => {
    admit(transaction, await requireOwnTeam(caller, teamId, transaction), people, Date.now());
  });
}

export function removeTeamMember(caller: User, teamId: string, userId: string): Promise<void> {
  return dismiss(userId, (transaction) => requireOwnTeam(caller, teamId, transaction));
}
