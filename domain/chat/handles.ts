// ─── Domain: how a name is spelled in a mention ──────────────────────────────

import type { TeamName } from '../model/chat';
import { foldText, searchKeysFor } from '../search';

/** The signs that end "C#" and "C++" are part of the word. Between two words they only join. */
const WORD = /[\p{L}\p{N}]+(?:[+#]+(?![\p{L}\p{N}+#]))?/gu;

/** "Customer Care", "customer-care" and "CUSTOMER_CARE" have the same handle. */
export function handleOf(name: string): string {
  return (foldText(name).match(WORD) ?? []).join('-');
}

export function firstWordOf(handle: string): string {
  return handle.split('-')[0] ?? handle;
}

export function teamNameFor(id: string, name: string): TeamName {
  const handle = handleOf(name);
  return { id, name, handle, firstWord: firstWordOf(handle), searchKeys: searchKeysFor(name) };
}
