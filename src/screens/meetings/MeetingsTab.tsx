// ─── Screen: the Meetings tab ────────────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveList } from '../../components/list/LiveList';
import { JoinByIdSheet } from '../../components/meetings/JoinByIdSheet';
import { MeetingRow } from '../../components/meetings/MeetingRow';
import { TabPage } from '../../components/page/TabPage';
import type { BlankProps } from '../../components/ui/Blank';
import { Pane } from '../../components/ui/Pane';
import { RoundButton } from '../../components/ui/RoundButton';
import { Segments, type Segment } from '../../components/ui/Segments';
import { Stack } from '../../components/ui/Stack';
import { useAction } from '../../hooks/data/useAction';
import { useMeetings, type Period } from '../../hooks/meetings/useMeetings';
import { meetNow } from '../../services/meetings/meetNow';

const PERIODS: Segment<Period>[] = [
  { value: 'coming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY: Record<Period, BlankProps> = {
  coming: {
    icon: 'calendar-outline',
    title: 'Nothing planned',
    hint: 'Start a meeting now, or schedule one and invite colleagues and guests.',
  },
  past: {
    icon: 'time-outline',
    title: 'No past meetings',
    hint: 'Meetings move here once they have ended.',
  },
};

function WaysToMeet(): ReactNode {
  const navigation = useNavigation();
  const [joining, setJoining] = useState(false);
  const start = useAction(() => meetNow());
  const look = { captioned: true, size: 56, style: styles.way };

  return (
    <Pane style={styles.ways}>
      <RoundButton {...look} fill="brand" icon="videocam" label="Start now" onPress={start.run} />
      <RoundButton
        {...look}
        icon="enter-outline"
        label="Join by ID"
        onPress={() => setJoining(true)}
      />
      <RoundButton
        {...look}
        icon="calendar-outline"
        label="Schedule"
        onPress={() => navigation.navigate('PlanMeeting')}
      />
      {joining && <JoinByIdSheet onClose={() => setJoining(false)} />}
    </Pane>
  );
}

export function MeetingsTab(): ReactNode {
  const [period, setPeriod] = useState<Period>('coming');
  const meetings = useMeetings(period);

  return (
    <TabPage
      title="Meetings"
      controls={
        <Stack>
          <WaysToMeet />
          <Segments<Period> label="Period" segments={PERIODS} value={period} onChange={setPeriod} />
        </Stack>
      }
    >
      <LiveList
        key={period}
        list={meetings}
        renderRow={(meeting) => <MeetingRow meeting={meeting} />}
        empty={EMPTY[period]}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ ways: { flexDirection: 'row' }, way: { flex: 1 } });
