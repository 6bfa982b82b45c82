// ─── Domain: where a fax's files are stored ──────────────────────────────────

import { extensionScope, mediaKey, SERVER } from '../mediaKeys';
import type { FaxIdentity } from '../model/fax';

export interface FaxAuthor {
  userId: string;
  companyId: string;
  extensionId: string;
}

export function faxUploadKey({ userId, companyId, extensionId }: FaxAuthor, id: string): string {
  return mediaKey(extensionScope(companyId, extensionId), userId, `fax-${id}`);
}

export function faxPagesKey(
  { id, companyId, extensionId }: FaxIdentity,
  as: 'pdf' | 'tiff',
): string {
  return mediaKey(extensionScope(companyId, extensionId), SERVER, `fax-${id}.${as}`);
}
