// ─── Interface: MediaStore ───────────────────────────────────────────────────

export interface UploadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface MediaStore {
  /** On a phone the blob is an expo-file-system File, which streams from disk. */
  put(key: string, blob: Blob, options?: UploadOptions): Promise<void>;
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
