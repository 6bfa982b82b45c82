// ─── Server: copies each reaction on to its message ──────────────────────────

import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { messagesOf, reactionsOf, type ConversationPlace, type Reaction } from '#domain/model/chat';
import { database, findRow, refTo } from '../core/database';

/** So that readers need no listener for reactions. It copies what is stored now, whatever the event said. */
export async function copyReaction(
  place: ConversationPlace,
  { id, messageId, userId }: Reaction,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const message = await findRow(messagesOf(place), messageId, transaction);
    const reaction = await findRow(reactionsOf(place), id, transaction);
    if (message) {
      const field = new FieldPath('reactions', userId);
      transaction.update(
        refTo(messagesOf(place), messageId),
        field,
        reaction?.emoji ?? FieldValue.delete(),
      );
    } else if (reaction) {
      transaction.delete(refTo(reactionsOf(place), id));
    }
  });
}
