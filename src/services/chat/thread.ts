// ─── Service: a conversation's rows, with what is still queued ───────────────

import { isSameDay } from 'date-fns/isSameDay';
import { millisecondsInMinute } from 'date-fns/constants';

import { wellFormedMessage } from '#domain/chat/wellFormed';
import type { Message, SharedFile } from '#domain/model/chat';
import type { LocalFile } from '../media/localFiles';
import type { QueuedItem } from '../sendQueue/queuedItem';

/** In the media store, or still only on this device. */
export type ShownFile = SharedFile | LocalFile;

export interface ThreadMessage extends Pick<
  Message,
  'id' | 'senderId' | 'text' | 'mentions' | 'sentAt'
> {
  files: ShownFile[];
  edited: boolean;
  /** The message itself, or its latest edit, while that waits or has failed. */
  unsent: QueuedItem<'message'> | QueuedItem<'messageEdit'> | null;
}

export interface ThreadRow extends ThreadMessage {
  opensDay: boolean;
  /** The first of several in a row from one sender. */
  opensRun: boolean;
}

export interface QueuedChanges {
  messages: QueuedItem<'message'>[];
  edits: QueuedItem<'messageEdit'>[];
  deletions: QueuedItem<'messageDeletion'>[];
}

const RUN_GAP_MS = 10 * millisecondsInMinute;

export function idOfFile(file: ShownFile): string {
  return 'key' in file ? file.key : file.id;
}

function asQueued(item: QueuedItem<'message'>): ThreadMessage {
  const { userId: senderId, text, mentions, files } = item.payload;
  return {
    id: item.id,
    senderId,
    text,
    mentions,
    files,
    sentAt: item.queuedAt,
    edited: false,
    unsent: item,
  };
}

function asEdited(message: Message, edits: QueuedChanges['edits']): ThreadMessage {
  const edit = edits.findLast(({ payload }) => payload.messageId === message.id);
  if (!edit) return { ...message, edited: message.editedAt !== null, unsent: null };
  const { text, mentions } = edit.payload;
  return { ...message, text, mentions, edited: true, unsent: edit };
}

function inContext(message: ThreadMessage, previous: ThreadMessage | undefined): ThreadRow {
  if (!previous || !isSameDay(previous.sentAt, message.sentAt)) {
    return { ...message, opensDay: true, opensRun: true };
  }
  const follows =
    previous.senderId === message.senderId && message.sentAt - previous.sentAt < RUN_GAP_MS;
  return { ...message, opensDay: false, opensRun: !follows };
}

/** Takes the stored messages newest first, and gives rows oldest first. */
export function threadRows(
  stored: Message[],
  { messages, edits, deletions }: QueuedChanges,
): ThreadRow[] {
  const hidden = new Set([
    ...messages.map(({ id }) => id),
    ...deletions.map(({ payload }) => payload.messageId),
  ]);
  const sent = stored
    .filter(({ id }) => !hidden.has(id))
    .map((message) => asEdited(wellFormedMessage(message), edits))
    .reverse();
  return [...sent, ...messages.map(asQueued)].map((message, index, all) =>
    inContext(message, all[index - 1]),
  );
}
