// ─── Screen: the tasks given to the user, in all conversations ───────────────

import type { ReactNode } from 'react';

import { LiveList } from '../../components/list/LiveList';
import { Page } from '../../components/page/Page';
import { OwnTasks } from '../../components/tasks/OwnTasks';
import { useAccount } from '../../context/AccountContext';
import { useConversations } from '../../hooks/chat/useConversations';
import { useLingering } from '../../hooks/data/useLingering';

export function MyTasksScreen(): ReactNode {
  const userId = useAccount().user.id;
  const conversations = useConversations();
  const rows = useLingering(conversations.rows, ({ assigneeIds = [] }) =>
    assigneeIds.includes(userId),
  );

  return (
    <Page title="My tasks">
      <LiveList
        list={{ ...conversations, rows }}
        renderRow={(conversation) => <OwnTasks key={conversation.id} conversation={conversation} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'Nothing to do',
          hint: 'Tasks that you’re given in any chat will be listed here.',
        }}
      />
    </Page>
  );
}
