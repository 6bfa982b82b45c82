// ─── Fax conversion: attachments and a cover into one fax ────────────────────

import { FAX_FILE_TYPES, MAX_FAX_PAGES } from '#domain/fax/limits';
import { coverSheet, type Cover } from './coverPage';
import type { Size } from './paper';
import { pdfSheets } from './pdf/pdfSheets';
import { openHeic, openPhoto, photoSheets } from './photoSheets';
import { joinSheets, type Sheet } from './sheets';
import { tiffToPdf, type FaxPdf } from './tiffToPdf';
import { UnusableFile } from './unusableFile';

export interface ConversionOrder {
  files: { name: string; bytes: Uint8Array }[];
  cover: Cover | null;
  paper: Size;
}

/** The PDF holds the very dots of the TIFF, so the preview shows what the recipient gets. */
export interface ConvertedFax extends FaxPdf {
  tiff: Uint8Array;
}

/** What conversion needs from the server that started it. */
export interface Host {
  /** Hears which file is being worked on, so that a failure can be put down to it. */
  onFile(name: string | null): Promise<void>;
  wordToPdf(document: Uint8Array): Promise<Uint8Array>;
}

/** Office keeps a locked document in the same container as its old formats. */
const OLD_OFFICE_TYPE = 'application/x-cfb';

async function sheetsOf(
  bytes: Uint8Array,
  paper: Size,
  room: number,
  host: Host,
): Promise<Sheet[]> {
  const { fileTypeFromBuffer } = await import('file-type');
  switch ((await fileTypeFromBuffer(bytes))?.mime) {
    case FAX_FILE_TYPES.pdf:
    // A PDF may have stray bytes before its signature.
    case undefined:
      return pdfSheets(bytes, paper, room);
    case FAX_FILE_TYPES.jpeg:
    case FAX_FILE_TYPES.png:
      return photoSheets(openPhoto(bytes), paper);
    case FAX_FILE_TYPES.heic:
    case FAX_FILE_TYPES.heif:
      return photoSheets(await openHeic(bytes), paper);
    case FAX_FILE_TYPES.docx:
    // Some programs pack a document so that its kind shows only once it is opened.
    case 'application/zip': {
      const { selfContained } = await import('./word/selfContained');
      return pdfSheets(await host.wordToPdf(await selfContained(bytes)), paper, room);
    }
    case OLD_OFFICE_TYPE:
      throw new UnusableFile('lockedOrOld');
    default:
      throw new UnusableFile('wrongType');
  }
}

export async function convert(
  { files, cover, paper }: ConversionOrder,
  host: Host,
): Promise<ConvertedFax> {
  const sheets: Sheet[] = [];
  const room = MAX_FAX_PAGES - (cover ? 1 : 0);
  for (const { name, bytes } of files) {
    await host.onFile(name);
    const added = await sheetsOf(bytes, paper, room - sheets.length, host);
    if (added.every(({ isBlank }) => isBlank)) throw new UnusableFile('blank');
    if (sheets.push(...added) > room) throw new UnusableFile('tooManyPages');
  }
  if (cover) {
    await host.onFile('Cover page');
    sheets.unshift(await coverSheet(cover, sheets.length + 1, paper));
  }

  await host.onFile(null);
  const tiff = await joinSheets(sheets);
  return { tiff, ...(await tiffToPdf(tiff)) };
}
