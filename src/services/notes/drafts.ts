// ─── Service: keeps unsaved notes on the device ──────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import { draftKeyOf, useNoteStore, type NoteSubject } from '../../stores/noteStore';
import { useSessionStore } from '../../stores/sessionStore';
import { storedUnder, userStorageKey } from '../userStorage';

useSessionStore.subscribe(({ userId }, before) => {
  if (userId !== before.userId) useNoteStore.setState(useNoteStore.getInitialState());
});

function prefixFor(userId: string): string {
  return userStorageKey(userId, 'noteDraft:');
}

export async function loadNoteDrafts(userId: string): Promise<void> {
  const stored = await storedUnder<string>(prefixFor(userId));
  if (useSessionStore.getState().userId !== userId) return;
  useNoteStore.setState(({ drafts }) => ({ drafts: { ...stored, ...drafts } }));
}

/** Undefined drops the draft. */
export function setNoteDraft(subject: NoteSubject, text: string | undefined): void {
  const { userId } = useSessionStore.getState();
  if (!userId) return;
  const key = draftKeyOf(subject);
  useNoteStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: text } }));

  const storageKey = prefixFor(userId) + key;
  const saving = text
    ? AsyncStorage.setItem(storageKey, JSON.stringify(text))
    : AsyncStorage.removeItem(storageKey);
  // With storage full it stays in memory, and saving the note says what is wrong.
  saving.catch(() => undefined);
}
