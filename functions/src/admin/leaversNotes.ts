// ─── Admin: deleting a note whose author has left ────────────────────────────

import { notesOf } from '#domain/model/history';
import { USERS, type User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { Refusal } from '#domain/refusal';
import { findRow, refTo, requireRow } from '../core/database';
import { makeChange } from './changeLog';
import { companyOf } from './lookups';

export async function deleteLeaversNote(noteId: string, admin: User): Promise<void> {
  const { country } = await companyOf(admin);
  await makeChange(admin, 'person', async ({ companyId, transaction }) => {
    const notes = notesOf(companyId);
    const { authorId, authorName, number } = await requireRow('note', notes, noteId, transaction);
    const author = await findRow(USERS, authorId, transaction);
    if (author?.companyId === companyId) {
      throw new Refusal('failed-precondition', `Only ${author.displayName} can delete this note.`);
    }
    transaction.delete(refTo(notes, noteId));
    return { summary: `Deleted a note by ${authorName} about ${displayNumber(number, country)}` };
  });
}
