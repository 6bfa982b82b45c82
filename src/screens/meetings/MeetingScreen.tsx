// ─── Screen: one meeting, and where its link leads ───────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { closureOnArrival, CLOSURES } from '#domain/meetings/admission';
import { afterSkipping, isStillToCome } from '#domain/meetings/sittings';
import type { Meeting } from '#domain/model/meeting';
import { LockToggle } from '../../components/guests/GuestAccess';
import { WaitingList } from '../../components/guests/WaitingList';
import { Pending } from '../../components/list/Pending';
import { InviteeRow } from '../../components/meetings/InviteeRow';
import { JoiningDetails } from '../../components/meetings/JoiningDetails';
import { MeetingLines, MeetingMark } from '../../components/meetings/MeetingSummary';
import { NO_MEETING } from '../../components/meetings/meetingText';
import { EncryptionToggle } from '../../components/meetings/room/EncryptionToggle';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Pane } from '../../components/ui/Pane';
import { RoundButton } from '../../components/ui/RoundButton';
import { Section } from '../../components/ui/Section';
import { Stack } from '../../components/ui/Stack';
import { Words } from '../../components/ui/Words';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useNowAcross } from '../../hooks/data/useNowAcross';
import { useMeeting } from '../../hooks/meetings/useMeeting';
import { useParams } from '../../navigation/useParams';
import { cancelMeeting, endMeeting, skipOccurrence } from '../../services/meetings/hostActions';
import { openPreview } from '../../services/meetings/preview';
import { useMeetingStore, type Visit } from '../../stores/meetingStore';

function Heading({ meeting }: { meeting: Meeting }): ReactNode {
  return (
    <Pane>
      <Stack across>
        <MeetingMark meeting={meeting} size={56} />
        <Stack grow gap="hair">
          <Words kind="heading">{meeting.title}</Words>
          <MeetingLines meeting={meeting} />
        </Stack>
      </Stack>
    </Pane>
  );
}

function Invited({ meeting }: { meeting: Meeting }): ReactNode {
  const { invitees, invitedGuests = [] } = meeting;
  if (invitees.length + invitedGuests.length === 0) return null;
  return (
    <Section title="Invited">
      {invitees.map(({ id, name }) => (
        <InviteeRow key={id} name={name} />
      ))}
      {invitedGuests.map((guest) => (
        <InviteeRow key={guest.email} {...guest} />
      ))}
    </Section>
  );
}

function HostSection({ meeting }: { meeting: Meeting }): ReactNode {
  const end = useAction(() => endMeeting(meeting));
  const skip = useAction(() => skipOccurrence(meeting));
  const cancel = useAction(() => cancelMeeting(meeting));
  const now = useNowAcross(meeting.listedAt);
  const hasBegun = meeting.state === 'live' || meeting.startsAt === null || meeting.listedAt <= now;
  return (
    <Section title="Host">
      <LockToggle meeting={meeting} />
      <EncryptionToggle meeting={meeting} />
      {hasBegun && <Button look="caution" label="End meeting" busy={end.busy} onPress={end.run} />}
      {afterSkipping(meeting, now) && (
        <Button look="glass" label="Skip the next one" busy={skip.busy} onPress={skip.run} />
      )}
      {isStillToCome(meeting, now) && (
        <Button look="caution" label="Cancel meeting" busy={cancel.busy} onPress={cancel.run} />
      )}
    </Section>
  );
}

function OpenMeeting({ meeting }: { meeting: Meeting }): ReactNode {
  const navigation = useNavigation();
  const isHost = useAccount().user.id === meeting.hostId;
  const isInIt = useMeetingStore(({ visit }) => visit?.meeting.id === meeting.id);
  const preview = useAction(async (way: Visit['way']) => openPreview(meeting, way));
  const edit = (): void => navigation.navigate('PlanMeeting', { meetingId: meeting.id });

  return (
    <Page
      title="Meeting"
      actions={isHost && <RoundButton icon="create-outline" label="Edit" onPress={edit} />}
      footer={
        <Button
          icon="videocam"
          label={isInIt ? 'Return to meeting' : 'Join meeting'}
          onPress={() => preview.run('video')}
        />
      }
    >
      <Scroller>
        <Heading meeting={meeting} />
        {!isInIt && <WaitingList meeting={meeting} />}
        <JoiningDetails meeting={meeting} />
        {!meeting.e2eeOn && !isInIt && (
          <Button
            look="glass"
            icon="call-outline"
            label="Join with audio only"
            onPress={() => preview.run('audio')}
          />
        )}
        <Invited meeting={meeting} />
        {isHost && <HostSection meeting={meeting} />}
      </Scroller>
    </Page>
  );
}

export function MeetingScreen(): ReactNode {
  const { user } = useAccount();
  const stored = useMeeting(useParams<'Meeting'>().meetingId);
  const meeting = stored.row;
  const closure = meeting && closureOnArrival(meeting, user.id);
  if (meeting && !closure) return <OpenMeeting meeting={meeting} />;

  return (
    <Page title="Meeting">
      {meeting && closure ? (
        <Scroller>
          <Heading meeting={meeting} />
          <Notice text={meeting.cancelled ? 'This meeting was cancelled.' : CLOSURES[closure]} />
          <Invited meeting={meeting} />
        </Scroller>
      ) : (
        <Pending status={stored} empty={NO_MEETING} />
      )}
    </Page>
  );
}
