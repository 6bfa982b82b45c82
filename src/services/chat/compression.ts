// ─── Service: what each platform's video compressor makes ────────────────────

import type { FileSource, LocalFile } from '../media/localFiles';
import type { UploadOptions } from '../media/mediaStore';

/** In pixels: 720p, either way up. */
export const LONGEST_SIDE = 1280;

/** Rejects when this device cannot read or write such a video. */
export type CompressVideo = (
  file: LocalFile,
  uri: string,
  options: Required<UploadOptions>,
) => Promise<LocalFile>;

export function compressedSource({ name, width, height }: LocalFile, uri: string): FileSource {
  return { uri, width, height, mime: 'video/mp4', name: name.replace(/(\.\w+)?$/, '.mp4') };
}
