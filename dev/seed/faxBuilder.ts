// ─── Seed: puts a fax and its pages straight into the stores ─────────────────

import { faxPagesKey } from '#domain/fax/keys';
import { FAX_FILE_TYPES } from '#domain/fax/limits';
import { faxesOf, newFax, type Fax } from '#domain/model/fax';
import { refTo } from '#functions/src/core/database';
import { tiffToPdf } from '#functions/src/fax/conversion/tiffToPdf';
import { putObject } from '#functions/src/media/objectStore';

export async function putFax(
  details: Parameters<typeof newFax>[0],
  tiff: Uint8Array,
): Promise<Fax> {
  const { pdf, pages } = await tiffToPdf(tiff);
  const mediaKey = faxPagesKey(details, 'pdf');
  await putObject(mediaKey, pdf, FAX_FILE_TYPES.pdf);
  await putObject(faxPagesKey(details, 'tiff'), tiff, 'image/tiff');

  const fax = newFax({ ...details, pages, mediaKey });
  await refTo(faxesOf(fax.companyId), fax.id).set(fax);
  return fax;
}
