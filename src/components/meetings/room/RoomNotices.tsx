// ─── Meeting room: the notices above the stage ──────────────────────────────

import type { ReactNode } from 'react';

import { raisedHands } from '#domain/meetings/room';
import { stopSharing } from '../../../services/meetings/screenShare';
import { useIsOnCall } from '../../../stores/callStore';
import { changeVisit, type Visit } from '../../../stores/meetingStore';
import { countText } from '../../../utils/countText';
import { QualityPill } from '../../call/QualityPill';
import { WaitingList } from '../../guests/WaitingList';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { CameraLimitNotice } from './CameraLimitNotice';
import { DeviceNotices } from './DeviceNotices';
import { EncryptionBanner } from './EncryptionBanner';
import { markedName } from './faces';

function HandsNotice({ visit }: { visit: Visit }): ReactNode {
  const { id, userId, attendees, presences, handRaised } = visit;
  const hands = raisedHands(presences ?? []);
  if (handRaised) {
    const ahead = hands.indexOf(userId);
    return (
      <Notice
        icon="hand-left"
        text={
          ahead > 0
            ? `Your hand is up, after ${countText(ahead, 'other', 'others')}.`
            : 'Your hand is up.'
        }
        action={{ label: 'Lower', run: () => changeVisit(id, { handRaised: false }) }}
      />
    );
  }

  const first = attendees.find((attendee) => attendee.id === hands[0]);
  if (!first || first.id === userId) return null;
  const rest =
    hands.length > 1 ? `and ${countText(hands.length - 1, 'other', 'others')} have` : 'has';
  return <Notice icon="hand-left" text={`${markedName(first)} ${rest} a hand up.`} />;
}

export function RoomNotices({ visit }: { visit: Visit }): ReactNode {
  const { id, meeting, way, link, paused, screen } = visit;
  const isOnCall = useIsOnCall();
  const resume = { label: 'Resume', run: () => changeVisit(id, { paused: false }) };
  return (
    <>
      {!visit.isGuest && <WaitingList meeting={meeting} />}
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
      {screen && (
        <Notice
          tone="success"
          icon="easel"
          text="You’re sharing your screen, in place of your camera."
          action={{ label: 'Stop sharing', run: () => stopSharing(id) }}
        />
      )}
      {way === 'video' && <HandsNotice visit={visit} />}
      <DeviceNotices visit={visit} />
    </>
  );
}
