// ─── Send queue: a reaction, or taking one back ──────────────────────────────

import {
  messagesOf,
  reactionId,
  reactionsOf,
  type Message,
  type ReactionEmoji,
} from '#domain/model/chat';
import { waitForRow } from '../data/catchingUp';
import { putDocument, removeDocument } from '../data/documents';
import { patchRow } from '../data/rowChanges';
import type { Sender } from '../sendQueue/sender';
import type { Envelope } from './chat';

export const reaction: Sender<Envelope & { messageId: string; emoji: ReactionEmoji | null }> = {
  send({ place, userId, messageId, emoji }) {
    const id = reactionId(messageId, userId);
    return emoji
      ? putDocument(reactionsOf(place), { id, messageId, userId, emoji })
      : removeDocument(reactionsOf(place), id);
  },

  changes: ({ place, userId, messageId, emoji }) => [
    patchRow(messagesOf(place), messageId, { [`reactions.${userId}`]: emoji }),
  ],

  // A trigger copies it on to the message, unless a later reaction has replaced it by then.
  confirm({ place, userId, messageId, emoji }, { signal }) {
    const isCopied = (row: Message | null): boolean =>
      !row || (row.reactions?.[userId] ?? null) === emoji;
    return Promise.race([
      waitForRow(messagesOf(place), messageId, isCopied, signal),
      waitForRow(
        reactionsOf(place),
        reactionId(messageId, userId),
        (row) => (row?.emoji ?? null) !== emoji,
        signal,
      ),
    ]);
  },
};
