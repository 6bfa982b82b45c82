// ─── Server: who is in a conversation ────────────────────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { TEAM_IS_FULL } from '#domain/api/chat';
import { allRead } from '#domain/chat/unread';
import {
  conversationsOf,
  MAX_TEAM_MEMBERS,
  membershipId,
  membershipsOf,
  teamNamesOf,
  type Conversation,
} from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { requireColleague } from '../admin/lookups';
import { database, findRow, refTo } from '../core/database';

export async function requireMembership(
  caller: Pick<User, 'id' | 'companyId'>,
  conversationId: string,
  transaction?: Transaction,
): Promise<Conversation> {
  const conversation = await findRow(
    conversationsOf(caller.companyId),
    conversationId,
    transaction,
  );
  if (!conversation?.memberIds.includes(caller.id)) {
    throw new Refusal('permission-denied', 'You’re not in that conversation.');
  }
  return conversation;
}

export function requireColleagues(companyId: string, userIds: string[]): Promise<User[]> {
  return Promise.all([...new Set(userIds)].map((id) => requireColleague({ companyId }, id)));
}

/** Writes the conversation with these people in it, and gives each newcomer a membership. */
export function admit(
  transaction: Transaction,
  before: Conversation,
  people: User[],
  now: number,
): Conversation {
  const newcomers = people.filter(({ id }) => !before.memberIds.includes(id));
  const names = Object.fromEntries(newcomers.map((user) => [user.id, user.displayName]));
  const conversation = {
    ...before,
    memberIds: [...before.memberIds, ...Object.keys(names)],
    memberNames: { ...before.memberNames, ...names },
    activeAt: now,
  };
  if (conversation.memberIds.length > MAX_TEAM_MEMBERS) {
    throw new Refusal('resource-exhausted', TEAM_IS_FULL);
  }

  const { id: conversationId, companyId, kind } = conversation;
  transaction.set(refTo(conversationsOf(companyId), conversationId), conversation);
  // A direct chat's first message follows at once, and must count whatever the two clocks say.
  const readAt = kind === 'direct' ? 0 : now;
  for (const { id: userId } of newcomers) {
    const id = membershipId(conversationId, userId);
    const membership = { id, userId, conversationId, muted: false, readAt, ...allRead(before) };
    transaction.set(refTo(membershipsOf(companyId), id), membership);
  }
  return conversation;
}

/** `find` loads the conversation and may refuse. With its last member, a conversation goes too. */
export async function dismiss(
  userId: string,
  find: (transaction: Transaction) => Promise<Conversation | undefined>,
): Promise<void> {
  const abandoned = await database.runTransaction(async (transaction) => {
    const conversation = await find(transaction);
    if (!conversation) return undefined;

    const { id, companyId } = conversation;
    const stored = refTo(conversationsOf(companyId), id);
    const memberIds = conversation.memberIds.filter((memberId) => memberId !== userId);
    transaction.update(stored, { memberIds });
    transaction.delete(refTo(membershipsOf(companyId), membershipId(id, userId)));
    if (memberIds.length > 0) return undefined;

    transaction.delete(refTo(teamNamesOf(companyId), id));
    return stored;
  });
  if (abandoned) await database.recursiveDelete(abandoned);
}
