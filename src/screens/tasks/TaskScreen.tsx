// ─── Screen: one task, with its attachments ──────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { memberName } from '#domain/chat/conversations';
import { mayChangeTask } from '#domain/chat/taskRights';
import { ChatGate } from '../../components/chat/ChatGate';
import { Attachments } from '../../components/chat/files/Attachments';
import { RetryButton } from '../../components/chat/RetryButton';
import { MissingPage, wasDeleted } from '../../components/page/MissingPage';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { dueDayOf } from '../../components/tasks/dueText';
import { Button } from '../../components/ui/Button';
import { Fact } from '../../components/ui/Fact';
import { Pane } from '../../components/ui/Pane';
import { RoundButton } from '../../components/ui/RoundButton';
import { Section } from '../../components/ui/Section';
import { UnsentNote } from '../../components/ui/UnsentNote';
import { Words } from '../../components/ui/Words';
import { useChat } from '../../context/ChatContext';
import { useAction } from '../../hooks/data/useAction';
import { useTask, type ShownTask } from '../../hooks/tasks/useTasks';
import { useParams } from '../../navigation/useParams';
import { deleteTask, setTaskDone } from '../../services/tasks/taskChanges';
import { askUser } from '../../stores/questionStore';
import { momentText } from '../../utils/timeText';

function Summary({ task }: { task: ShownTask }): ReactNode {
  const { conversation } = useChat();
  return (
    <Pane>
      <Words kind="heading" selectable>
        {task.title}
      </Words>
      <Fact name="Status" value={task.done ? 'Done' : 'To do'} />
      <Fact
        name="Assignee"
        value={task.assigneeId ? memberName(conversation, task.assigneeId) : 'Nobody yet'}
      />
      <Fact name="Due" value={dueDayOf(task)?.text ?? 'No date'} />
      <Fact name="Added by" value={memberName(conversation, task.authorId)} />
      <Fact name="Added" value={momentText(task.createdAt)} />
      {task.unsent && <RetryButton unsent={task.unsent} />}
      <UnsentNote unsent={task.unsent ?? task.unsentTick} />
    </Pane>
  );
}

function TaskPage(): ReactNode {
  const params = useParams<'Task'>();
  const chat = useChat();
  const navigation = useNavigation();
  const { row: task, ...status } = useTask(params.taskId);
  const tick = useAction((done: boolean) => setTaskDone(chat, params.taskId, done));

  const remove = useAction(async () => {
    const agreed = await askUser({
      title: 'Delete this task?',
      detail: 'It disappears for everyone, with its attachments.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    navigation.goBack();
    await deleteTask(chat, params.taskId);
  });

  if (!task) return <MissingPage title="Task" status={status} empty={wasDeleted('task')} />;
  const mayChange = mayChangeTask(chat.userId, task, chat.conversation) && !task.unsent;

  return (
    <Page
      title="Task"
      subtitle={chat.title}
      actions={
        mayChange && (
          <RoundButton
            icon="create-outline"
            label="Edit task"
            onPress={() => navigation.navigate('TaskEditor', params)}
          />
        )
      }
      footer={
        <Button
          look={task.done ? 'glass' : 'primary'}
          icon={task.done ? 'arrow-undo-outline' : 'checkmark'}
          label={task.done ? 'Reopen' : 'Mark as done'}
          disabled={Boolean(task.unsent?.failure)}
          onPress={() => tick.run(!task.done)}
        />
      }
    >
      <Scroller>
        <Summary task={task} />
        {task.files.length > 0 && (
          <Section title="Attachments">
            <Pane>
              <Attachments files={task.files} />
            </Pane>
          </Section>
        )}
        {mayChange && (
          <Button look="caution" icon="trash-outline" label="Delete task" onPress={remove.run} />
        )}
      </Scroller>
    </Page>
  );
}

export function TaskScreen(): ReactNode {
  return (
    <ChatGate>
      <TaskPage />
    </ChatGate>
  );
}
