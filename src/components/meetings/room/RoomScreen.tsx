// ─── Meeting room: the screen ────────────────────────────────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useParticipantCount } from '../../../hooks/meetings/useParticipantCount';
import { changeVisit, wholeMeeting, type Visit } from '../../../stores/meetingStore';
import { TOUCH_TARGET } from '../../../theme/metrics';
import { useIsWide } from '../../../theme/useIsWide';
import { countText } from '../../../utils/countText';
import { AudioRouteControl } from '../../call/AudioRouteControl';
import { Elapsed } from '../../call/Elapsed';
import { LockToggle } from '../../guests/GuestAccess';
import { Scroller } from '../../page/Scroller';
import { Blank } from '../../ui/Blank';
import { Notice } from '../../ui/Notice';
import { RoundButton } from '../../ui/RoundButton';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { ConferenceFacts, JoiningDetails } from '../JoiningDetails';
import { EncryptionToggle } from './EncryptionToggle';
import { ParticipantList } from './ParticipantList';
import { RoomChat } from './RoomChat';
import { MoreControls, RoomControls } from './RoomControls';
import { RoomNotices } from './RoomNotices';
import { RoomPanel } from './RoomPanel';
import { StageFrame } from './StageFrame';
import { VideoStage } from './VideoStage';

export function RoomScreen({ visit, since }: { visit: Visit; since: number }): ReactNode {
  const { id, meeting, userId, isGuest, way, link } = visit;
  const whole = wholeMeeting(visit);
  const count = useParticipantCount(meeting);
  const people = Math.max(1, count ?? 0, visit.attendees.length + visit.callers.length);
  const [panel, setPanel] = useState<'people' | 'chat' | 'options' | null>(null);
  const minimise = (): void => changeVisit(id, { minimised: true });
  const isWide = useIsWide();
  const hasMoreControls = way === 'video' && !isWide;
  const close = (): void => setPanel(null);

  return (
    <StageFrame
      label="Meeting room"
      wide
      title={meeting.title}
      subtitle={
        link === null ? (
          'Connecting…'
        ) : (
          <>
            <Elapsed since={since} /> · {countText(people, 'person', 'people')}
          </>
        )
      }
      back={isGuest ? undefined : { icon: 'chevron-down', label: 'Minimise', onPress: minimise }}
      actions={
        <>
          <AudioRouteControl captioned={false} size={TOUCH_TARGET} style={null} />
          {(whole || hasMoreControls) && (
            <RoundButton
              icon="ellipsis-horizontal"
              tone="ink"
              label="Meeting options"
              onPress={() => setPanel('options')}
            />
          )}
        </>
      }
    >
      <Stack grow style={styles.body}>
        <Stack grow>
          <RoomNotices visit={visit} />
          {way === 'video' && count === 1 && people === 1 && (
            <Notice
              icon="person-add"
              text="Nobody else is here."
              action={whole && { label: 'Invite', run: () => setPanel('options') }}
            />
          )}
          {way === 'video' ? (
            <VideoStage visit={visit} people={people} />
          ) : (
            <Scroller centred>
              <Blank
                icon="people"
                title="Audio conference"
                hint="You hear everybody in the meeting, whether in the app or on a phone."
              />
              {whole && <ConferenceFacts meeting={whole} />}
            </Scroller>
          )}
        </Stack>
        <RoomPanel open={panel === 'people'} title="Participants" onClose={close}>
          <ParticipantList visit={visit} />
        </RoomPanel>
        <RoomPanel open={panel === 'chat'} title="Meeting chat" onClose={close}>
          <RoomChat visit={visit} />
        </RoomPanel>
      </Stack>
      <RoomControls
        visit={visit}
        onPanel={(chosen) => setPanel(chosen === panel ? null : chosen)}
      />

      <Sheet open={panel === 'options'} title="Meeting options" onClose={close}>
        {hasMoreControls && (
          <Stack across>
            <MoreControls visit={visit} onUsed={close} />
          </Stack>
        )}
        {whole?.hostId === userId && <LockToggle meeting={whole} />}
        {whole?.hostId === userId && <EncryptionToggle meeting={whole} onAnswered={close} />}
        {whole && <JoiningDetails meeting={whole} />}
      </Sheet>
    </StageFrame>
  );
}

const styles = StyleSheet.create({ body: { flexDirection: 'row' } });
