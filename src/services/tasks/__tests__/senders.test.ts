// ─── Test: a task edited on two devices keeps both edits ─────────────────────

import { changeDocument, fetchDocument } from '../../data/documents';
import { perform } from '../../server';
import { taskSenders } from '../senders';

jest.mock('firebase/firestore', () => ({}));
jest.mock('../../data/documents', () => ({ changeDocument: jest.fn(), fetchDocument: jest.fn() }));
jest.mock('../../server', () => ({ perform: jest.fn() }));
jest.mock('../../chat/uploads', () => ({
  uploadAll: async (_, files) => files,
  releaseFiles: async () => undefined,
}));

const filesNamed = (...names: string[]) =>
  names.map((name) => ({
    key: name,
    name,
    mime: 'application/pdf',
    sizeBytes: 1,
    width: null,
    height: null,
  }));

const DETAILS = { title: 'Quote', assigneeId: null, due: null };
const FROM = { ...DETAILS, files: filesNamed('plan', 'draft', 'notes') };

/** Changes the title, removes the draft and attaches a photo. */
const EDIT = {
  place: { companyId: 'alder', conversationId: 'sales' },
  userId: 'robin',
  taskId: 'quote',
  from: FROM,
  details: { ...DETAILS, title: 'Send the quote' },
  keptFiles: filesNamed('plan', 'notes'),
  files: filesNamed('photo'),
};

async function writtenOver(stored: object, edit: object = EDIT) {
  jest.mocked(fetchDocument).mockResolvedValue({ ...FROM, authorId: 'robin', ...stored });
  await taskSenders.taskEdit.send(edit, { signal: new AbortController().signal });
  return jest.mocked(changeDocument).mock.lastCall?.[2];
}

beforeEach(() => jest.resetAllMocks());

test('what another device attached, removed or changed stays so', async () => {
  const written = await writtenOver({
    due: '2027-03-01',
    files: filesNamed('plan', 'draft', 'map'),
  });
  expect(written).toMatchObject({
    title: 'Send the quote',
    due: '2027-03-01',
    attachmentKeys: ['plan', 'map', 'photo'],
  });
});

test('sending an edit again attaches nothing twice', async () => {
  const first = await writtenOver({});
  expect(first).toMatchObject({ attachmentKeys: ['plan', 'notes', 'photo'] });
  expect(await writtenOver(first)).toEqual(first);
});

test('an edit of a leaver’s task is merged too', async () => {
  await writtenOver({ authorId: 'leaver', assigneeId: 'sam', files: filesNamed('map') });
  expect(perform).toHaveBeenCalledWith('editTask', {
    conversationId: 'sales',
    taskId: 'quote',
    details: { title: 'Send the quote', assigneeId: 'sam', due: null },
    files: filesNamed('map', 'photo'),
  });
});

test('too many files between the two is refused, and none is dropped', async () => {
  await expect(writtenOver({ files: filesNamed(...'0123456789') })).rejects.toThrow(
    'holds 10 files',
  );
  expect(changeDocument).not.toHaveBeenCalled();
});

test('an edit that was queued without its starting point is written whole', async () => {
  const written = await writtenOver({}, { ...EDIT, from: undefined });
  expect(written).toMatchObject({
    title: 'Send the quote',
    attachmentKeys: ['plan', 'notes', 'photo'],
  });
});
