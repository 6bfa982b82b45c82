// ─── Test: limits on attachments, and previews ───────────────────────────────

import { MEGABYTE } from '../../mediaKeys';
import type { Message } from '../../model/chat';
import { gistOf, shortened } from '../previews';
import { admitFiles, gridRows, needsCompression } from '../sharedFiles';
import { wellFormedMessage } from '../wellFormed';

const video = (sizeBytes: number) => ({ name: 'tour.mp4', mime: 'video/mp4', sizeBytes });

test('a video is compressed above 50 MB, and nothing else ever is', () => {
  expect(needsCompression(video(50 * MEGABYTE))).toBe(false);
  expect(needsCompression(video(50 * MEGABYTE + 1))).toBe(true);
  expect(needsCompression({ ...video(90 * MEGABYTE), mime: 'application/zip' })).toBe(false);
});

test('a video over 200 MB is refused, and the rest of the pick is kept', () => {
  const [largest, tooLarge] = [video(200 * MEGABYTE), video(200 * MEGABYTE + 1)];
  expect(admitFiles([tooLarge, largest], 0)).toEqual({
    admitted: [largest],
    refused: [tooLarge],
    reason: 'A video can be at most 200 MB. “tour.mp4” is larger.',
  });
});

test('an eleventh file is refused', () => {
  const { admitted, reason } = admitFiles([video(1), video(2)], 9);
  expect(admitted).toEqual([video(1)]);
  expect(reason).toBe('Attach at most 10 files at a time.');
});

test('a preview is one line, and is not cut inside an emoji', () => {
  expect(shortened('one\n two 😀😀', 10)).toBe('one two …');
  expect(gistOf({ text: '', files: [video(1)] })).toBe('Video');
});

test('lists of the wrong shape are read as empty', () => {
  const written = { text: 'Hi', mentions: [null], files: [{ name: {} }], attachmentKeys: [7] };
  expect(wellFormedMessage(written as unknown as Message)).toEqual({
    text: 'Hi',
    mentions: [],
    files: [],
    attachmentKeys: [],
  });
});

test.each([
  ['', []],
  ['ab', ['ab']],
  ['abc', ['a', 'bc']],
  ['abcd', ['ab', 'cd']],
  ['abcdefghij', ['ab', 'cde', 'fg', 'hij']],
])('the pictures “%s” make a grid with no gap', (pictures, rows) => {
  expect(gridRows([...pictures]).map((row) => row.join(''))).toEqual(rows);
});
