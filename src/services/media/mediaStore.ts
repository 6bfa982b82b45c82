// ─── Interface: MediaStore ───────────────────────────────────────────────────

import { millisecondsInSecond } from 'date-fns/constants';

import { DOWNLOAD_LIFE_SEC } from '#domain/mediaKeys';

const MARGIN_SEC = 30;

/** A URL from `getUrl` that is older than this may have expired, and another should be fetched. */
export const URL_FRESH_MS = (DOWNLOAD_LIFE_SEC - MARGIN_SEC) * millisecondsInSecond;

/** A transfer that shows no sign of life for this long is treated as failed. */
export const STORE_PATIENCE_MS = 15 * millisecondsInSecond;

export interface UploadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface MediaStore {
  /** On a phone the blob is an expo-file-system File, which streams from disk. */
  put(key: string, blob: Blob, options?: UploadOptions): Promise<void>;
  /** The purpose matters only for a call recording, where an admin's is logged. */
  getUrl(key: string, purpose?: 'listen' | 'download'): Promise<string>;
  remove(key: string): Promise<void>;
}
