// ─── Domain: files in messages and tasks ─────────────────────────────────────

import { MAX_UPLOAD_BYTES, MEGABYTE } from '../mediaKeys';
import { MAX_SHARED_FILES, type SharedFile, type WithFiles } from '../model/chat';

type FileFacts = Pick<SharedFile, 'name' | 'mime' | 'sizeBytes'>;

export type FileKind = 'photo' | 'video' | 'document';

const COMPRESS_ABOVE_BYTES = 50 * MEGABYTE;
const MOST_BYTES = MAX_UPLOAD_BYTES.conversation;

export function kindOfFile({ mime }: Pick<SharedFile, 'mime'>): FileKind {
  if (/^image\/(jpeg|png|gif|webp|hei[cf])$/.test(mime)) return 'photo';
  return mime.startsWith('video/') ? 'video' : 'document';
}

export function needsCompression(file: FileFacts): boolean {
  return kindOfFile(file) === 'video' && file.sizeBytes > COMPRESS_ABOVE_BYTES;
}

/** Splits newly picked files into those that can join `heldCount` others, and those that cannot. */
export function admitFiles<File extends FileFacts>(
  picked: File[],
  heldCount: number,
): { admitted: File[]; refused: File[]; reason: string | null } {
  const admitted = picked
    .filter(({ sizeBytes }) => sizeBytes <= MOST_BYTES)
    .slice(0, Math.max(0, MAX_SHARED_FILES - heldCount));
  const refused = picked.filter((file) => !admitted.includes(file));
  return { admitted, refused, reason: refused[0] ? reasonToRefuse(refused[0]) : null };
}

function reasonToRefuse(file: FileFacts): string {
  if (file.sizeBytes <= MOST_BYTES) return `Attach at most ${MAX_SHARED_FILES} files at a time.`;
  const what = kindOfFile(file) === 'video' ? 'video' : 'file';
  return `A ${what} can be at most ${MOST_BYTES / MEGABYTE} MB. “${file.name}” is larger.`;
}

export function withFiles(files: SharedFile[]): WithFiles {
  return { files, attachmentKeys: files.map(({ key }) => key) };
}
