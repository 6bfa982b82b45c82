// ─── Service: keeps drafts on the device ─────────────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_DRAFT, useDraftStore, type Draft } from '../../stores/draftStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { LocalFile } from '../media/localFiles';
import { storedUnder, userStorageKey } from '../userStorage';

useSessionStore.subscribe(({ userId }, before) => {
  if (userId !== before.userId) useDraftStore.setState(useDraftStore.getInitialState());
});

function prefixFor(userId: string): string {
  return userStorageKey(userId, 'chatDraft:');
}

export async function loadDrafts(userId: string): Promise<void> {
  const drafts = await storedUnder<Draft>(prefixFor(userId));
  const isWanted = useSessionStore.getState().userId === userId && !useDraftStore.getState().userId;
  if (isWanted) useDraftStore.setState({ userId, drafts });
}

export function draftIn(conversationId: string): Draft {
  return useDraftStore.getState().drafts[conversationId] ?? EMPTY_DRAFT;
}

export function changeDraft(conversationId: string, changes: Partial<Draft>): void {
  const { userId, drafts } = useDraftStore.getState();
  if (!userId) return;
  const draft = { ...draftIn(conversationId), ...changes };
  useDraftStore.setState({ drafts: { ...drafts, [conversationId]: draft } });

  const key = prefixFor(userId) + conversationId;
  const isEmpty = draft.text === '' && draft.files.length === 0 && !draft.edit && !draft.replyToId;
  const saving = isEmpty
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(draft));
  // With storage full it stays in memory, and sending it says what is wrong.
  saving.catch(() => undefined);
}

/** Into the edit if there is one, and otherwise into the new message. */
export function typeIntoDraft(conversationId: string, text: string): void {
  const { edit } = draftIn(conversationId);
  changeDraft(conversationId, edit ? { edit: { ...edit, text } } : { text });
}

export function attachToDraft(conversationId: string, added: LocalFile[]): void {
  changeDraft(conversationId, { files: [...draftIn(conversationId).files, ...added] });
}

/** Puts something that did not go out in front of whatever has been typed since. */
export function restoreToDraft(conversationId: string, restored: Omit<Draft, 'edit'>): void {
  const { text, files, picked, replyToId } = draftIn(conversationId);
  changeDraft(conversationId, {
    text: [restored.text, text].filter(Boolean).join('\n'),
    files: [...restored.files, ...files],
    picked: [...restored.picked, ...picked],
    replyToId: replyToId ?? restored.replyToId,
  });
}
