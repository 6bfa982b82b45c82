// ─── Server: the one conversation between two people ─────────────────────────

import { directChatId } from '#domain/chat/conversations';
import { conversationsOf, type Conversation } from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { database, findRow } from '../core/database';
import { admit, requireColleagues } from './membership';

export async function openDirectChat(caller: User, partnerId: string): Promise<Conversation> {
  if (partnerId === caller.id)
    throw new Refusal('invalid-argument', 'Choose someone else to chat with.');

  const { companyId } = caller;
  const id = directChatId(caller.id, partnerId);
  const pair = await requireColleagues(companyId, [caller.id, partnerId]);
  const empty: Conversation = {
    id,
    companyId,
    kind: 'direct',
    name: null,
    memberIds: [],
    memberNames: {},
  };

  return database.runTransaction(async (transaction) => {
    const existing = await findRow(conversationsOf(companyId), id, transaction);
    return existing ?? admit(transaction, empty, pair, Date.now());
  });
}
