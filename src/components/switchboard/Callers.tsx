// ─── Switchboard: callers waiting, parked and to ring back ───────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCallsElsewhere } from '../../hooks/calls/useCallsElsewhere';
import { useOpenRingBacks } from '../../hooks/ringBack/useRingBacks';
import { useWatchedQueues } from '../../hooks/switchboard/useWatchedQueues';
import { setMinimised } from '../../stores/callStore';
import { useIsConnected } from '../../stores/networkStore';
import { SPACE } from '../../theme/metrics';
import { OtherPhonesCards, ParkedCard } from '../calls/CallsElsewhere';
import { WaitingCallers } from '../queues/WaitingCallers';
import { RingBackRow } from '../ringBack/RingBackRow';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';

const MOST_RING_BACKS = 5;

function Queues(): ReactNode {
  const { rows, hasMore, loadMore } = useWatchedQueues();
  if (rows.length === 0) return null;
  return (
    <Section title="Waiting">
      {rows.map((queue) => (
        <WaitingCallers key={queue.id} queue={queue} />
      ))}
      {hasMore && <Button look="link" label="More queues" onPress={loadMore} />}
    </Section>
  );
}

function RingBacks(): ReactNode {
  const { navigate } = useNavigation();
  const { rows, loading, failure } = useOpenRingBacks();
  const whenClear = loading || rows.length > 0 ? undefined : 'Nobody is waiting for a call.';

  function seeAll(): void {
    setMinimised(true);
    navigate('Tabs', { screen: 'Calls', params: { segment: 'missed' } });
  }

  return (
    <Section title="To ring back" hint={failure?.message ?? whenClear}>
      {rows.slice(0, MOST_RING_BACKS).map((entry) => (
        <RingBackRow key={entry.id} entry={entry} />
      ))}
      {rows.length > MOST_RING_BACKS && (
        <Button look="link" label="See them all" onPress={seeAll} />
      )}
    </Section>
  );
}

export function Callers(): ReactNode {
  const { parked, count } = useCallsElsewhere();
  const whenNoneParked = useIsConnected()
    ? 'Nobody is parked. Park a call from its More button.'
    : 'Parked calls show when you’re back online.';

  return (
    <ScrollView
      role="region"
      aria-label="Callers"
      tabIndex={0}
      contentContainerStyle={styles.sections}
    >
      {count > parked.length && (
        <Section title="On other phones">
          <OtherPhonesCards />
        </Section>
      )}
      <Section title="Parked" hint={parked.length === 0 ? whenNoneParked : undefined}>
        {parked.map((call) => (
          <ParkedCard key={call.callId} call={call} />
        ))}
      </Section>
      <Queues />
      <RingBacks />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.row, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
