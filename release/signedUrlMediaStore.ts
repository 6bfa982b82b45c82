// ─── Release: the MediaStore, over URLs that the server signs ────────────────

import type { UploadTicket } from '#domain/api/media';
import { parseMediaKey } from '#domain/mediaKeys';
import { Refusal } from '#domain/refusal';
import { appServices } from '#src/config/appServices';
import {
  STORE_PATIENCE_MS,
  type MediaStore,
  type UploadOptions,
} from '#src/services/media/mediaStore';
import { perform } from '#src/services/server';
import { sendBlob } from './sendBlob';

const STORED = 200;

/** Stops an upload that has stalled. One that is only slow may take as long as it needs. */
async function sendWhileMoving(
  blob: Blob,
  ticket: UploadTicket,
  { signal, onProgress }: UploadOptions,
): Promise<number> {
  const upload = new AbortController();
  const stop = (): void => upload.abort();
  let stall = setTimeout(stop, STORE_PATIENCE_MS);
  signal?.addEventListener('abort', stop);
  if (signal?.aborted) stop();

  function noteProgress(fraction: number): void {
    clearTimeout(stall);
    stall = setTimeout(stop, STORE_PATIENCE_MS);
    onProgress?.(fraction);
  }

  try {
    return await sendBlob(blob, ticket, { signal: upload.signal, onProgress: noteProgress });
  } finally {
    clearTimeout(stall);
  }
}

export const signedUrlMediaStore: MediaStore = {
  async put(key, blob, options = {}) {
    const mime = blob.type || 'application/octet-stream';
    const { url, headers } = await perform('signUpload', { key, mime, sizeBytes: blob.size });
    const ticket = { url: appServices().reach(url), headers };
    const status = await sendWhileMoving(blob, ticket, options).catch(() => undefined);
    if (status !== STORED) {
      throw new Refusal('failed-precondition', 'The upload didn’t finish. Try again.');
    }
  },

  async getUrl(key, purpose = 'listen') {
    const scope = parseMediaKey(key)?.scope;
    const { url } = await (scope?.kind === 'recording'
      ? perform('openRecording', { callId: scope.id, purpose })
      : perform('signDownload', { key }));
    return appServices().reach(url);
  },

  remove: (key) => perform('removeUpload', { key }),
};
