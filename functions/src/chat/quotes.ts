// ─── Server: keeps each reply's quote true to its original ───────────────────

import { quoteOf } from '#domain/chat/previews';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import { messagesOf, type ConversationPlace } from '#domain/model/chat';
import { repliesTo } from '#domain/queries/chatContent';
import { database, findRow, refTo } from '../core/database';
import { pagesOf } from '../core/pages';

/** It quotes the original as it is now, so it may run repeatedly and in any order. */
export async function writeQuotes(
  place: ConversationPlace,
  originalId: string,
  replyIds: string[],
): Promise<void> {
  const messages = messagesOf(place);
  await database.runTransaction(async (transaction) => {
    const original = await findRow(messages, originalId, transaction);
    const replies = await transaction.getAll(...replyIds.map((id) => refTo(messages, id)));
    const quote = original ? quoteOf(wellFormedMessage(original)) : null;
    for (const reply of replies) {
      if (reply.exists) transaction.update(reply.ref, { quote });
    }
  });
}

/** After the original was edited or deleted. */
export async function rewriteQuotes(place: ConversationPlace, originalId: string): Promise<void> {
  for await (const page of pagesOf(repliesTo(place, originalId))) {
    const replyIds = page.map(({ id }) => id);
    await writeQuotes(place, originalId, replyIds);
  }
}
