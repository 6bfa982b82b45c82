// ─── Service: counts a picked file's pages before it is uploaded ─────────────

import { FAX_FILE_TYPES, MAX_FAX_BYTES } from '#domain/fax/limits';
import { uriOfFile, type LocalFile } from '../media/localFiles';
import type { FaxFile } from './draft';

async function pagesIn(file: LocalFile): Promise<number | null> {
  const isCountable = file.mime === FAX_FILE_TYPES.pdf && file.sizeBytes <= MAX_FAX_BYTES;
  const uri = isCountable && (await uriOfFile(file));
  if (!uri) return null;

  const { PDFDocument } = await import('pdf-lib');
  const bytes = await (await fetch(uri)).arrayBuffer();
  const pdf = await PDFDocument.load(bytes, { ignoreEncryption: true, throwOnInvalidObject: true });
  return pdf.getPageCount();
}

/** The server opens more kinds of PDF than this can, so a failure here refuses nothing. */
export async function withPageCount(file: LocalFile): Promise<FaxFile> {
  return { ...file, pages: await pagesIn(file).catch(() => null) };
}
