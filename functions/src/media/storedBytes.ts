// ─── Media: the size of all of a company’s files ─────────────────────────────

import { DOMParser, type Document } from '@xmldom/xmldom';

import { ServiceFailure, statusError } from '../core/failures';
import { signedListUrl } from './signing';

const REQUEST_TIMEOUT_MS = 30_000;

async function listingOf(companyId: string, continuation?: string): Promise<Document> {
  const url = await signedListUrl(companyId, continuation);
  try {
    const reply = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const body = await reply.text();
    if (!reply.ok) throw statusError(reply.status);
    return new DOMParser().parseFromString(body, 'text/xml');
  } catch (error) {
    throw new ServiceFailure('store', error);
  }
}

function valuesIn(listing: Document, tag: string): string[] {
  return Array.from(listing.getElementsByTagName(tag), ({ textContent }) => textContent ?? '');
}

export async function bytesStoredBy(companyId: string): Promise<number> {
  let bytes = 0;
  let continuation: string | undefined;
  do {
    const listing = await listingOf(companyId, continuation);
    for (const size of valuesIn(listing, 'Size')) bytes += Number(size);
    [continuation] = valuesIn(listing, 'NextContinuationToken');
  } while (continuation);
  return bytes;
}
