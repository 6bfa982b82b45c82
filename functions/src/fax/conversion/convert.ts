// ─── Fax conversion: attachments and a cover into one fax ────────────────────

import { FAX_FILE_TYPES, MAX_FAX_PAGES } from '#domain/fax/limits';
import { coverPdf, type Cover } from './coverPage';
import type { Size } from './paper';
import { pdfSheets } from './pdfSheets';
import { openHeic, openPhoto, photoSheet } from './photoSheet';
import { joinSheets, type Sheet } from './sheets';
import { tiffToPdf, type FaxPdf } from './tiffToPdf';
import { UnusableFile } from './unusableFile';
import { wordToPdf } from './wordToPdf';

export interface ConversionOrder {
  files: { name: string; bytes: Uint8Array }[];
  cover: Cover | null;
  paper: Size;
}

/** The PDF holds the very dots of the TIFF, so the preview shows what the recipient gets. */
export interface ConvertedFax extends FaxPdf {
  tiff: Uint8Array;
}

/** Office keeps a locked document in the same container as its old formats. */
const OLD_OFFICE_TYPE = 'application/x-cfb';

async function sheetsOf(bytes: Uint8Array, paper: Size, room: number): Promise<Sheet[]> {
  if (room < 1) throw new UnusableFile('tooManyPages');

  const { fileTypeFromBuffer } = await import('file-type');
  switch ((await fileTypeFromBuffer(bytes))?.mime) {
    case FAX_FILE_TYPES.pdf:
    // A PDF may have stray bytes before its signature.
    case undefined:
      return pdfSheets(bytes, paper, room);
    case FAX_FILE_TYPES.jpeg:
    case FAX_FILE_TYPES.png:
      return [await photoSheet(openPhoto(bytes), paper)];
    case FAX_FILE_TYPES.heic:
    case FAX_FILE_TYPES.heif:
      return [await photoSheet(await openHeic(bytes), paper)];
    case FAX_FILE_TYPES.docx:
    // Some programs pack a document so that its kind shows only once it is opened.
    case 'application/zip':
      return pdfSheets(await wordToPdf(bytes, room), paper, room);
    case OLD_OFFICE_TYPE:
      throw new UnusableFile('lockedOrOld');
    default:
      throw new UnusableFile('wrongType');
  }
}

/** `onFile` hears which file is being worked on, so that a failure can be put down to it. */
export async function convert(
  { files, cover, paper }: ConversionOrder,
  onFile: (name: string | null) => Promise<void>,
): Promise<ConvertedFax> {
  const sheets: Sheet[] = [];
  const room = MAX_FAX_PAGES - (cover ? 1 : 0);
  for (const { name, bytes } of files) {
    await onFile(name);
    sheets.push(...(await sheetsOf(bytes, paper, room - sheets.length)));
  }

  await onFile(null);
  if (cover) {
    const page = await coverPdf(cover, sheets.length + 1);
    sheets.unshift(...(await pdfSheets(page, paper, 1)));
  }

  const tiff = await joinSheets(sheets);
  return { tiff, ...(await tiffToPdf(tiff)) };
}
