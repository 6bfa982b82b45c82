// ─── Service: tells the others that the user is typing ───────────────────────

import { serverTimestamp } from 'firebase/firestore';

import { typingMarksOf } from '#domain/model/chat';
import { useNetworkStore } from '../../stores/networkStore';
import { putDocument, removeDocument } from '../data/documents';
import type { Envelope } from './chat';

/** A mark shows for this long, and is renewed sooner while the typing goes on. */
export const TYPING_SHOWS_MS = 5000;
const RENEWAL_MS = 3000;

const announcedAt = new Map<string, number>();

// Neither is queued nor reported when it fails: a late typing mark would only mislead.

export function announceTyping({ place, userId, startsChatWith }: Envelope): void {
  const isFresh = Date.now() - (announcedAt.get(place.conversationId) ?? 0) < RENEWAL_MS;
  if (isFresh || startsChatWith || !useNetworkStore.getState().online) return;

  announcedAt.set(place.conversationId, Date.now());
  putDocument(typingMarksOf(place), { id: userId, typedAt: serverTimestamp() }).catch(
    () => undefined,
  );
}

export function stopTyping({ place, userId }: Pick<Envelope, 'place' | 'userId'>): void {
  if (!announcedAt.delete(place.conversationId)) return;
  removeDocument(typingMarksOf(place), userId).catch(() => undefined);
}
