// ─── Fax: filing the pages of one that came in ───────────────────────────────

import { faxPagesKey } from '#domain/fax/keys';
import { FAX_FILE_TYPES } from '#domain/fax/limits';
import { failedBecause, type FaxOutcome } from '#domain/fax/outcome';
import type { IncomingFax } from '#domain/fax/transmission';
import { faxesOf, newFax, type Fax } from '#domain/model/fax';
import { createOnce } from '../core/createOnce';
import { logFailure } from '../core/log';
import type { JobKind } from '../jobs/jobKind';
import { putObject } from '../media/objectStore';
import { controlOf } from '../switch/switchControl';
import { announceFax } from './announce';
import { FILE_FAX_NAME } from './jobNames';

const CUT_OFF = 'The call was cut off, so pages may be missing.';
const UNREADABLE = 'The pages could not be read. Ask the sender to fax them again.';

/** Puts a fax in its extension's list with a push, unless it is there already. */
export async function deliverToExtension(fax: Fax): Promise<void> {
  await createOnce(faxesOf(fax.companyId), fax);
  await announceFax(fax);
}

/** Undefined when no page came through, as when a person rings the fax number. */
async function storePages(
  fax: IncomingFax,
  tiff: Uint8Array,
): Promise<(FaxOutcome & Partial<Fax>) | undefined> {
  const { tiffToPdf } = await import('./conversion/tiffToPdf');
  const converted = await tiffToPdf(tiff).catch((error: unknown) =>
    logFailure('A received fax is unreadable', error, { faxId: fax.id }),
  );

  if (converted?.pages) {
    const mediaKey = faxPagesKey(fax, 'pdf');
    await putObject(mediaKey, converted.pdf, FAX_FILE_TYPES.pdf);
    const error = fax.isComplete ? null : CUT_OFF;
    return { status: 'received', error, mediaKey, pages: converted.pages };
  }
  if (fax.pages === 0) return undefined;

  // The operator may yet be able to rescue it.
  await putObject(faxPagesKey(fax, 'tiff'), tiff, 'image/tiff');
  return failedBecause(UNREADABLE);
}

/** Rejects while the media store is down. The switch's copy goes only once the fax is filed. */
export async function fileIncomingFax(fax: IncomingFax): Promise<void> {
  const tiff = await controlOf(fax.switchId).readRecording(fax.recording);
  if (!tiff) return;

  const { id, companyId, extensionId, remoteE164, createdAt } = fax;
  const arrival = { id, companyId, extensionId, remoteE164, createdAt };
  const stored = await storePages(fax, tiff);
  if (stored) await deliverToExtension(newFax({ ...arrival, direction: 'in', ...stored }));
  await controlOf(fax.switchId).removeRecording(fax.recording);
}

export const FILE_FAX: JobKind<IncomingFax> = {
  ...FILE_FAX_NAME,
  run: fileIncomingFax,
  // The sender has been told that it arrived.
  giveUpAfterMs: Infinity,
};
