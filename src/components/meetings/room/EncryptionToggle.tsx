// ─── Meeting room: the host's switch for encryption ──────────────────────────

import type { ReactNode } from 'react';

import type { Meeting } from '#domain/model/meeting';
import { useAction } from '../../../hooks/data/useAction';
import { encryptMeeting } from '../../../services/meetings/hostActions';
import { SwitchRow } from '../../ui/SwitchRow';

export function EncryptionToggle({
  meeting,
  onAnswered,
}: {
  meeting: Meeting;
  onAnswered?: () => void;
}): ReactNode {
  const { run, busy } = useAction(() => encryptMeeting(meeting).then(onAnswered));
  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="Encrypt end-to-end"
      detail={
        meeting.e2eeOn
          ? 'On for the rest of this meeting'
          : 'Only the people in the room can see or hear it'
      }
      on={meeting.e2eeOn}
      disabled={meeting.e2eeOn || busy}
      onChange={() => run()}
    />
  );
}
