// ─── Service: waiting for the listeners to show a write ──────────────────────

import { randomUUID } from 'expo-crypto';

import type { Collection } from '#domain/collection';
import { pushRegistrationsOf } from '#domain/push';
import { watchDocument } from './documents';

/** Gives the row once it is as wanted, or null if it can't be read or the wait is aborted. */
export function waitForRow<Row>(
  collection: Collection<Row>,
  id: string,
  isAsWanted: (row: Row | null) => boolean,
  signal: AbortSignal,
): Promise<Row | null> {
  if (signal.aborted) return Promise.resolve(null);
  return new Promise((resolve) => {
    function finish(row: Row | null): void {
      stop();
      resolve(row);
    }
    const stop = watchDocument(collection, id, {
      next: (row) => isAsWanted(row) && finish(row),
      fail: () => finish(null),
    });
    signal.addEventListener('abort', () => finish(null));
  });
}

/**
 * Resolves once every listener shows what the server had written when this was called. Firestore
 * moves all of an app's listeners forward together, so the answer to a new one proves it. The new
 * one asks for a document that the user may read and that no cache can hold.
 */
export async function listenersCaughtUp(userId: string, signal: AbortSignal): Promise<void> {
  await waitForRow(pushRegistrationsOf(userId), randomUUID(), () => true, signal);
}
