// ─── Domain: giving a conversation's messages their numbers ──────────────────

import type { Conversation, Message, Tally } from '../model/chat';
import { firstNameOf, memberName } from './conversations';
import { gistOf } from './previews';
import { deletedNumbersWith } from './unread';

export interface News {
  /** Messages that have no number yet. */
  arrived: Message[];
  /** Of a message that has been deleted. Noting it twice changes nothing. */
  deletedNumber?: number;
  /** Of all the conversation's messages. */
  newest: Message | undefined;
}

function summaryOf(conversation: Conversation, message: Message): Tally['newest'] {
  const { id, senderId, sentAt, assigneeId } = message;
  const lead = assigneeId ? `Task for ${firstNameOf(memberName(conversation, assigneeId))} – ` : '';
  return { id, senderId, sentAt, gist: lead + gistOf(message) };
}

export function tallyAfter(
  conversation: Conversation,
  { arrived, deletedNumber, newest }: News,
): { tally: Tally; numbered: Message[] } {
  const { lastNumber = 0, numberedUpTo = 0 } = conversation;
  return {
    numbered: arrived.map((message, index) => ({ ...message, number: lastNumber + index + 1 })),
    tally: {
      lastNumber: lastNumber + arrived.length,
      numberedUpTo: Math.max(numberedUpTo, ...arrived.map(({ sentAt }) => sentAt)),
      newest: newest ? summaryOf(conversation, newest) : null,
      ...(deletedNumber && { deletedNumbers: deletedNumbersWith(conversation, deletedNumber) }),
    },
  };
}
