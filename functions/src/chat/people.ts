// ─── Server: what conversations do when a person is renamed or removed ───────

import { FieldPath } from 'firebase-admin/firestore';

import { conversationsOf, placeOf, type Conversation } from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { conversationsWithMember } from '#domain/queries/chat';
import { findRow, refTo, rowOf, toFirestoreQuery } from '../core/database';
import { refreshInbox } from './inbox';
import { dismiss } from './membership';

type Member = Pick<User, 'id' | 'companyId'>;

const PAGE_SIZE = 50;

async function forEachConversationOf(
  { id, companyId }: Member,
  visit: (conversation: Conversation) => Promise<void>,
): Promise<void> {
  const firstPage = toFirestoreQuery(conversationsWithMember(companyId, id)).limit(PAGE_SIZE);
  let { docs } = await firstPage.get();
  while (docs.length > 0) {
    await Promise.all(docs.map((stored) => visit(rowOf<Conversation>(stored))));
    ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
  }
}

export function renameInConversations(user: Member & Pick<User, 'displayName'>): Promise<void> {
  return forEachConversationOf(user, async (conversation) => {
    const stored = refTo(conversationsOf(user.companyId), conversation.id);
    await stored.update(new FieldPath('memberNames', user.id), user.displayName);
    if (conversation.kind === 'direct') await refreshInbox(placeOf(conversation));
  });
}

/** What they wrote stays, under their name, for those who remain. */
export function removeFromConversations(user: Member): Promise<void> {
  return forEachConversationOf(user, ({ id }) =>
    dismiss(user.id, (transaction) => findRow(conversationsOf(user.companyId), id, transaction)),
  );
}
