// ─── Server: removes files that nothing shows any more ───────────────────────

import { withWellFormedFiles } from '#domain/chat/wellFormed';
import { conversationScope, isInScope } from '#domain/mediaKeys';
import type { ConversationPlace, WithFiles } from '#domain/model/chat';
import { removeObject } from '../media/objectStore';
import { isInUse } from '../media/usage';

/** Merely naming another conversation's file gives no right to remove it. */
export async function removeDroppedFiles(
  place: ConversationPlace,
  before: WithFiles | undefined,
  after: WithFiles | undefined,
): Promise<void> {
  if (!before) return;
  const scope = conversationScope(place.companyId, place.conversationId);
  const dropped = withWellFormedFiles(before).attachmentKeys.filter(
    (key) => isInScope(key, scope) && !after?.attachmentKeys.includes(key),
  );
  for (const key of dropped) {
    // A task made from a message shares its files.
    if (!(await isInUse(key))) await removeObject(key);
  }
}
