// ─── Service: sending, editing and deleting messages ─────────────────────────

import { memberMentions, mentionedFirstWords, mentionsIn } from '#domain/chat/mentions';
import type { Mention } from '#domain/model/chat';
import { asParagraphs } from '#domain/pasted';
import { EMPTY_DRAFT, type Draft } from '../../stores/draftStore';
import { queuedItems } from '../sendQueue/queueState';
import { discardQueued, enqueue } from '../sendQueue/sendQueue';
import { envelopeOf, type Chat, type Envelope } from './chat';
import { changeDraft, draftIn, restoreToDraft } from './drafts';

function wordingOf(
  chat: Chat,
  typed: string,
  picked: Mention[],
): Envelope & { text: string; mentions: Mention[] } {
  const text = asParagraphs(typed);
  // Spelling out a large team's names takes longer than sending does.
  const members = mentionedFirstWords(text).length > 0 ? memberMentions(chat.conversation) : [];
  const mentions = mentionsIn(text, [...picked, ...members]);
  return { ...envelopeOf(chat), text, mentions };
}

/** The composer clears at once, so a second tap sends nothing and further typing is safe. */
async function sendNewMessage(chat: Chat, draft: Draft): Promise<void> {
  const lane = chat.conversation.id;
  const message = { ...wordingOf(chat, draft.text, draft.picked), files: draft.files };
  if (message.text === '' && message.files.length === 0) return;

  const storing = enqueue('message', message, { lane, keepIfFailed: true });
  changeDraft(lane, EMPTY_DRAFT);
  try {
    await storing;
  } catch (error) {
    restoreToDraft(lane, draft);
    throw error;
  }
}

/** Leaves the composer's draft as it is. */
export function sendText(chat: Chat, text: string): Promise<void> {
  const message = { ...wordingOf(chat, text, []), files: [] };
  return enqueue('message', message, { lane: chat.conversation.id, keepIfFailed: true });
}

export async function sendDraft(chat: Chat): Promise<void> {
  const lane = chat.conversation.id;
  const draft = draftIn(lane);
  if (!draft.edit) return sendNewMessage(chat, draft);

  const { messageId, text } = draft.edit;
  const edit = { ...wordingOf(chat, text, draft.picked), messageId };
  await enqueue('messageEdit', edit, { lane, keepIfFailed: true });
  changeDraft(lane, { edit: null });
}

export function deleteMessage(chat: Chat, messageId: string): Promise<void> {
  const lane = chat.conversation.id;
  if (draftIn(lane).edit?.messageId === messageId) changeDraft(lane, { edit: null });
  const receipt = { waiting: 'Message not deleted yet' };
  return enqueue('messageDeletion', { ...envelopeOf(chat), messageId }, { lane, receipt });
}

/** Stops a message that has not gone out, and puts it back in the composer. */
export async function takeBack(messageId: string): Promise<void> {
  const item = queuedItems('message').find(({ id }) => id === messageId);
  if (!item) return;
  const { place, text, files, mentions } = item.payload;
  restoreToDraft(place.conversationId, { text, files, picked: mentions });
  await discardQueued(messageId);
}

// These two have a lane of their own, so that they never wait behind an upload.

export function markRead(chat: Chat, readAt: number): Promise<void> {
  return enqueue('readMark', { ...envelopeOf(chat), readAt }, { lane: 'inbox' });
}

export function setMuted(conversationId: string, muted: boolean): Promise<void> {
  const input = { conversationId, muted };
  return enqueue('operation', { name: 'muteConversation', input }, { lane: 'inbox' });
}
