// ─── Domain: who may edit or delete a task ───────────────────────────────────

import type { Conversation, Task } from '../model/chat';

/** Its author may, and once they have left the conversation, any member. */
export function mayChangeTask(
  memberId: string,
  { authorId }: Pick<Task, 'authorId'>,
  { memberIds }: Conversation,
): boolean {
  return authorId === memberId || !memberIds.includes(authorId);
}
