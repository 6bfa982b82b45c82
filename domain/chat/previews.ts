// ─── Domain: a message in one line ───────────────────────────────────────────

import type { Conversation, Quote, SharedFile } from '../model/chat';
import { firstNameOf, memberName } from './conversations';
import { kindOfFile } from './sharedFiles';
import { VOICE_NOTE } from './voiceNotes';

interface Content {
  text: string;
  files: Pick<SharedFile, 'name' | 'mime' | 'durationSec'>[];
}

const PREVIEW_LENGTH = 160;
const KIND_NAMES = { photo: 'Photo', video: 'Video', voice: VOICE_NOTE };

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
  const kind = kindOfFile(file);
  return kind === 'document' ? shortened(file.name, PREVIEW_LENGTH) : KIND_NAMES[kind];
}

export function quoteOf(original: Content & { senderId: string }): Quote {
  return { senderId: original.senderId, gist: gistOf(original) };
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
