// ─── Texts: sending, retrying and marking as read ────────────────────────────

import { randomUUID } from 'expo-crypto';

import { threadIdOf, type TextMessage, type ThreadEnds } from '#domain/model/text';
import { askUser } from '../../stores/questionStore';
import { changeDraft, restoreToDraft } from '../chat/drafts';
import type { Unsent } from '../data/unsent';
import { discardQueued, enqueue } from '../sendQueue/sendQueue';

/** It names no business number, so the words stay when the user picks another. */
export function draftIdFor(outsideNumber: string): string {
  return `text:${outsideNumber}`;
}

function restore(outsideNumber: string, body: string): void {
  restoreToDraft(draftIdFor(outsideNumber), { text: body, files: [], picked: [] });
}

export async function sendText(ends: ThreadEnds, body: string): Promise<void> {
  changeDraft(draftIdFor(ends.outsideNumber), { text: '' });
  const input = { ...ends, id: randomUUID(), body };
  try {
    await enqueue(
      'operation',
      { name: 'sendText', input },
      { lane: threadIdOf(ends), keepIfFailed: true },
    );
  } catch (error) {
    restore(ends.outsideNumber, body);
    throw error;
  }
}

/** Moves a text that the server refused back into the message box. */
export async function takeBackText(text: TextMessage, { itemId }: Unsent): Promise<void> {
  restore(text.outsideNumber, text.body);
  await discardQueued(itemId);
}

export async function retryText(text: TextMessage): Promise<void> {
  const isWanted =
    text.status !== 'unconfirmed' ||
    (await askUser({
      title: 'Send it again?',
      detail: 'The first may have reached them, so they could get this text twice.',
      confirmLabel: 'Send again',
    }));
  if (!isWanted) return;
  const input = { textId: text.id, attempt: text.attempt };
  await enqueue('operation', { name: 'retryText', input }, { lane: threadIdOf(text) });
}

export function markTextsRead(ends: ThreadEnds, readCount: number): Promise<void> {
  const input = { ...ends, readCount };
  return enqueue('operation', { name: 'markTextsRead', input }, { lane: 'textMarks' });
}
