// ─── Meeting room: a look at yourself before joining ─────────────────────────

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useParticipantCount } from '../../../hooks/meetings/useParticipantCount';
import { join, offersAudio } from '../../../services/meetings/joining';
import { leave } from '../../../services/meetings/leaving';
import type { Visit } from '../../../stores/meetingStore';
import { countText } from '../../../utils/countText';
import { failureMessage } from '../../../utils/failure';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { DeviceControls, FlipControl } from './DeviceControls';
import { DeviceNotices } from './DeviceNotices';
import { ownFace } from './faces';
import { StageFrame } from './StageFrame';
import { Tile } from './Tile';

function companyText(count: number | undefined): string {
  if (count === undefined) return 'In progress';
  return count === 0 ? 'Nobody is here yet' : `${countText(count, 'person is', 'people are')} here`;
}

export function PreviewScreen({ visit }: { visit: Visit }): ReactNode {
  const { id, meeting, way } = visit;
  const count = useParticipantCount(meeting);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (chosen: Visit['way']) => join(id, chosen),
  });
  const isFull = offersAudio(error);

  return (
    <StageFrame
      label="Meeting preview"
      title={meeting.title}
      subtitle={companyText(count)}
      back={{ icon: 'close', label: 'Close', onPress: () => leave(id) }}
    >
      <Tile face={ownFace(visit)} />
      <DeviceNotices visit={visit} />
      {meeting.e2eeOn && (
        <Notice tone="success" icon="lock-closed" text="You’ll join with end-to-end encryption." />
      )}
      {error && <Notice tone="danger" text={failureMessage(error)} />}
      <Stack across>
        <DeviceControls visit={visit} />
        {way === 'video' && <FlipControl visit={visit} />}
      </Stack>
      <Button
        look={isFull ? 'glass' : undefined}
        icon={way === 'video' ? 'videocam' : 'call'}
        label={isFull ? 'Try the room again' : 'Join now'}
        busy={isPending}
        onPress={() => mutate(way)}
      />
      {isFull && (
        <Button icon="call" label="Join the audio conference" onPress={() => mutate('audio')} />
      )}
    </StageFrame>
  );
}
