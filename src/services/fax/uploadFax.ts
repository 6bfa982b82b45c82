// ─── Service: hands a fax and its files to the server ────────────────────────

import { faxUploadKey, type FaxAuthor } from '#domain/fax/keys';
import { SEND_FAX_TIMEOUT_MS } from '#domain/fax/limits';
import { discardFiles, uploadFile } from '../media/localFiles';
import type { Delivery } from '../sendQueue/sender';
import { perform } from '../server';
import type { FaxDraft } from './draft';

export interface UnsentFax extends FaxDraft {
  author: FaxAuthor;
}

export async function uploadFax(
  { author, ...draft }: UnsentFax,
  { id, signal, onProgress }: Delivery,
): Promise<void> {
  const { files } = draft;
  for (const [done, file] of files.entries()) {
    await uploadFile(faxUploadKey(author, file.id), file, {
      signal,
      onProgress: (fraction) => onProgress((done + fraction) / files.length),
    });
  }
  if (signal.aborted) return;

  onProgress(1);
  await perform('sendFax', { faxId: id, ...draft }, { timeout: SEND_FAX_TIMEOUT_MS });
  await discardFiles(files);
}
