// ─── Domain: what the server files a message under ───────────────────────────

import { MAX_MESSAGE_LENGTH, type Message, type MessageIndex } from '../model/chat';
import { groupOfFile } from './sharedFiles';
import { withWellFormedFiles } from './wellFormed';
import { hasEveryWord, keysToStore } from './wordSearch';

/** A message that a search found. Its text ends with the names of its files. */
export type FoundMessage = Pick<Message, 'id' | 'conversationId' | 'senderId' | 'sentAt' | 'text'>;

export interface SearchPage {
  /** Newest first. */
  found: FoundMessage[];
  /** Where the next page starts. Null once there is nothing earlier to look at. */
  before: number | null;
}

/** Enough for any text, and within Firestore's limits on one document's index entries. */
const MOST_KEYS = 2 * MAX_MESSAGE_LENGTH;

function searchableText(message: Message): string {
  const { text, files } = withWellFormedFiles(message);
  return [text, ...files.map(({ name }) => name)].filter(Boolean).join(' · ');
}

export function indexOfMessage(message: Message): Required<MessageIndex> {
  const groups = withWellFormedFiles(message).files.flatMap((file) => groupOfFile(file) ?? []);
  return {
    searchKeys: keysToStore(searchableText(message)).slice(0, MOST_KEYS),
    fileGroups: [...new Set(groups)],
  };
}

/** Goes by the words that each has now, whatever it is filed under. */
export function matchesAmong(messages: Message[], search: string): FoundMessage[] {
  return messages
    .map((message) => {
      const { id, conversationId, senderId, sentAt } = message;
      return { id, conversationId, senderId, sentAt, text: searchableText(message) };
    })
    .filter(({ text }) => hasEveryWord(text, search))
    .sort((a, b) => b.sentAt - a.sentAt);
}
