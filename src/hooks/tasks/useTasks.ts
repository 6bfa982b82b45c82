// ─── Hook: a conversation's tasks, the open ones first ───────────────────────

import { useMemo } from 'react';

import { withWellFormedFiles } from '#domain/chat/wellFormed';
import type { Query } from '#domain/collection';
import { tasksOf, type Task, type TaskDetails } from '#domain/model/chat';
import { tasksOpenFirst } from '#domain/queries/chat';
import { tasksGivenTo } from '#domain/queries/chatContent';
import { useChat } from '../../context/ChatContext';
import type { ShownFile, WithLocalFiles } from '../../services/chat/thread';
import { unsentOf, type Unsent } from '../../services/data/unsent';
import { useListedRow } from '../chat/useListedRow';
import type { LiveRow } from '../data/useLiveDocument';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export interface ShownTask
  extends TaskDetails, Pick<Task, 'id' | 'authorId' | 'done' | 'createdAt'> {
  files: ShownFile[];
  /** The task itself, or an edit of it. */
  unsent: Unsent | null;
  unsentTick: Unsent | null;
}

function asShown(task: Task & WithLocalFiles): ShownTask {
  return {
    ...task,
    files: [...withWellFormedFiles(task).files, ...(task.localFiles ?? [])],
    unsent: unsentOf(task, 'title'),
    unsentTick: unsentOf(task, 'done'),
  };
}

function useShown(query: Query<Task>): LiveRows<ShownTask> {
  const tasks = useLiveList(query);
  return useMemo(() => ({ ...tasks, rows: tasks.rows.map(asShown) }), [tasks]);
}

export function useTasks(): LiveRows<ShownTask> {
  return useShown(tasksOpenFirst(useChat().place));
}

export function useOwnTasks(): LiveRows<ShownTask> {
  const { place, userId } = useChat();
  return useShown(tasksGivenTo(place, userId));
}

export function useTask(taskId: string | undefined): LiveRow<ShownTask> {
  const { place, userId } = useChat();
  const listed = [
    ...useLiveList(taskId ? tasksGivenTo(place, userId) : null).rows,
    ...useLiveList(taskId ? tasksOpenFirst(place) : null).rows,
  ];
  const { row, ...status } = useListedRow(listed, tasksOf(place), taskId);
  return { ...status, row: row && asShown(row) };
}
