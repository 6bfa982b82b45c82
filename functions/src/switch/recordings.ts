// ─── Switch: recordings and faxes that it holds for the server ───────────────

import type { FileStream } from '#domain/switchContract/commands';
import { WAV_HEADER_BYTES, writeWavLengths } from '../audio/wavHeader';
import { ari, ariStream, NOT_FOUND } from './ari';

const RECORDINGS = ['recordings', 'stored'];
const DOWNLOAD_TIMEOUT_MS = 45_000;

export function readRecording(controlUrl: string, name: string): Promise<Uint8Array | undefined> {
  const options = { tolerate: NOT_FOUND, timeoutMs: DOWNLOAD_TIMEOUT_MS };
  return ari(controlUrl, 'GET', [...RECORDINGS, name, 'file'], options);
}

export function streamRecording(
  controlUrl: string,
  name: string,
  timeoutMs: number,
): Promise<FileStream | undefined> {
  return ariStream(controlUrl, [...RECORDINGS, name, 'file'], timeoutMs);
}

export async function countRecordings(controlUrl: string): Promise<number> {
  return JSON.parse(String(await ari(controlUrl, 'GET', RECORDINGS))).length;
}

export async function removeRecording(controlUrl: string, name: string): Promise<void> {
  await ari(controlUrl, 'DELETE', [...RECORDINGS, name], { tolerate: NOT_FOUND });
}

/**
 * Asterisk fills in the lengths as it closes the file, so one that it died while writing claims to
 * be empty. Undefined when not even the header reached the disk.
 */
export function withTrueLengths(wav: Uint8Array): Uint8Array | undefined {
  const mended = Buffer.from(wav);
  if (wav.length < WAV_HEADER_BYTES || mended.toString('latin1', 0, 4) !== 'RIFF') return undefined;
  return writeWavLengths(mended, wav.length);
}
