// ─── Server: turns a member's read mark into message numbers ─────────────────

import { allRead, readNumbersWith, type ReadNumbers } from '#domain/chat/unread';
import {
  conversationsOf,
  membershipId,
  membershipsOf,
  placeOf,
  type Conversation,
  type ConversationPlace,
  type Membership,
  type Message,
  type ReadMark,
} from '#domain/model/chat';
import { messagesBetween } from '#domain/queries/chat';
import { redoOnConflict } from '../core/conflicts';
import { findRow, refTo, rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import { updateTally } from './tally';

/** A quick reader can be ahead of the numbering, which must then catch up first. */
async function numberedAsFarAs(
  place: ConversationPlace,
  readAt: number,
): Promise<Conversation | undefined> {
  const conversations = conversationsOf(place.companyId);
  const conversation = await findRow(conversations, place.conversationId);
  if (readAt <= (conversation?.numberedUpTo ?? 0)) return conversation;
  await updateTally(place);
  return findRow(conversations, place.conversationId);
}

async function numbersAt(
  conversation: Conversation,
  before: Membership,
  readAt: number,
): Promise<ReadNumbers> {
  if (readAt >= (conversation.numberedUpTo ?? 0)) return allRead(conversation);

  let numbers = readNumbersWith(conversation, before, []);
  for await (const page of pagesOf(messagesBetween(placeOf(conversation), before.readAt, readAt))) {
    const messages = page.map((message) => rowOf<Message>(message));
    numbers = readNumbersWith(conversation, { ...before, ...numbers, readAt }, messages);
  }
  return numbers;
}

/** A mark that is repeated or arrives late changes nothing. */
export function applyReadMark(place: ConversationPlace, { id, readAt }: ReadMark): Promise<void> {
  const membership = refTo(membershipsOf(place.companyId), membershipId(place.conversationId, id));
  return redoOnConflict(async () => {
    const stored = await membership.get();
    const before = stored.data();
    if (!before || readAt <= before.readAt) return;
    const conversation = await numberedAsFarAs(place, readAt);
    if (!conversation) return;

    const numbers = await numbersAt(conversation, before, readAt);
    await membership.update({ readAt, ...numbers }, { lastUpdateTime: stored.updateTime });
  });
}
