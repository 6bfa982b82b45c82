// ─── Test: decoding audio as phones, browsers and phone systems save it ──────

import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { CLIP_SAMPLE_RATE } from '#domain/model/audio';
import { fromRoot } from '#scripts/paths';
import { decodeUpload } from '../decode';

// FFmpeg and SoX made these in the layout that each source uses. Those with sound hold 700 Hz.
const fixture = (name: string) => readFileSync(fromRoot('test/fixtures/audio', name));

function toneWav({ hz = 700, rate = CLIP_SAMPLE_RATE, container = 'RIFF' }) {
  const sine = (_: unknown, index: number) => 9000 * Math.sin((2 * Math.PI * hz * index) / rate);
  const wav = new WaveFile();
  wav.fromScratch(1, rate, '16', Int16Array.from({ length: rate }, sine), { container });
  return Buffer.from(wav.toBuffer());
}

const inserted = (file: Buffer, at: number, bytes: Buffer) =>
  Buffer.concat([file.subarray(0, at), bytes, file.subarray(at)]);

function paddedMp3() {
  const mp3 = fixture('tagged.mp3');
  const tagLength = mp3.subarray(6, 10).reduce((length, byte) => length * 128 + byte);
  return inserted(mp3, 10 + tagLength, Buffer.alloc(300));
}

function wavWithOddChunk() {
  const wav = inserted(toneWav({}), 36, Buffer.from('note\x03\0\0\0abc\0'));
  wav.writeUInt32LE(wav.length - 8, 4);
  return wav;
}

const NAMES =
  'iphone.m4a android.m4a safari.mp4 chrome.webm tagged.mp3 studio.wav gsm.wav memo.amr';

test.each([
  ...NAMES.split(' ').map((name): [string, Buffer] => [name, fixture(name)]),
  ['padding after an ID3 tag', paddedMp3()],
  ['a chunk of odd length', wavWithOddChunk()],
])('%s keeps its pitch', async (name, bytes) => {
  const quarterSecond = (await decodeUpload(bytes, name)).subarray(2000, 4000);
  const rises = quarterSecond.filter((sample, at) => sample >= 0 && quarterSecond[at - 1] < 0);
  expect(Math.abs(4 * rises.length - 700)).toBeLessThan(10);
});

test('a pitch too high for a telephone is dropped, not folded back as noise', async () => {
  const samples = await decodeUpload(toneWav({ hz: 6000, rate: 48_000 }), 'whistle.wav');
  expect(Math.max(...samples.subarray(2000, 4000))).toBeLessThan(0.003);
});

test.each([
  ['empty.wav', Buffer.alloc(0), 'is not audio'],
  ['cut-short.m4a', fixture('iphone.m4a').subarray(0, 2000), 'is not audio'],
  ['mute-video.mp4', fixture('mute-video.mp4'), 'is not audio'],
  ['sun.wav', toneWav({ container: 'RIFX' }), 'is a big-endian WAV'],
  ['lecture.m4a', fixture('too-long.m4a'), 'is longer than 5 minutes'],
])('%s is refused by name', async (name, bytes, reason) => {
  await expect(decodeUpload(bytes, name)).rejects.toThrow(`“${name}” ${reason}`);
});

test('the limit is a length of time, whatever the rate that is asked for', async () => {
  const wav = new WaveFile();
  wav.fromScratch(1, CLIP_SAMPLE_RATE, '8', new Uint8Array(180 * CLIP_SAMPLE_RATE));
  const samples = await decodeUpload(Buffer.from(wav.toBuffer()), 'note.wav', 16_000);
  expect(samples.length / 16_000).toBeCloseTo(180);
});
