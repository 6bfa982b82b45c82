// ─── Migration: files stored messages for search, and notes who has tasks ────

import { conversationsOf, type Task } from '#domain/model/chat';
import { newestMessages } from '#domain/queries/chat';
import { openTasks } from '#domain/queries/chatContent';
import { noteAssignees } from '../chat/assignees';
import { indexChangesFor } from '../chat/indexing';
import { rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import { updateEach } from './rows';

export async function indexChats(companyId: string): Promise<void> {
  for await (const conversations of pagesOf({ from: conversationsOf(companyId) })) {
    for (const { id: conversationId } of conversations) {
      const place = { companyId, conversationId };
      for await (const tasks of pagesOf(openTasks(place))) {
        await noteAssignees(place, tasks.map(rowOf<Task>));
      }
      await updateEach(newestMessages(place), indexChangesFor);
    }
  }
}
