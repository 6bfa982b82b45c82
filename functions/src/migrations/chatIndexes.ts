// ─── Migration: files stored messages for search, and notes who has tasks ────

import { conversationsOf, type Task } from '#domain/model/chat';
import { newestMessages } from '#domain/queries/chat';
import { openTasks } from '#domain/queries/chatContent';
import { noteAssignees } from '../chat/assignees';
import { indexChangesFor } from '../chat/indexing';
import { resumeRows } from '../core/bookmarks';
import { rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import { updateEach } from './rows';

export async function indexChats(companyId: string, task: string): Promise<void> {
  for await (const { id } of resumeRows(task, { from: conversationsOf(companyId) })) {
    const place = { companyId, conversationId: id };
    for await (const tasks of pagesOf(openTasks(place))) {
      await noteAssignees(place, tasks.map(rowOf<Task>));
    }
    await updateEach(newestMessages(place), indexChangesFor, `${task}-${id}`);
  }
}
