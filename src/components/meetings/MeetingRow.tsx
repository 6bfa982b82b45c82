// ─── Meetings: one in the list ───────────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { closureOnArrival } from '#domain/meetings/admission';
import type { Meeting } from '#domain/model/meeting';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { openPreview } from '../../services/meetings/preview';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { MeetingLines, MeetingMark } from './MeetingSummary';

export function MeetingRow({ meeting }: { meeting: Meeting }): ReactNode {
  const navigation = useNavigation();
  const preview = useAction(async () => openPreview(meeting, 'video'));
  const isLive = meeting.state === 'live';
  const isOpen = !closureOnArrival(meeting, useAccount().user.id);

  return (
    <Row
      title={meeting.title}
      leading={<MeetingMark meeting={meeting} />}
      detail={<MeetingLines meeting={meeting} />}
      highlighted={isLive}
      actions={
        isLive &&
        isOpen && <Button label="Join" aria-label={`Join ${meeting.title}`} onPress={preview.run} />
      }
      opens={meeting.id}
      onPress={() => navigation.navigate('Meeting', { meetingId: meeting.id })}
    />
  );
}
