// ─── Test: a message's files outlast any wait offline ────────────────────────

import { millisecondsInDay } from 'date-fns/constants';

import { fetchDocument, putDocument } from '../../data/documents';
import { discardFiles, uploadFile } from '../../media/localFiles';
import { createOnce } from '../createOnce';

jest.mock('../../data/documents', () => ({ fetchDocument: jest.fn(), putDocument: jest.fn() }));
jest.mock('../../media/localFiles', () => ({ discardFiles: jest.fn(), uploadFile: jest.fn() }));
jest.mock('../../server', () => ({}));

const KEY = 'alder/conversation/sales/robin/first-0.txt';
const MONTH_MS = 31 * millisecondsInDay;

const send = (queuedAt = Date.now()) =>
  createOnce(
    {
      collection: { path: 'messages' },
      envelope: { place: { companyId: 'alder', conversationId: 'sales' }, userId: 'robin' },
      files: [{ id: 'file', name: 'quote.txt', mime: 'text/plain', sizeBytes: 9 }],
      fields: {},
    },
    { id: 'first', queuedAt, signal: new AbortController().signal, onProgress: jest.fn() },
  );
const uploadedKeys = () => jest.mocked(uploadFile).mock.calls.map(([key]) => key);

beforeEach(() => jest.useFakeTimers().resetAllMocks());

test('a file is usually uploaded once', async () => {
  await send();
  expect(uploadedKeys()).toEqual([KEY]);
  expect(discardFiles).toHaveBeenCalled();
});

test('after a write that waited a month, it is uploaded again', async () => {
  jest.mocked(putDocument).mockImplementation(async () => jest.advanceTimersByTime(MONTH_MS));
  await send();
  expect(uploadedKeys()).toEqual([KEY, KEY]);
});

test('the device keeps its copy until that has worked, also across a restart', async () => {
  jest.mocked(fetchDocument).mockResolvedValue({ id: 'first' });
  jest.mocked(uploadFile).mockRejectedValue(new Error('Offline'));
  await expect(send(Date.now() - MONTH_MS)).rejects.toThrow('Offline');
  expect(discardFiles).not.toHaveBeenCalled();
});
