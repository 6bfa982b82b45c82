// ─── Hook: tasks as they will be once the queue has emptied ──────────────────

import { withWellFormedFiles } from '#domain/chat/wellFormed';
import { tasksOf, type Task, type TaskDetails } from '#domain/model/chat';
import { tasksOpenFirst } from '#domain/queries/chat';
import { useChat } from '../../context/ChatContext';
import type { ShownFile } from '../../services/chat/thread';
import type { QueuedItem } from '../../services/sendQueue/queuedItem';
import { useListedRow } from '../chat/useListedRow';
import { useQueuedIn } from '../chat/useQueuedIn';
import type { LiveRow } from '../data/useLiveDocument';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useQueuedInputs } from '../data/useQueued';

type QueuedSave = QueuedItem<'task' | 'taskEdit'>;

export interface ShownTask
  extends TaskDetails, Pick<Task, 'id' | 'authorId' | 'done' | 'createdAt'> {
  files: ShownFile[];
  unsent: QueuedSave | null;
}

function savedBy(item: QueuedSave): TaskDetails & Pick<ShownTask, 'files' | 'unsent'> {
  const { details, keptFiles, files } = item.payload;
  return { ...details, files: [...keptFiles, ...files], unsent: item };
}

function addedBy(item: QueuedSave): ShownTask {
  const { id, payload, queuedAt } = item;
  return { id, authorId: payload.userId, done: false, createdAt: queuedAt, ...savedBy(item) };
}

function useWithQueuedChanges(stored: Task[]): ShownTask[] {
  const { conversationId } = useChat().place;
  const additions = useQueuedIn(conversationId, 'task');
  const edits = useQueuedIn(conversationId, 'taskEdit');
  const deletions = useQueuedIn(conversationId, 'taskDeletion');
  const ticks = useQueuedInputs('setTaskDone');

  const tasks = new Map<string, ShownTask>();
  for (const task of stored) tasks.set(task.id, { ...withWellFormedFiles(task), unsent: null });
  for (const item of additions) tasks.set(item.id, addedBy(item));
  for (const { payload } of deletions) tasks.delete(payload.taskId);

  return [...tasks.values()].map((task) => {
    const edit = edits.findLast(({ payload }) => payload.taskId === task.id);
    const tick = ticks.findLast(({ taskId }) => taskId === task.id);
    return { ...task, ...(edit && savedBy(edit)), done: (tick ?? task).done };
  });
}

export function useTasks(): LiveRows<ShownTask> {
  const stored = useLiveList(tasksOpenFirst(useChat().place));
  const rows = useWithQueuedChanges(stored.rows).sort(
    (a, b) => Number(a.done) - Number(b.done) || b.createdAt - a.createdAt,
  );
  return { ...stored, rows };
}

export function useTask(taskId: string | undefined): LiveRow<ShownTask> {
  const { place } = useChat();
  const listed = useLiveList(taskId ? tasksOpenFirst(place) : null).rows;
  const stored = useListedRow(listed, tasksOf(place), taskId);
  const shown = useWithQueuedChanges(stored.row ? [stored.row] : []);
  return { ...stored, row: shown.find(({ id }) => id === taskId) ?? null };
}
