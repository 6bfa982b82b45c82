// ─── Service: forwarding a message to other conversations ────────────────────

import { directChatId } from '#domain/chat/conversations';
import type { User } from '#domain/model/user';
import { forwardingReceipt } from '../sendQueue/receipts';
import { enqueue } from '../sendQueue/sendQueue';
import type { Envelope } from './chat';
import type { ThreadMessage } from './thread';

export function toColleague(
  { id: userId, companyId }: User,
  colleagueId: string,
  name: string,
): Envelope {
  const conversationId = directChatId(userId, colleagueId);
  return { place: { companyId, conversationId }, userId, title: name, startsChatWith: colleagueId };
}

/** The copy has files of its own, and names neither its author nor where it came from. */
export async function forwardMessage(
  { text, files }: ThreadMessage,
  destinations: Envelope[],
): Promise<void> {
  const copy = {
    text,
    mentions: [],
    files: [],
    forwardedFiles: files.filter((file) => 'key' in file),
  };
  for (const destination of destinations) {
    const { place, title } = destination;
    const placement = {
      lane: place.conversationId,
      keepIfFailed: true,
      receipt: forwardingReceipt(title),
    };
    await enqueue('message', { ...destination, ...copy }, placement);
  }
}
