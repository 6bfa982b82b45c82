// ─── Ringing back: one of the caller’s tries, with its message ───────────────

import type { ReactNode } from 'react';

import type { Miss } from '#domain/model/ringBack';
import type { Voicemail } from '#domain/model/voicemail';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useMyBoxes } from '../../hooks/voicemail/useMyBoxes';
import { useReadOnceHeard } from '../../hooks/voicemail/useReadOnceHeard';
import { useVoicemail } from '../../hooks/voicemail/useVoicemail';
import { momentText } from '../../utils/timeText';
import { ClipPlayer } from '../audio/ClipPlayer';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { Listeners } from '../voicemail/Listeners';
import { HOW_MISSED } from './ringBackText';

function Player({ voicemail }: { voicemail: Voicemail }): ReactNode {
  useReadOnceHeard(voicemail);
  return <ClipPlayer clip={voicemail} adjustable />;
}

function OwnMessage({ id, isShared }: { id: string; isShared: boolean }): ReactNode {
  const { row: voicemail } = useVoicemail(id);
  if (!voicemail) return null;
  if (voicemail.deleted)
    return (
      <Words kind="hint" tone="quiet">
        The message has been deleted.
      </Words>
    );
  return (
    <>
      <Player voicemail={voicemail} />
      {isShared && <Listeners voicemail={voicemail} />}
    </>
  );
}

function Message({ voicemailId, boxId }: NonNullable<Miss['message']>): ReactNode {
  const { rows: boxes, loading } = useMyBoxes();
  const box = boxes.find(({ id }) => id === boxId);
  if (box) return <OwnMessage id={voicemailId} isShared={box.kind === 'shared'} />;
  return (
    !loading && (
      <Words kind="hint" tone="quiet">
        The message is in a voicemail box that you don’t share.
      </Words>
    )
  );
}

export function MissCard({ miss }: { miss: Miss }): ReactNode {
  const { how, at, lineName, businessE164, message } = miss;
  const { country } = useAccount().company;
  const line = [
    lineName && `For ${lineName}`,
    businessE164 && displayNumber(businessE164, country),
  ].filter(Boolean);

  return (
    <Pane>
      <Stack gap="hair">
        <Words kind="strong">{HOW_MISSED[how]}</Words>
        <Words kind="hint" tone="quiet">{`${momentText(at)}\n${line.join(' · ')}`}</Words>
      </Stack>
      {message && <Message {...message} />}
    </Pane>
  );
}
