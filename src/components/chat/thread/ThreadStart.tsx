// ─── Component: what sits above the oldest message shown ─────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsConnected } from '../../../stores/networkStore';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

export function ThreadStart({ hasMore, onMore }: { hasMore: boolean; onMore(): void }): ReactNode {
  const online = useIsConnected();
  return (
    <Stack centred style={styles.frame}>
      {hasMore && online ? (
        <Button look="link" label="Earlier messages" onPress={onMore} />
      ) : (
        <Words kind="caption" tone="quiet" centred>
          {hasMore ? 'Earlier messages need a connection' : 'The conversation starts here'}
        </Words>
      )}
    </Stack>
  );
}

// One height in every state, so that the messages below it never move.
const styles = StyleSheet.create({ frame: { height: 56 } });
