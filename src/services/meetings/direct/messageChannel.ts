// ─── Direct connections: the room’s messages, which no server sees ──────────

import { MOST_ROOM_MESSAGES } from '#domain/meetings/limits';
import { directMessageSchema, type DirectMessage } from '#domain/meetings/messages';
import type { Attendee } from '#domain/model/meeting';
import type { Visit } from '../../../stores/meetingStore';
import { addMessages, markMessages } from '../../../stores/roomMessageStore';

interface Outgoing {
  message: DirectMessage;
  /** Those who were in the room when it was written. Nobody who comes later gets it. */
  toIds: string[];
}

/** By the id of the person at the other end. */
const channels = new Map<string, RTCDataChannel>();
let outbox: Outgoing[] = [];

function pass({ message, toIds }: Outgoing, peerId: string): void {
  const channel = channels.get(peerId);
  if (channel?.readyState !== 'open' || !toIds.includes(peerId)) return;
  channel.send(JSON.stringify(message));
  markMessages([message.id], 'sent');
}

function receive(
  { id: authorId, name: authorName, isGuest = false }: Attendee,
  data: string,
): void {
  try {
    const message = directMessageSchema.parse(JSON.parse(data));
    addMessages([
      { ...message, authorId, authorName, isGuest, sentAt: Date.now(), state: 'unread' },
    ]);
  } catch {
    // This app sends nothing malformed, so there is nobody to tell.
  }
}

/** For a connection that has not been negotiated yet. Returns the function that stops it. */
export function carryMessages(connection: RTCPeerConnection, peer: Attendee): () => void {
  const channel = connection.createDataChannel('messages', { negotiated: true, id: 0 });
  channels.set(peer.id, channel);
  // An earlier connection may have broken with messages on their way. Repeats are ignored.
  channel.addEventListener('open', () => outbox.forEach((outgoing) => pass(outgoing, peer.id)));
  channel.addEventListener('message', ({ data }) => receive(peer, data));
  return () => {
    if (channels.get(peer.id) === channel) channels.delete(peer.id);
  };
}

export function sendDirectly({ userId, attendees }: Visit, message: DirectMessage): void {
  const toIds = attendees.map(({ id }) => id).filter((id) => id !== userId);
  const outgoing = { message, toIds };
  outbox = [...outbox, outgoing].slice(-MOST_ROOM_MESSAGES);
  toIds.forEach((peerId) => pass(outgoing, peerId));
  if (toIds.length === 0) markMessages([message.id], 'failed');
}

export function forgetDirectMessages(): void {
  outbox = [];
}
