// ─── Service: tells the others that the user is typing ───────────────────────

import { randomUUID } from 'expo-crypto';
import { serverTimestamp } from 'firebase/firestore';

import { typingMarksOf } from '#domain/model/chat';
import { useNetworkStore } from '../../stores/networkStore';
import { putDocument, removeDocument } from '../data/documents';
import type { Envelope } from './chat';

type Typist = Pick<Envelope, 'place' | 'userId'>;

/** A mark shows for this long, and is renewed sooner while the typing goes on. */
export const TYPING_SHOWS_MS = 5000;
const RENEWAL_MS = 3000;

/** The user's marks, by conversation. Null once the message that a mark stands for is finished. */
const marks = new Map<string, { messageId: string; announcedAt: number } | null>();

// A mark is neither queued nor reported when it fails: a late one would only mislead.

export function announceTyping({ place, userId, startsChatWith }: Envelope): void {
  const { messageId = randomUUID(), announcedAt = 0 } = marks.get(place.conversationId) ?? {};
  const isFresh = Date.now() - announcedAt < RENEWAL_MS;
  if (isFresh || startsChatWith || !useNetworkStore.getState().online) return;

  marks.set(place.conversationId, { messageId, announcedAt: Date.now() });
  const mark = { id: userId, messageId, typedAt: serverTimestamp() };
  putDocument(typingMarksOf(place), mark).catch(() => undefined);
}

export function stopTyping({ place, userId }: Typist): void {
  if (!marks.delete(place.conversationId)) return;
  removeDocument(typingMarksOf(place), userId).catch(() => undefined);
}

/** Gives the id that was announced for the message, so that it takes the place of its dots. */
export function finishTyping({ place }: Typist): string | undefined {
  const mark = marks.get(place.conversationId);
  if (mark) marks.set(place.conversationId, null);
  return mark?.messageId;
}

/** Leaves the mark alone if the user has begun another message. */
export function clearFinishedTyping(typist: Typist): void {
  if (marks.get(typist.place.conversationId) === null) stopTyping(typist);
}
