// ─── Domain: how a name is spelled in a mention ──────────────────────────────

import type { TeamName } from '../model/chat';
import { foldedWords, searchKeysFor } from '../search';

/** "Customer Care", "customer-care" and "CUSTOMER_CARE" have the same handle. */
export function handleOf(name: string): string {
  return foldedWords(name).join('-');
}

export function firstWordOf(handle: string): string {
  return handle.split('-')[0] ?? handle;
}

export function teamNameFor(id: string, name: string): TeamName {
  const handle = handleOf(name);
  return { id, name, handle, firstWord: firstWordOf(handle), searchKeys: searchKeysFor(name) };
}
