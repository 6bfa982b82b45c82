// ─── Screen: who is waiting and who is free in the user’s queues ─────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveList } from '../../components/list/LiveList';
import { Page } from '../../components/page/Page';
import { QueueMembers } from '../../components/queues/QueueMembers';
import { WaitingCallers } from '../../components/queues/WaitingCallers';
import type { BlankProps } from '../../components/ui/Blank';
import { Stack } from '../../components/ui/Stack';
import { useOwnQueues } from '../../hooks/queues/useOwnQueues';
import { SPACE } from '../../theme/metrics';

const NO_QUEUES: BlankProps = {
  icon: 'people-outline',
  title: 'You’re not in a queue',
  hint: 'Your admin can add you to one.',
};

export function MyQueuesScreen(): ReactNode {
  return (
    <Page title="My queues">
      <LiveList
        list={useOwnQueues()}
        renderRow={(queue) => (
          <Stack gap="xs" style={styles.queue}>
            <WaitingCallers queue={queue} />
            <QueueMembers queue={queue} />
          </Stack>
        )}
        empty={NO_QUEUES}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ queue: { paddingBottom: SPACE.lg } });
