// ─── Service: having the server turn a file into a Clip ──────────────────────

import { MAX_UPLOAD_BYTES, mediaKey, MEGABYTE, type MediaScope } from '#domain/mediaKeys';
import type { Clip } from '#domain/model/audio';
import { Refusal } from '#domain/refusal';
import { currentAccount } from '../../stores/sessionStore';
import { uploadFile, type LocalFile } from '../media/localFiles';
import { enqueue } from '../sendQueue/sendQueue';
import { perform } from '../server';

export async function convertToClip(
  file: LocalFile,
  scope: MediaScope,
  signal: AbortSignal,
): Promise<Clip> {
  const limit = MAX_UPLOAD_BYTES[scope.kind];
  if (file.sizeBytes > limit) {
    throw new Refusal('invalid-argument', `“${file.name}” is larger than ${limit / MEGABYTE} MB.`);
  }

  const key = mediaKey(scope, currentAccount().user.id, file.id);
  await uploadFile(key, file, { signal });
  return perform('convertAudio', { key, fileName: file.name });
}

export function discardClip({ mediaKey: key }: Clip): Promise<void> {
  return enqueue('operation', { name: 'discardClip', input: { key } }, { lane: 'clips' });
}
