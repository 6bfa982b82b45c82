// ─── Functions test: deleting a leaver’s note ────────────────────────────────

import { notesOf } from '#domain/model/history';
import { personInCompany } from '#domain/queries/admin';
import { addOffice } from '../../support/admin';
import { addNote } from '../../support/history';
import { findRow, findRows } from '../../support/server';

test('an admin can delete a note only once its author has left, and that is logged', async () => {
  const { company, tom, act, changeLog } = await addOffice();
  const noteId = await addNote(company.id, { authorId: tom.id, authorName: tom.displayName });
  const authors = () => findRows(personInCompany(company.id, tom.id), 1);
  expect(await authors()).toHaveLength(1);
  await expect(act('deleteLeaversNote', { noteId })).rejects.toThrow('Only Tom Ferreira can');

  await act('removePerson', { userId: tom.id });
  expect(await authors()).toEqual([]);
  await act('deleteLeaversNote', { noteId });

  expect(await findRow(notesOf(company.id), noteId)).toBeUndefined();
  expect((await changeLog()).at(-1)).toBe('Deleted a note by Tom Ferreira about 07700 900123');
});
