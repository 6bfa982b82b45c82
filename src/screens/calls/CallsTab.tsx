// ─── Screen: the Calls tab ───────────────────────────────────────────────────

import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { use, type ReactNode } from 'react';

import { CallsElsewhere } from '../../components/calls/CallsElsewhere';
import { Dialpad } from '../../components/calls/Dialpad';
import { LineBadge } from '../../components/calls/LineBadge';
import { RecentCalls } from '../../components/calls/RecentCalls';
import { TabPage } from '../../components/page/TabPage';
import { BusyQueues } from '../../components/queues/BusyQueues';
import { MissedCalls } from '../../components/ringBack/MissedCalls';
import { OnCallBars } from '../../components/rota/OnCallBars';
import { Segments } from '../../components/ui/Segments';
import { PaneContext } from '../../context/PaneContext';
import { useOpenRingBacks } from '../../hooks/ringBack/useRingBacks';
import { useFirstPermissionRequest } from '../../hooks/ringCheck/useFirstPermissionRequest';
import type { TabParams } from '../../navigation/tabs';

const SEGMENTS = [
  { value: 'keypad', label: 'Dialpad' },
  { value: 'recent', label: 'Recent' },
  { value: 'missed', label: 'Missed' },
] as const;

export function CallsTab(): ReactNode {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Calls'>>();
  const current = SEGMENTS.find(({ value }) => value === params?.segment)?.value ?? 'keypad';
  const waiting = { count: useOpenRingBacks().rows.length, counted: 'to ring back' };
  const pane = use(PaneContext);
  const hasSwitchboard = pane !== null && !pane.opened;
  useFirstPermissionRequest();

  return (
    <TabPage
      title="Calls"
      actions={<LineBadge />}
      bars={<OnCallBars />}
      controls={
        <>
          <Segments
            label="Calls"
            segments={SEGMENTS.map((each) =>
              each.value === 'missed' ? { ...each, ...waiting } : each,
            )}
            value={current}
            onChange={(segment) =>
              navigation.navigate('Tabs', { screen: 'Calls', params: { segment } })
            }
          />
          {!hasSwitchboard && <CallsElsewhere />}
        </>
      }
    >
      {!hasSwitchboard && <BusyQueues />}
      {current === 'keypad' && <Dialpad key={params?.number} initialNumber={params?.number} />}
      {current === 'recent' && <RecentCalls missedOnly={false} />}
      {current === 'missed' && <MissedCalls />}
    </TabPage>
  );
}
