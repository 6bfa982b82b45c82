// ─── Domain: what one fax may hold ───────────────────────────────────────────

import { MEGABYTE } from '../mediaKeys';

export const MAX_FAX_FILES = 10;
export const MAX_FAX_MEGABYTES = 20;
export const MAX_FAX_BYTES = MAX_FAX_MEGABYTES * MEGABYTE;
export const MAX_FAX_PAGES = 200;
export const MAX_COVER_NOTE_LENGTH = 1500;

/** `sendFax` answers once the pages are made, so that it can refuse a file by name. */
export const SEND_FAX_TIMEOUT_SEC = 300;
export const SEND_FAX_TIMEOUT_MS = SEND_FAX_TIMEOUT_SEC * 1000;

export const FAX_FILE_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
  heif: 'image/heif',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
} as const;

export const FAX_TYPE_NAMES = 'PDF, JPEG, PNG, HEIC or DOCX';

export interface FaxFileFacts {
  name: string;
  mime: string;
  sizeBytes: number;
}

/** Mail apps and cloud drives often give a file a vague type, so its name counts too. */
function isAccepted({ name, mime }: FaxFileFacts): boolean {
  return Object.entries(FAX_FILE_TYPES).some(
    ([ending, type]) => mime === type || name.toLowerCase().endsWith(`.${ending}`),
  );
}

function firstOverLimit<File>(
  files: File[],
  amountOf: (file: File) => number,
  limit: number,
): File | undefined {
  let total = 0;
  return files.find((file) => (total += amountOf(file)) > limit);
}

export function wrongTypeMessage(name: string): string {
  return `“${name}” can’t be faxed. Use a ${FAX_TYPE_NAMES} file.`;
}

export function tooLargeMessage(name: string): string {
  return `“${name}” takes this fax over the limit of ${MAX_FAX_MEGABYTES} MB.`;
}

export function tooManyPagesMessage(name: string): string {
  return `“${name}” takes this fax over the limit of ${MAX_FAX_PAGES} pages.`;
}

/** Why these files cannot go in one fax, if they cannot. */
export function problemWithFiles(files: FaxFileFacts[]): string | undefined {
  const surplus = files.length - MAX_FAX_FILES;
  if (surplus > 0) {
    return `A fax can have at most ${MAX_FAX_FILES} attachments. Remove ${surplus} to send it.`;
  }

  const unknown = files.find((file) => !isAccepted(file));
  if (unknown) return wrongTypeMessage(unknown.name);

  const tooLarge = firstOverLimit(files, ({ sizeBytes }) => sizeBytes, MAX_FAX_BYTES);
  return tooLarge && tooLargeMessage(tooLarge.name);
}

/** A file whose pages have not been counted has at least one. */
export function problemWithPages(
  files: { name: string; pages: number | null }[],
  hasCover: boolean,
): string | undefined {
  const room = MAX_FAX_PAGES - (hasCover ? 1 : 0);
  const tooLong = firstOverLimit(files, ({ pages }) => pages ?? 1, room);
  return tooLong && tooManyPagesMessage(tooLong.name);
}

/** A page full of pictures at the slowest speed in common use. */
const SLOWEST_PAGE_MS = 10 * 60_000;

export function longestTransmissionMs(pages: number): number {
  return (pages + 1) * SLOWEST_PAGE_MS;
}
