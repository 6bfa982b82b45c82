// ─── Release: an upload from a browser, where only XHR reports progress ──────

import type { UploadTicket } from '#domain/api/media';
import type { UploadOptions } from '#src/services/media/mediaStore';

export function sendBlob(
  blob: Blob,
  { url, headers }: UploadTicket,
  { signal, onProgress }: UploadOptions,
): Promise<number> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));

    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / Math.max(1, total));
    request.onload = () => resolve(request.status);
    request.onerror = reject;
    request.onabort = reject;
    signal?.addEventListener('abort', () => request.abort(), { once: true });
    request.send(blob);
  });
}
