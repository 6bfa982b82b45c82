// ─── Screen: add or change a task ────────────────────────────────────────────

import { useState, type ReactNode } from 'react';

import { shortened } from '#domain/chat/previews';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import { MAX_TASK_TITLE_LENGTH, messagesOf } from '#domain/model/chat';
import { ChatGate } from '../../components/chat/ChatGate';
import { MissingPage, wasDeleted } from '../../components/page/MissingPage';
import { TaskForm, type TaskValues } from '../../components/tasks/TaskForm';
import { useChat } from '../../context/ChatContext';
import { useListedRow } from '../../hooks/chat/useListedRow';
import { useMessages } from '../../hooks/chat/useMessages';
import { useTask } from '../../hooks/tasks/useTasks';
import { useParams } from '../../navigation/useParams';

const BLANK: TaskValues = { title: '', assigneeId: null, due: null, files: [] };

function ExistingTask({ taskId }: { taskId: string }): ReactNode {
  const { row, ...status } = useTask(taskId);
  if (!row) return <MissingPage title="Task" status={status} empty={wasDeleted('task')} />;
  const { title, assigneeId, due, files } = row;
  return <TaskForm taskId={taskId} initial={{ title, assigneeId, due, files }} />;
}

/** It starts with the message's words and files, assigned to the member that it mentions. */
function TaskFromMessage({ messageId }: { messageId: string }): ReactNode {
  const { conversation, place } = useChat();
  const { row, ...status } = useListedRow(useMessages().rows, messagesOf(place), messageId);
  // Held on to, so that the form outlives the message's deletion.
  const [message, setMessage] = useState(row);
  if (row && !message) setMessage(row);
  if (!message && status.loading) {
    return <MissingPage title="New task" status={status} empty={wasDeleted('message')} />;
  }
  if (!message) return <TaskForm initial={BLANK} />;

  const { text, mentions, files } = wellFormedMessage(message);
  const assigneeId = mentions.find(({ id }) => conversation.memberIds.includes(id))?.id ?? null;
  const title = shortened(text, MAX_TASK_TITLE_LENGTH);
  return <TaskForm initial={{ ...BLANK, title, assigneeId, files }} />;
}

function Editor(): ReactNode {
  const { taskId, messageId, title = '' } = useParams<'TaskEditor'>();
  if (taskId) return <ExistingTask taskId={taskId} />;
  if (messageId) return <TaskFromMessage messageId={messageId} />;
  return <TaskForm initial={{ ...BLANK, title }} />;
}

export function TaskEditorScreen(): ReactNode {
  return (
    <ChatGate>
      <Editor />
    </ChatGate>
  );
}
