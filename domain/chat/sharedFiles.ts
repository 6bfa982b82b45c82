// ─── Domain: files in messages and tasks ─────────────────────────────────────

import { MAX_UPLOAD_BYTES, MEGABYTE } from '../mediaKeys';
import { MAX_SHARED_FILES, type FileGroup, type SharedFile, type WithFiles } from '../model/chat';

type FileFacts = Pick<SharedFile, 'name' | 'mime' | 'sizeBytes'>;

export type FileKind = 'photo' | 'video' | 'voice' | 'document';

const COMPRESS_ABOVE_BYTES = 50 * MEGABYTE;
const MOST_BYTES = MAX_UPLOAD_BYTES.conversation;
const MOST_IN_A_ROW = 3;

const GROUPS = {
  photo: 'pictures',
  video: 'pictures',
  document: 'documents',
  voice: null,
} as const;

export function kindOfFile({
  mime,
  durationSec,
}: Pick<SharedFile, 'mime' | 'durationSec'>): FileKind {
  if (durationSec !== undefined) return 'voice';
  if (/^image\/(jpeg|png|gif|webp|hei[cf])$/.test(mime)) return 'photo';
  return mime.startsWith('video/') ? 'video' : 'document';
}

/** Where it is listed among a conversation's photos and files. */
export function groupOfFile(file: Pick<SharedFile, 'mime' | 'durationSec'>): FileGroup | null {
  return GROUPS[kindOfFile(file)];
}

/** Rows that are nearly equal, so that none has a gap: three pictures are one above two. */
export function gridRows<Picture>(pictures: Picture[]): Picture[][] {
  const { length } = pictures;
  const rowCount = length === MOST_IN_A_ROW ? 2 : Math.ceil(length / MOST_IN_A_ROW);
  const startOf = (row: number): number => Math.floor((row * length) / rowCount);
  return Array.from({ length: rowCount }, (_, row) =>
    pictures.slice(startOf(row), startOf(row + 1)),
  );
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
