// ─── Domain: a message in one line ───────────────────────────────────────────

import type { Conversation, SharedFile } from '../model/chat';
import { firstNameOf, memberName } from './conversations';
import { kindOfFile } from './sharedFiles';

interface Content {
  text: string;
  files: Pick<SharedFile, 'name' | 'mime'>[];
}

const PREVIEW_LENGTH = 160;

/** On one line of at most `length` units, never cut through the middle of an emoji. */
export function shortened(text: string, length: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= length) return line;
  return `${line.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function gistOf({ text, files }: Content): string {
  const [file] = files;
  if (text || !file) return shortened(text, PREVIEW_LENGTH);
  if (files.length > 1) return `${files.length} attachments`;
  return { photo: 'Photo', video: 'Video', document: shortened(file.name, PREVIEW_LENGTH) }[
    kindOfFile(file)
  ];
}

export function ownPreview(gist: string): string {
  return `You: ${gist}`;
}

export function previewFor(readerId: string, conversation: Conversation): string | null {
  if (!conversation.newest) return null;
  const { senderId, gist } = conversation.newest;
  if (senderId === readerId) return ownPreview(gist);
  if (conversation.kind === 'direct') return gist;
  return `${firstNameOf(memberName(conversation, senderId))}: ${gist}`;
}
