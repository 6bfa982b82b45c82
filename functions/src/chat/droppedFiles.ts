// ─── Server: removes files that nothing shows any more ───────────────────────

import { withWellFormedFiles } from '../../../domain/chat/wellFormed';
import { conversationScope, isInScope } from '../../../domain/mediaKeys';
import type { ConversationPlace, WithFiles } from '../../../domain/model/chat';
import { messagesWithFile, tasksWithFile } from '../../../domain/queries/chat';
import { findRows } from '../core/database';
import { removeObject } from '../media/objectStore';

/** A task made from a message shares its files. */
async function isStillShown(place: ConversationPlace, key: string): Promise<boolean> {
  const holders = await Promise.all([
    findRows(messagesWithFile(place, key), 1),
    findRows(tasksWithFile(place, key), 1),
  ]);
  return holders.flat().length > 0;
}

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
    if (!(await isStillShown(place, key))) await removeObject(key);
  }
}
