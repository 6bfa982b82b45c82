// ─── Service: saving and deleting notes ──────────────────────────────────────

import { randomUUID } from 'expo-crypto';

import type { Note } from '#domain/model/history';
import type { User } from '#domain/model/user';
import type { NoteSubject } from '../../stores/noteStore';
import { unsentOf } from '../data/unsent';
import { discardQueued, enqueue } from '../sendQueue/sendQueue';

const SAVED = { done: 'Note saved', waiting: 'Note not shared yet' };
const DELETED = { done: 'Note deleted', waiting: 'Note not deleted yet' };

function laneOf({ id }: Note): string {
  return `note:${id}`;
}

function newNote(author: User, number: string, text: string): Note {
  return {
    id: randomUUID(),
    number,
    authorId: author.id,
    authorName: author.displayName,
    text,
    writtenAt: Date.now(),
    edited: false,
  };
}

async function dropRefusedSave(note: Note | undefined): Promise<void> {
  const unsent = unsentOf(note);
  if (unsent?.state === 'failed') await discardQueued(unsent.itemId);
}

export async function saveNote(author: User, subject: NoteSubject, text: string): Promise<void> {
  const note = subject.note
    ? { ...subject.note, text, edited: true }
    : newNote(author, subject.number, text);
  const placement = { lane: laneOf(note), keepIfFailed: true, receipt: SAVED };
  await dropRefusedSave(subject.note);
  await enqueue('noteSave', { companyId: author.companyId, note }, placement);
}

export async function deleteNote({ companyId }: User, note: Note): Promise<void> {
  await dropRefusedSave(note);
  await enqueue(
    'noteDeletion',
    { companyId, noteId: note.id },
    { lane: laneOf(note), receipt: DELETED },
  );
}
