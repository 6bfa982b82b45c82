// ─── Queues: those of the user’s that have callers waiting ───────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Queue } from '#domain/model/callHandling';
import { useOwnQueues } from '../../hooks/queues/useOwnQueues';
import { useWaitingCallers, waitingText } from '../../hooks/queues/useWaitingCallers';
import { SPACE } from '../../theme/metrics';
import { Button } from '../ui/Button';

function BusyQueue({ queue }: { queue: Queue }): ReactNode {
  const { navigate } = useNavigation();
  const callers = useWaitingCallers(queue.id);
  if (callers.rows.length === 0) return null;
  return (
    <Button
      look="glass"
      icon="hourglass"
      label={`${waitingText(callers)} in ${queue.name}`}
      accessibilityHint="Shows who is waiting and who is free"
      onPress={() => navigate('MyQueues')}
      style={styles.button}
    />
  );
}

/** One line at most, and none while nobody waits, so that the dialpad keeps its room. */
export function BusyQueues(): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.buttons}
    >
      {useOwnQueues().rows.map((queue) => (
        <BusyQueue key={queue.id} queue={queue} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  buttons: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
  button: { flexGrow: 1, marginVertical: SPACE.xs },
});
