// ─── Release: an upload that streams from the phone's disk ───────────────────

import { File } from 'expo-file-system';

import type { UploadTicket } from '#domain/api/media';
import type { UploadOptions } from '#src/services/media/mediaStore';

/** Gives the store's HTTP status. */
export async function sendBlob(
  blob: Blob,
  { url, headers }: UploadTicket,
  { signal, onProgress }: UploadOptions,
): Promise<number> {
  if (!(blob instanceof File)) {
    return (await fetch(url, { method: 'PUT', headers, body: blob, signal })).status;
  }
  const { status } = await blob.upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(1, totalBytes)),
  });
  return status;
}
