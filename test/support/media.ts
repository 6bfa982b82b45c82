// ─── Test support: moving files as the app does ──────────────────────────────

import './environment';

import { randomUUID } from 'node:crypto';

import { WaveFile } from 'wavefile';

import { mediaKey, SERVER, type MediaScope } from '#domain/mediaKeys';
import { CLIP_SAMPLE_RATE } from '#domain/model/audio';
import { samplesOf, storeClip } from '#functions/src/audio/clips';
import { attachmentFor } from '#functions/src/media/attachments';
import { performAs } from './api';
import type { Person } from './company';

export { getObject, putObject } from '#functions/src/media/objectStore';

export const findAttachment = async (key: string) => (await attachmentFor(key).get()).data();

/** Returns the new file's key. */
export async function uploadAs(
  person: Person,
  scope: MediaScope,
  bytes: Uint8Array,
  mime = 'application/octet-stream',
) {
  const key = mediaKey(scope, person.id, randomUUID());
  const sizeBytes = bytes.length;
  const { url, headers } = await performAs(person, 'signUpload', { key, mime, sizeBytes });
  const { ok, status } = await fetch(url, { method: 'PUT', headers, body: bytes });
  if (!ok) throw new Error(`The store refused the upload with status ${status}`);
  return key;
}

export async function downloadAs(person: Person, key: string) {
  const response = await fetch((await performAs(person, 'signDownload', { key })).url);
  if (!response.ok) throw new Error(`The store answered with status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** A steady tone, as the switch would record it. */
export function toneWav(hertz: number, seconds = 2) {
  const samples = Int16Array.from(
    { length: seconds * CLIP_SAMPLE_RATE },
    (_, index) => 12_000 * Math.sin((2 * Math.PI * hertz * index) / CLIP_SAMPLE_RATE),
  );
  const wav = new WaveFile();
  wav.fromScratch(1, CLIP_SAMPLE_RATE, '16', samples);
  return Buffer.from(wav.toBuffer());
}

/** A stored Clip of a tone, for a greeting or for hold music. */
export const addToneClip = (scope: MediaScope, hertz: number, seconds?: number) =>
  storeClip(mediaKey(scope, SERVER, `${randomUUID()}.wav`), samplesOf(toneWav(hertz, seconds)));

/** The pitch that most of a telephone WAV holds, to the nearest 50 Hz. Silence does not count. */
export function pitchOf(wav: Uint8Array) {
  const samples = samplesOf(wav);
  const framesPerSecond = 10;
  const frameLength = CLIP_SAMPLE_RATE / framesPerSecond;
  const pitches = [];
  for (let start = 0; start + frameLength <= samples.length; start += frameLength) {
    const frame = samples.subarray(start, start + frameLength);
    const rises = frame.filter((sample, index) => sample >= 0 && frame[index - 1] < 0).length;
    if (Math.max(...frame) > 1000) pitches.push(rises * framesPerSecond);
  }
  const median = pitches.sort((a, b) => a - b)[Math.floor(pitches.length / 2)];
  return Math.round(median / 50) * 50;
}
