// ─── Screen: the Calls tab ───────────────────────────────────────────────────

import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CallsElsewhere } from '../../components/calls/CallsElsewhere';
import { Dialpad } from '../../components/calls/Dialpad';
import { LineBadge } from '../../components/calls/LineBadge';
import { RecentCalls } from '../../components/calls/RecentCalls';
import { TabPage } from '../../components/page/TabPage';
import { Segments } from '../../components/ui/Segments';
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
  useFirstPermissionRequest();

  return (
    <TabPage
      title="Calls"
      actions={<LineBadge />}
      controls={
        <>
          <Segments
            label="Calls"
            segments={SEGMENTS}
            value={current}
            onChange={(segment) =>
              navigation.navigate('Tabs', { screen: 'Calls', params: { segment } })
            }
          />
          <CallsElsewhere />
        </>
      }
    >
      {current === 'keypad' ? (
        <Dialpad key={params?.number} initialNumber={params?.number} />
      ) : (
        <RecentCalls key={current} missedOnly={current === 'missed'} />
      )}
    </TabPage>
  );
}
