// ─── Meeting room: the screen ────────────────────────────────────────────────

import { useState, type ReactNode } from 'react';

import { useParticipantCount } from '../../../hooks/meetings/useParticipantCount';
import { useIsOnCall } from '../../../stores/callStore';
import { changeVisit, wholeMeeting, type Visit } from '../../../stores/meetingStore';
import { COLUMN, TOUCH_TARGET } from '../../../theme/metrics';
import { countText } from '../../../utils/countText';
import { AudioRouteControl } from '../../call/AudioRouteControl';
import { Elapsed } from '../../call/Elapsed';
import { QualityPill } from '../../call/QualityPill';
import { RoundControl } from '../../call/RoundControl';
import { Scroller } from '../../page/Scroller';
import { Blank } from '../../ui/Blank';
import { Notice } from '../../ui/Notice';
import { RoundButton } from '../../ui/RoundButton';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { ConferenceFacts, JoiningDetails } from '../JoiningDetails';
import { CameraLimitNotice } from './CameraLimitNotice';
import { CONTROL_SIZE, DeviceControls } from './DeviceControls';
import { DeviceNotices } from './DeviceNotices';
import { EncryptionBanner } from './EncryptionBanner';
import { EncryptionToggle } from './EncryptionToggle';
import { LeaveControl } from './LeaveControl';
import { ParticipantList } from './ParticipantList';
import { StageFrame } from './StageFrame';
import { TileGrid } from './TileGrid';

function RoomNotices({ visit }: { visit: Visit }): ReactNode {
  const { id, meeting, way, link, paused } = visit;
  const isOnCall = useIsOnCall();
  const resume = { label: 'Resume', run: () => changeVisit(id, { paused: false }) };
  return (
    <>
      {meeting.e2eeOn && <EncryptionBanner visit={visit} />}
      {way === 'video' && !meeting.e2eeOn && <CameraLimitNotice visit={visit} />}
      {(link === 'poor' || link === 'reconnecting') && (
        <Stack centred>
          <QualityPill link={link} />
        </Stack>
      )}
      {paused && (
        <Notice
          icon="pause"
          text="The meeting is on hold for your call."
          action={isOnCall ? undefined : resume}
        />
      )}
      <DeviceNotices visit={visit} />
    </>
  );
}

export function RoomScreen({ visit, since }: { visit: Visit; since: number }): ReactNode {
  const { id, meeting, userId, way, link } = visit;
  const whole = wholeMeeting(visit);
  const count = useParticipantCount(meeting);
  const people = Math.max(1, count ?? 0, visit.attendees.length);
  const [sheet, setSheet] = useState<'people' | 'options' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <StageFrame
      label="Meeting room"
      wide={way === 'video'}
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
      back={{
        icon: 'chevron-down',
        label: 'Minimise',
        onPress: () => changeVisit(id, { minimised: true }),
      }}
      actions={
        <>
          <AudioRouteControl captioned={false} size={TOUCH_TARGET} style={null} />
          <RoundButton
            icon="ellipsis-horizontal"
            tone="ink"
            label="Meeting options"
            onPress={() => setSheet('options')}
          />
        </>
      }
    >
      <RoomNotices visit={visit} />
      {way === 'video' && count === 1 && people === 1 && (
        <Notice
          icon="person-add"
          text="Nobody else is here yet."
          action={{ label: 'Invite', run: () => setSheet('options') }}
        />
      )}
      {way === 'video' ? (
        <TileGrid visit={visit} />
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
      <Stack across gap="xs" style={COLUMN}>
        <DeviceControls visit={visit} />
        <RoundControl
          size={CONTROL_SIZE}
          icon="people"
          label="People"
          onPress={() => setSheet('people')}
        />
        <LeaveControl visit={visit} />
      </Stack>

      <Sheet tall open={sheet === 'people'} title="Participants" onClose={close}>
        <ParticipantList visit={visit} />
      </Sheet>
      <Sheet open={sheet === 'options'} title="Meeting options" onClose={close}>
        {whole?.hostId === userId && <EncryptionToggle meeting={whole} onAnswered={close} />}
        {whole && <JoiningDetails meeting={whole} />}
      </Sheet>
    </StageFrame>
  );
}
