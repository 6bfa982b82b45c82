// ─── Meeting room: the bar of controls, and those that a phone has no room for ───

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../../hooks/data/useAction';
import { canCaptureScreen } from '../../../services/calling/device/screenCapture';
import { shareScreen, stopSharing } from '../../../services/meetings/screenShare';
import { changeVisit, type Visit } from '../../../stores/meetingStore';
import { unreadIds, useRoomMessageStore } from '../../../stores/roomMessageStore';
import { COLUMN, SPACE } from '../../../theme/metrics';
import { useIsWide } from '../../../theme/useIsWide';
import { RoundControl } from '../../call/RoundControl';
import { CountBadge, labelWithCount } from '../../ui/CountBadge';
import { Stack } from '../../ui/Stack';
import { CONTROL_SIZE, DeviceControls, FlipControl } from './DeviceControls';
import { LeaveControl } from './LeaveControl';

interface ControlProps {
  visit: Visit;
  onUsed?: () => void;
}

function ShareControl({ visit, onUsed }: ControlProps): ReactNode {
  const share = useAction(shareScreen);

  function toggle(): void {
    if (visit.screen) stopSharing(visit.id);
    else share.run(visit);
    onUsed?.();
  }

  if (!canCaptureScreen()) return null;
  return (
    <RoundControl
      size={CONTROL_SIZE}
      icon="easel"
      label="Share"
      aria-label="Share screen"
      on={visit.screen !== null}
      busy={share.busy}
      onPress={toggle}
    />
  );
}

function HandControl({ visit: { id, handRaised }, onUsed }: ControlProps): ReactNode {
  function toggle(): void {
    changeVisit(id, { handRaised: !handRaised });
    onUsed?.();
  }

  return (
    <RoundControl
      size={CONTROL_SIZE}
      icon="hand-left"
      label="Raise hand"
      on={handRaised}
      onPress={toggle}
    />
  );
}

function ChatControl({ onPress }: { onPress(): void }): ReactNode {
  const unread = useRoomMessageStore(({ messages }) => unreadIds(messages).length);
  return (
    <View style={styles.chat}>
      <RoundControl
        size={CONTROL_SIZE}
        icon="chatbubble"
        label="Chat"
        aria-label={labelWithCount('Chat', unread)}
        onPress={onPress}
      />
      <CountBadge count={unread} style={styles.unread} />
    </View>
  );
}

/** In the bar of a wide window, and otherwise among the meeting's options. */
export function MoreControls(props: ControlProps): ReactNode {
  return (
    <>
      <FlipControl {...props} />
      <ShareControl {...props} />
      <HandControl {...props} />
    </>
  );
}

export function RoomControls({
  visit,
  onPanel,
}: {
  visit: Visit;
  onPanel(panel: 'people' | 'chat'): void;
}): ReactNode {
  const hasRoomForAll = useIsWide() && visit.way === 'video';
  return (
    <Stack across gap="xs" style={styles.bar}>
      <DeviceControls visit={visit} />
      {hasRoomForAll && <MoreControls visit={visit} />}
      <ChatControl onPress={() => onPanel('chat')} />
      <RoundControl
        size={CONTROL_SIZE}
        icon="people"
        label="People"
        onPress={() => onPanel('people')}
      />
      <LeaveControl visit={visit} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, alignItems: 'flex-start' },
  chat: { flex: 1, flexDirection: 'row' },
  unread: {
    position: 'absolute',
    top: -SPACE.xs,
    left: '50%',
    marginLeft: SPACE.sm,
    pointerEvents: 'none',
  },
});
