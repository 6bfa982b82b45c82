// ─── Store: the note that is being written, and unsaved drafts ───────────────

import { create } from 'zustand';

import type { Note } from '#domain/model/history';

export interface NoteSubject {
  number: string;
  name: string | null;
  /** The note to edit. Without one, a new note is written. */
  note?: Note;
}

interface NoteState {
  open: NoteSubject | null;
  /** Typed text, by `draftKeyOf`. */
  drafts: Record<string, string | undefined>;
}

export const useNoteStore = create<NoteState>(() => ({ open: null, drafts: {} }));

export function draftKeyOf({ number, note }: NoteSubject): string {
  return note?.id ?? number;
}

export function useNoteDraft(subject: NoteSubject): string | undefined {
  return useNoteStore(({ drafts }) => drafts[draftKeyOf(subject)]);
}

export function openNote(subject: NoteSubject): void {
  useNoteStore.setState({ open: subject });
}

export function closeNote(): void {
  useNoteStore.setState({ open: null });
}
