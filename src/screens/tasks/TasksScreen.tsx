// ─── Screen: a conversation's tasks ──────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ChatGate } from '../../components/chat/ChatGate';
import { LiveList } from '../../components/list/LiveList';
import { Page } from '../../components/page/Page';
import { TaskRow } from '../../components/tasks/TaskRow';
import { RoundButton } from '../../components/ui/RoundButton';
import { Section } from '../../components/ui/Section';
import { useChat } from '../../context/ChatContext';
import { useTasks, type ShownTask } from '../../hooks/tasks/useTasks';

function TaskList(): ReactNode {
  const { conversation, title } = useChat();
  const navigation = useNavigation();
  const tasks = useTasks();
  const addTask = (): void =>
    navigation.navigate('TaskEditor', { conversationId: conversation.id });

  function renderRow(task: ShownTask, index: number): ReactElement {
    const row = <TaskRow task={task} />;
    const opensGroup = tasks.rows[index - 1]?.done !== task.done;
    return opensGroup ? <Section title={task.done ? 'Done' : 'To do'}>{row}</Section> : row;
  }

  return (
    <Page
      title="Tasks"
      subtitle={title}
      actions={<RoundButton fill="brand" icon="add" label="New task" onPress={addTask} />}
    >
      <LiveList
        list={tasks}
        renderRow={renderRow}
        empty={{
          icon: 'checkbox-outline',
          title: 'No tasks yet',
          hint: 'Add one here, or hold a message and choose Create task.',
          action: { label: 'Add a task', run: addTask },
        }}
      />
    </Page>
  );
}

export function TasksScreen(): ReactNode {
  return (
    <ChatGate>
      <TaskList />
    </ChatGate>
  );
}
