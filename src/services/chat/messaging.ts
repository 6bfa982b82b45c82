// ─── Service: sending, editing and deleting messages ─────────────────────────

import { mentionsTyped } from '#domain/chat/mentions';
import type { Mention, ReactionEmoji } from '#domain/model/chat';
import { asParagraphs } from '#domain/pasted';
import { EMPTY_DRAFT, type Draft } from '../../stores/draftStore';
import { queuedItems } from '../sendQueue/queueState';
import { discardQueued, enqueue, reviseQueued } from '../sendQueue/sendQueue';
import { envelopeOf, type Chat, type Wording } from './chat';
import { changeDraft, draftIn, restoreToDraft } from './drafts';
import { finishTyping } from './typing';

function wordingOf(chat: Chat, typed: string, picked: Mention[]): Wording {
  const text = asParagraphs(typed);
  const mentions = mentionsTyped(text, picked, chat.conversation);
  return { ...envelopeOf(chat), text, mentions };
}

/** The composer clears at once, so a second tap sends nothing and further typing is safe. */
async function sendNewMessage(chat: Chat, draft: Draft): Promise<void> {
  const lane = chat.conversation.id;
  const { text, picked, files, replyToId } = draft;
  const message = { ...wordingOf(chat, text, picked), files, replyToId };
  if (message.text === '' && message.files.length === 0) return;

  const storing = enqueue('message', message, { lane, id: finishTyping(chat), keepIfFailed: true });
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

/** A message that is still queued is reworded where it waits. */
async function editMessage(messageId: string, wording: Wording): Promise<void> {
  const queued = queuedItems('message').find(({ id }) => id === messageId);
  if (queued) await reviseQueued(queued, { ...queued.payload, ...wording });
  if (queued?.untried || queued?.failure) return;

  // After any try, the server may have the earlier wording.
  const placement = { lane: wording.place.conversationId, keepIfFailed: true };
  await enqueue('messageEdit', { ...wording, messageId }, placement);
}

export async function sendDraft(chat: Chat): Promise<void> {
  const lane = chat.conversation.id;
  const draft = draftIn(lane);
  if (!draft.edit) return sendNewMessage(chat, draft);

  const { messageId, text } = draft.edit;
  await editMessage(messageId, wordingOf(chat, text, draft.picked));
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
  const { place, text, files, mentions, replyToId } = item.payload;
  restoreToDraft(place.conversationId, { text, files, picked: mentions, replyToId });
  await discardQueued(messageId);
}

// These have lanes of their own, so that they never wait behind an upload.

/** Null takes the user's reaction back. */
export function reactTo(chat: Chat, messageId: string, emoji: ReactionEmoji | null): Promise<void> {
  const receipt = { waiting: 'Reaction not sent yet' };
  return enqueue(
    'reaction',
    { ...envelopeOf(chat), messageId, emoji },
    { lane: 'reactions', receipt },
  );
}

export function markRead(chat: Chat, readAt: number, readNumber?: number): Promise<void> {
  return enqueue('readMark', { ...envelopeOf(chat), readAt, readNumber }, { lane: 'inbox' });
}

export function setMuted(conversationId: string, muted: boolean): Promise<void> {
  const input = { conversationId, muted };
  return enqueue('operation', { name: 'muteConversation', input }, { lane: 'inbox' });
}
