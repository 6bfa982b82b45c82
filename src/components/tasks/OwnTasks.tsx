// ─── Component: the user's open tasks in one conversation ────────────────────

import type { ReactNode } from 'react';

import type { Conversation } from '#domain/model/chat';
import { useAccount } from '../../context/AccountContext';
import { ChatContext } from '../../context/ChatContext';
import { useLingering } from '../../hooks/data/useLingering';
import { useOwnTasks } from '../../hooks/tasks/useTasks';
import { envelopeFor } from '../../services/chat/chat';
import { Pending } from '../list/Pending';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { TaskRow } from './TaskRow';

function Tasks(): ReactNode {
  const tasks = useOwnTasks();
  const shown = useLingering(tasks.rows, ({ done }) => !done).sort(
    (a, b) => b.createdAt - a.createdAt,
  );

  if (shown.length === 0) {
    return (
      <Pending
        status={tasks}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'All done',
          hint: 'You have no open task here.',
        }}
      />
    );
  }
  return (
    <>
      {shown.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {tasks.hasMore && shown.length === tasks.rows.length && (
        <Button look="link" label="Show more" onPress={tasks.loadMore} />
      )}
    </>
  );
}

export function OwnTasks({ conversation }: { conversation: Conversation }): ReactNode {
  const chat = { ...envelopeFor(useAccount().user.id, conversation), conversation };
  return (
    <ChatContext value={chat}>
      <Section title={chat.title}>
        <Tasks />
      </Section>
    </ChatContext>
  );
}
