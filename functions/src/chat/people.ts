// ─── Server: what conversations do when a person is renamed or removed ───────

import { FieldPath } from 'firebase-admin/firestore';

import { conversationsOf, type Conversation } from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { conversationsWithMember } from '#domain/queries/chat';
import { findRow, refTo, rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import { dismiss } from './membership';

type Member = Pick<User, 'id' | 'companyId'>;

async function forEachConversationOf(
  { id, companyId }: Member,
  visit: (conversation: Conversation) => Promise<void>,
): Promise<void> {
  for await (const page of pagesOf(conversationsWithMember(companyId, id))) {
    await Promise.all(page.map((stored) => visit(rowOf<Conversation>(stored))));
  }
}

export function renameInConversations(user: Member & Pick<User, 'displayName'>): Promise<void> {
  return forEachConversationOf(user, async (conversation) => {
    const stored = refTo(conversationsOf(user.companyId), conversation.id);
    await stored.update(new FieldPath('memberNames', user.id), user.displayName);
  });
}

/** What they wrote stays, under their name, for those who remain. */
export function removeFromConversations(user: Member): Promise<void> {
  return forEachConversationOf(user, ({ id }) =>
    dismiss(user.id, (transaction) => findRow(conversationsOf(user.companyId), id, transaction)),
  );
}
