// ─── Service: a conversation's messages as rows to draw ──────────────────────

import { isSameDay } from 'date-fns/isSameDay';
import { millisecondsInMinute } from 'date-fns/constants';

import { quoteOf } from '#domain/chat/previews';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import type { Message, SharedFile } from '#domain/model/chat';
import { unsentOf, type Unsent } from '../data/unsent';
import type { LocalFile } from '../media/localFiles';

/** In the media store, or still only on this device. */
export type ShownFile = SharedFile | LocalFile;

/** On a message or a task whose files are still on their way to the store. */
export interface WithLocalFiles {
  localFiles?: LocalFile[];
}

export interface ThreadMessage extends Omit<Message, 'files' | 'editedAt'> {
  files: ShownFile[];
  edited: boolean;
  /** The message itself, or an edit of it, while that waits or has failed. */
  unsent: Unsent | null;
  /** The message itself is unsent, so nobody else has it. */
  onlyHere: boolean;
}

export interface ThreadRow extends ThreadMessage {
  opensDay: boolean;
  /** The first of several in a row from one sender. */
  opensRun: boolean;
}

const RUN_GAP_MS = 10 * millisecondsInMinute;

export function idOfFile(file: ShownFile): string {
  return 'key' in file ? file.key : file.id;
}

function asShown(message: Message & WithLocalFiles): ThreadMessage {
  const { files, editedAt, ...fields } = wellFormedMessage(message);
  return {
    ...fields,
    files: [...files, ...(message.localFiles ?? [])],
    edited: editedAt !== null,
    unsent: unsentOf(message, 'text'),
    onlyHere: unsentOf(message, 'sentAt') !== null,
  };
}

/** An original that is at hand is newer than the server's quote of it. */
function withLiveQuote(message: ThreadMessage, all: ThreadMessage[]): ThreadMessage {
  const original = message.replyToId && all.find(({ id }) => id === message.replyToId);
  return original ? { ...message, quote: quoteOf(original) } : message;
}

function queuedAtOf({ onlyHere, unsent }: ThreadMessage): number {
  return onlyHere && unsent ? unsent.queuedAt : 0;
}

function inContext(message: ThreadMessage, previous: ThreadMessage | undefined): ThreadRow {
  if (!previous || !isSameDay(previous.sentAt, message.sentAt)) {
    return { ...message, opensDay: true, opensRun: true };
  }
  const follows =
    !previous.taskId &&
    previous.senderId === message.senderId &&
    message.sentAt - previous.sentAt < RUN_GAP_MS;
  return { ...message, opensDay: false, opensRun: !follows };
}

/** Takes the messages newest first, and gives rows oldest first. */
export function threadRows(messages: Message[]): ThreadRow[] {
  return (
    messages
      .map(asShown)
      .reverse()
      // Unsent messages go last, whatever the device's clock says.
      .sort((a, b) => queuedAtOf(a) - queuedAtOf(b))
      .map((message, index, all) => inContext(withLiveQuote(message, all), all[index - 1]))
  );
}
