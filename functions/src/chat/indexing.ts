// ─── Server: keeps a message filed under its present words ───────────────────

import { isDeepStrictEqual } from 'node:util';

import { indexOfMessage } from '#domain/chat/messageIndex';
import {
  messagesOf,
  type ConversationPlace,
  type Message,
  type MessageIndex,
} from '#domain/model/chat';
import { database, findRow, refTo } from '../core/database';

/** Undefined when it is filed correctly. */
export function indexChangesFor(message: Message): MessageIndex | undefined {
  const { searchKeys, fileGroups } = message;
  const index = indexOfMessage(message);
  return isDeepStrictEqual(index, { searchKeys, fileGroups }) ? undefined : index;
}

/** A new message is filed by the write that numbers it. This follows an edit, even one that crossed that write. */
export async function keepIndexed(place: ConversationPlace, changed: Message): Promise<void> {
  if (!indexChangesFor(changed)) return;
  await database.runTransaction(async (transaction) => {
    const message = await findRow(messagesOf(place), changed.id, transaction);
    const changes = message && indexChangesFor(message);
    if (changes) transaction.update(refTo(messagesOf(place), changed.id), { ...changes });
  });
}
