// ─── Server: hands files that were dropped to the sweep ──────────────────────

import { withWellFormedFiles } from '#domain/chat/wellFormed';
import { conversationScope, isInScope } from '#domain/mediaKeys';
import type { ConversationPlace, WithFiles } from '#domain/model/chat';
import { notePendingUpload } from '../media/pendingUploads';

/**
 * A task that shares a file may still be waiting on somebody's phone, so a dropped file gets the
 * same grace as a new upload. Merely naming another conversation's file does nothing to it.
 */
export async function releaseDroppedFiles(
  place: ConversationPlace,
  before: WithFiles | undefined,
  after: WithFiles | undefined,
): Promise<void> {
  if (!before) return;
  const scope = conversationScope(place.companyId, place.conversationId);
  const dropped = withWellFormedFiles(before).attachmentKeys.filter(
    (key) => isInScope(key, scope) && !after?.attachmentKeys.includes(key),
  );
  for (const key of dropped) await notePendingUpload(key);
}
