// ─── Test: a queued note reaches the server once, and whole ──────────────────

import { Refusal } from '#domain/refusal';
import { changeDocument, fetchDocument, putDocument, removeDocument } from '../../data/documents';
import { noteSenders } from '../senders';

jest.mock('firebase/firestore', () => ({ serverTimestamp: () => 'server time' }));
jest.mock('../../data/documents', () => ({
  changeDocument: jest.fn(),
  fetchDocument: jest.fn(),
  putDocument: jest.fn(),
  removeDocument: jest.fn(),
}));

const NOTES = { path: 'companies/alder/notes' };
const NOTE = {
  id: 'quote',
  number: '+447700900123',
  authorId: 'robin',
  authorName: 'Robin',
  text: 'Send the quote.',
  writtenAt: 5000,
  edited: false,
};

const save = (note = NOTE) => noteSenders.noteSave.send({ companyId: 'alder', note });

function serverHas(rows: Record<string, object>) {
  jest.mocked(fetchDocument).mockImplementation(async (_, id) => rows[id] ?? null);
}

beforeEach(() => {
  jest.resetAllMocks();
  serverHas({ robin: { displayName: 'Robin Vale' } });
});

test('a note keeps the time of writing, and takes its author’s present name', async () => {
  await save();
  expect(putDocument).toHaveBeenCalledWith(NOTES, {
    ...NOTE,
    authorName: 'Robin Vale',
    writtenAt: new Date(5000),
  });
});

test('the server dates a note from a phone whose clock runs ahead', async () => {
  jest.mocked(putDocument).mockRejectedValueOnce(new Refusal('permission-denied', 'No.'));
  await save();
  expect(putDocument).toHaveBeenLastCalledWith(
    NOTES,
    expect.objectContaining({ writtenAt: 'server time' }),
  );
});

test('a repeated save does not undo an edit from another device', async () => {
  serverHas({ quote: { ...NOTE, text: 'Sent.', edited: true } });
  await save();
  expect(putDocument).not.toHaveBeenCalled();
  expect(changeDocument).not.toHaveBeenCalled();
});

test('after a deletion on another device, an edit is kept and a deletion is done', async () => {
  await save({ ...NOTE, text: 'By Friday.', edited: true });
  expect(putDocument).toHaveBeenCalledWith(NOTES, expect.objectContaining({ text: 'By Friday.' }));

  await noteSenders.noteDeletion.send({ companyId: 'alder', noteId: NOTE.id });
  expect(removeDocument).not.toHaveBeenCalled();
});
