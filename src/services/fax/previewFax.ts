// ─── Service: has the server make a draft's pages without sending them ───────

import { randomUUID } from 'expo-crypto';

import type { ResultOf } from '#domain/api/catalogue';
import { faxUploadKey } from '#domain/fax/keys';
import { SEND_FAX_TIMEOUT_MS } from '#domain/fax/limits';
import { uploadFile } from '../media/localFiles';
import { perform } from '../server';
import type { FaxFile } from './draft';
import type { UnsentFax } from './uploadFax';

export type FaxPages = ResultOf<'previewFax'>;

export async function previewFax(
  { author, ...draft }: UnsentFax,
  signal: AbortSignal,
): Promise<FaxPages> {
  const files: FaxFile[] = [];
  for (const file of draft.files) {
    // The server removes a preview's uploads, which must not be those of a Send that overtakes it.
    const id = randomUUID();
    await uploadFile(faxUploadKey(author, id), file, { signal });
    files.push({ ...file, id });
  }
  return perform('previewFax', { ...draft, files }, { timeout: SEND_FAX_TIMEOUT_MS });
}
