// ─── Recording: plays, downloads or deletes a call’s recording ───────────────

import { format } from 'date-fns';
import type { ReactNode } from 'react';

import { CLIP_MIME } from '#domain/model/audio';
import type { CallRecording } from '#domain/model/callRecording';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useCallRecording } from '../../hooks/recording/useCallRecording';
import { shareMedia } from '../../services/media/shareMedia';
import { perform } from '../../services/server';
import { askUser } from '../../stores/questionStore';
import { showDone } from '../../stores/toastStore';
import { ClipPlayer } from '../audio/ClipPlayer';
import { Pane } from '../ui/Pane';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

function DeleteButton({ callId }: { callId: string }): ReactNode {
  const remove = useAction(async () => {
    const agreed = await askUser({
      title: 'Delete this recording?',
      detail: 'Nobody will be able to hear it again. The call stays in the log.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await perform('deleteRecording', { callId });
    showDone('Recording deleted');
  });

  return (
    <RoundButton
      icon="trash-outline"
      tone="danger"
      label="Delete recording"
      busy={remove.busy}
      onPress={remove.run}
    />
  );
}

function Card({ recording }: { recording: CallRecording }): ReactNode {
  const isAdmin = useAccount().user.role === 'admin';
  const name = `Call ${format(recording.startedAt, 'yyyy-MM-dd HH.mm')}.wav`;
  const download = useAction(() => shareMedia(recording.mediaKey, { name, mime: CLIP_MIME }));

  return (
    <Pane>
      <Stack across>
        <Stack grow>
          <Words kind="strong">Recording</Words>
        </Stack>
        <RoundButton
          icon="download-outline"
          label="Download recording"
          busy={download.busy}
          onPress={download.run}
        />
        {isAdmin && <DeleteButton callId={recording.id} />}
      </Stack>
      <ClipPlayer clip={recording} name="recording" />
      {isAdmin && (
        <Words kind="hint" tone="quiet">
          The change log shows when you listen, download or delete.
        </Words>
      )}
    </Pane>
  );
}

interface CallRecordingCardProps {
  callId: string;
  /** The screen says that recording started, so a missing recording needs a word. */
  expected?: boolean;
}

/** Shows nothing of a recording that the user may not hear. */
export function CallRecordingCard({ callId, expected }: CallRecordingCardProps): ReactNode {
  const { row, loading, failure } = useCallRecording(callId);
  if (row) return <Card recording={row} />;
  if (!expected || loading || failure) return null;

  return (
    <Words kind="hint" tone="quiet" centred>
      No recording of this call is stored.
    </Words>
  );
}
