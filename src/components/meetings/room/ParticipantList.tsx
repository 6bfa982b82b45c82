// ─── Meeting room: who is here, and the host's controls ──────────────────────

import type { ReactNode } from 'react';

import { raisedHands } from '#domain/meetings/room';
import type { Attendee, Way } from '#domain/model/meeting';
import { useAction } from '../../../hooks/data/useAction';
import { useAttendees } from '../../../hooks/meetings/useAttendees';
import { muteEverybody, removeAttendee } from '../../../services/meetings/hostActions';
import { perform } from '../../../services/server';
import type { Visit } from '../../../stores/meetingStore';
import { LiveList } from '../../list/LiveList';
import { Button } from '../../ui/Button';
import { Gutters } from '../../ui/Gutters';
import { Monogram } from '../../ui/Monogram';
import { RoundButton } from '../../ui/RoundButton';
import { Row } from '../../ui/Row';
import { isMuted } from './faces';

const WAYS: Record<Way, string> = {
  video: 'In the room',
  audio: 'Audio only',
  phone: 'Dialled in',
};

function HostButtons({ attendee, muted }: { attendee: Attendee; muted: boolean }): ReactNode {
  const { id: attendeeId, meetingId, name, way } = attendee;
  const mute = useAction(() => perform('muteAttendee', { meetingId, attendeeId, muted: !muted }));
  const remove = useAction(removeAttendee);
  // Only its own user turns an app's microphone back on.
  const canChange = !muted || way === 'phone';

  return (
    <>
      {canChange && (
        <RoundButton
          icon={muted ? 'mic-off' : 'mic-outline'}
          label={`${muted ? 'Unmute' : 'Mute'} ${name}`}
          busy={mute.busy}
          onPress={mute.run}
        />
      )}
      <RoundButton
        icon="person-remove-outline"
        tone="danger"
        label={`Remove ${name}`}
        busy={remove.busy}
        onPress={() => remove.run(attendee)}
      />
    </>
  );
}

function ParticipantRow({ visit, attendee }: { visit: Visit; attendee: Attendee }): ReactNode {
  const { hostId } = visit.meeting;
  const isOwn = attendee.id === visit.userId;
  const muted = isMuted(visit, attendee);
  const hands = raisedHands(visit.presences ?? []);
  const place = hands.indexOf(attendee.id) + 1;
  const facts = [
    attendee.id === hostId && 'Host',
    attendee.isGuest && 'Guest',
    WAYS[attendee.way],
    muted && 'Muted',
    place > 0 && (hands.length > 1 ? `Hand up, ${place} of ${hands.length}` : 'Hand up'),
  ];

  return (
    <Row
      title={isOwn ? `${attendee.name} (you)` : attendee.name}
      detail={facts.filter(Boolean).join(' · ')}
      leading={
        <Monogram name={attendee.name} size={40} icon={attendee.userId ? undefined : 'call'} />
      }
      actions={
        hostId === visit.userId &&
        !isOwn && <HostButtons key={attendee.id} attendee={attendee} muted={muted} />
      }
    />
  );
}

export function ParticipantList({ visit }: { visit: Visit }): ReactNode {
  const { meeting, userId } = visit;
  const list = useAttendees(meeting);
  const muteAll = useAction(muteEverybody);

  return (
    <>
      <LiveList
        list={list}
        renderRow={(attendee) => <ParticipantRow visit={visit} attendee={attendee} />}
        empty={{
          icon: 'people-outline',
          title: 'Nobody is connected',
          hint: 'People appear here as they join.',
        }}
      />
      {meeting.hostId === userId && list.rows.length > 1 && (
        <Gutters below>
          <Button
            look="glass"
            icon="mic-off-outline"
            label="Mute all"
            busy={muteAll.busy}
            onPress={() => muteAll.run(meeting.id)}
          />
        </Gutters>
      )}
    </>
  );
}
