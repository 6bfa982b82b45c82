// ─── Fax: answering one, and filing its pages ────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { FaxAddress } from '#domain/fax/address';
import { faxPagesKey } from '#domain/fax/keys';
import { FAX_FILE_TYPES, MAX_FAX_PAGES } from '#domain/fax/limits';
import { failedBecause, type FaxOutcome } from '#domain/fax/outcome';
import { FAX_CALLS, faxesOf, newFax, type Fax, type FaxCall } from '#domain/model/fax';
import type { EventOf } from '#domain/switchContract/events';
import { createOnce } from '../core/createOnce';
import { refTo, requireRow } from '../core/database';
import { logFailure } from '../core/log';
import { putObject } from '../media/objectStore';
import { switchControl } from '../switch/switchControl';
import { announceFax } from './announce';

const CUT_OFF = 'The call was cut off, so pages may be missing.';
const UNREADABLE = 'The pages could not be read. Ask the sender to fax them again.';

/** A repeat gives the call that was opened before. */
export async function openIncomingCall(
  legId: string,
  { companyId, extensionId, from, to }: FaxAddress,
): Promise<FaxCall> {
  const call: FaxCall = {
    id: legId,
    fax: { id: randomUUID(), companyId, extensionId },
    direction: 'in',
    legId,
    remoteE164: from,
    ownE164: to,
    state: 'live',
    since: Date.now(),
    mostPages: MAX_FAX_PAGES,
  };
  return (await createOnce(FAX_CALLS, call)) ? call : requireRow('fax', FAX_CALLS, legId);
}

/** Puts a fax in its extension's list with a push, unless it is there already. */
export async function deliverToExtension(fax: Fax): Promise<void> {
  await createOnce(faxesOf(fax.companyId), fax);
  await announceFax(fax);
}

/** Undefined when no page came through, as when a person rings the fax number. */
async function storePages(
  { fax }: FaxCall,
  tiff: Uint8Array,
  { faxPages, faxStatus }: EventOf<'ended'>,
): Promise<(FaxOutcome & Partial<Fax>) | undefined> {
  const { tiffToPdf } = await import('./conversion/tiffToPdf');
  const converted = await tiffToPdf(tiff).catch((error: unknown) =>
    logFailure('A received fax is unreadable', error, { faxId: fax.id }),
  );

  if (converted?.pages) {
    const mediaKey = faxPagesKey(fax, 'pdf');
    await putObject(mediaKey, converted.pdf, FAX_FILE_TYPES.pdf);
    const error = faxStatus === 'success' ? null : CUT_OFF;
    return { status: 'received', error, mediaKey, pages: converted.pages };
  }
  if (faxPages === 0) return undefined;

  // The operator may yet be able to rescue it.
  await putObject(faxPagesKey(fax, 'tiff'), tiff, 'image/tiff');
  return failedBecause(UNREADABLE);
}

/** Rejects while the media store is down. The switch's copy goes only once the fax is filed. */
export async function fileIncomingFax(call: FaxCall, ending: EventOf<'ended'>): Promise<void> {
  const { recording, at: createdAt } = ending;
  const tiff = recording ? await switchControl.readRecording(recording) : undefined;

  if (tiff) {
    const stored = await storePages(call, tiff, ending);
    const arrival = {
      ...call.fax,
      direction: 'in',
      remoteE164: call.remoteE164,
      createdAt,
    } as const;
    if (stored) await deliverToExtension(newFax({ ...arrival, ...stored }));
    await switchControl.removeRecording(recording);
  }
  await refTo(FAX_CALLS, call.id).update({ state: 'closed' });
}
