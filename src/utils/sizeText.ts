// ─── Utility: a file's size in words ─────────────────────────────────────────

import { MEGABYTE } from '#domain/mediaKeys';

const KILOBYTE = 1024;

export function sizeText(bytes: number): string {
  return bytes < MEGABYTE
    ? `${Math.ceil(bytes / KILOBYTE)} KB`
    : `${(bytes / MEGABYTE).toFixed(1)} MB`;
}
