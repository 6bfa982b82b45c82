// ─── Send queue: notes ───────────────────────────────────────────────────────

import { serverTimestamp, type FieldValue } from 'firebase/firestore';

import type { Identified } from '#domain/collection';
import { notesOf, type Note } from '#domain/model/history';
import { USERS } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { changeDocument, fetchDocument, putDocument, removeDocument } from '../data/documents';
import { createRow, patchRow, removeRow } from '../data/rowChanges';
import type { Sender } from '../sendQueue/sender';

interface SavedNote {
  companyId: string;
  note: Note;
}

async function create({ companyId, note }: SavedNote): Promise<void> {
  // The rules want the name that the server has, which may have changed while the note waited.
  const authorName = (await fetchDocument(USERS, note.authorId))?.displayName ?? note.authorName;

  function putDated(writtenAt: Date | FieldValue): Promise<void> {
    const row = { ...note, authorName, writtenAt, edited: false };
    return putDocument<Identified>(notesOf(companyId), row);
  }

  try {
    await putDated(new Date(note.writtenAt));
  } catch (error) {
    // The rules refuse the time of a phone whose clock runs ahead.
    if (!(error instanceof Refusal && error.code === 'permission-denied')) throw error;
    await putDated(serverTimestamp());
  }
}

/** An edit brings back a note that was deleted on another device, so that no words are lost. */
const noteSave: Sender<SavedNote> = {
  async send({ companyId, note }) {
    const stored = await fetchDocument(notesOf(companyId), note.id);
    if (!stored) await create({ companyId, note });
    else if (note.edited)
      await changeDocument(notesOf(companyId), note.id, { text: note.text, edited: true });
  },

  changes: ({ companyId, note }) => [
    note.edited
      ? patchRow(notesOf(companyId), note.id, { text: note.text, edited: true }, { before: note })
      : createRow(notesOf(companyId), note),
  ],
};

const noteDeletion: Sender<{ companyId: string; noteId: string }> = {
  async send({ companyId, noteId }) {
    const notes = notesOf(companyId);
    if (await fetchDocument(notes, noteId)) await removeDocument(notes, noteId);
  },

  changes: ({ companyId, noteId }) => [removeRow(notesOf(companyId), noteId)],
};

export const noteSenders = { noteSave, noteDeletion };
