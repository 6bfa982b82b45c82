// ─── Component: who left a message, its player and its facts ─────────────────

import type { ReactNode } from 'react';

import type { Voicemail } from '#domain/model/voicemail';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../../hooks/contacts/usePartyName';
import { boxLabel, useMyBoxes } from '../../hooks/voicemail/useMyBoxes';
import { useReadOnceHeard } from '../../hooks/voicemail/useReadOnceHeard';
import { restoreVoicemail } from '../../services/voicemail/actions';
import { lengthInUnits, momentText } from '../../utils/timeText';
import { CallerMark } from '../calls/CallerMark';
import { ClipPlayer } from '../audio/ClipPlayer';
import { PlaybackOptions } from '../audio/PlaybackOptions';
import { SaveCustomerButton } from '../customers/SaveCustomerButton';
import { FollowUp } from '../history/FollowUp';
import { DeletedNotice } from '../messages/Restoring';
import { Scroller } from '../page/Scroller';
import { ReturnedNote } from '../ringBack/ReturnedNote';
import { Fact } from '../ui/Fact';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { Listeners } from './Listeners';
import { Transcript } from './Transcript';
import { VoicemailActions } from './VoicemailActions';

export function VoicemailDetail({ voicemail }: { voicemail: Voicemail }): ReactNode {
  const { boxId, fromE164, fromName, receivedAt, durationSec, forwarded } = voicemail;
  const number = displayNumber(fromE164, useAccount().company.country);
  const name = useKnownName(fromE164, fromName);
  const box = useMyBoxes().rows.find((mine) => mine.id === boxId);
  useReadOnceHeard(voicemail);

  return (
    <Scroller>
      {voicemail.deleted && <DeletedNotice onRestore={() => restoreVoicemail(voicemail)} />}
      <Stack centred gap="xs">
        <CallerMark name={name ?? number} number={fromE164} size={84} />
        <Words kind="heading" centred selectable>
          {name ?? number}
        </Words>
        {name !== null && (
          <Words tone="quiet" selectable>
            {number}
          </Words>
        )}
        <ReturnedNote returned={voicemail.returned} centred />
      </Stack>
      <Pane>
        <ClipPlayer clip={voicemail} adjustable />
        <PlaybackOptions />
      </Pane>
      <VoicemailActions voicemail={voicemail} />
      {voicemail.transcript !== undefined && <Transcript text={voicemail.transcript} />}
      <SaveCustomerButton number={fromE164} name={fromName} />
      <FollowUp
        kind="voicemail"
        number={fromE164}
        name={fromName}
        at={forwarded?.leftAt ?? receivedAt}
      />
      <Pane>
        <Fact name="Date" value={momentText(forwarded?.leftAt ?? receivedAt)} />
        {forwarded && <Fact name="Forwarded by" value={forwarded.by} />}
        {box && <Fact name="Box" value={boxLabel(box)} />}
        {box?.kind === 'shared' && <Listeners voicemail={voicemail} />}
        <Fact name="Length" value={lengthInUnits(durationSec)} />
      </Pane>
    </Scroller>
  );
}
