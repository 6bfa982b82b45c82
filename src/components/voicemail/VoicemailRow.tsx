// ─── Component: one voicemail in the list ────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Voicemail } from '#domain/model/voicemail';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../../hooks/contacts/usePartyName';
import { placeCall } from '../../services/calling/placeCall';
import { unsentOf } from '../../services/data/unsent';
import { restoreVoicemail } from '../../services/voicemail/actions';
import { CORNER, SPACE } from '../../theme/metrics';
import { lengthInUnits, momentText } from '../../utils/timeText';
import { CallerMark } from '../calls/CallerMark';
import { RestoreButton } from '../messages/Restoring';
import { returnedText } from '../ringBack/ringBackText';
import { FillLayer } from '../ui/FillLayer';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';
import { listenerNames } from './Listeners';

interface VoicemailRowProps {
  voicemail: Voicemail;
  /** Given for a message in a shared box. */
  boxName?: string;
  onOpen(): void;
}

/** More than the widest row shows, and all that a screen reader should say of each message. */
const FIRST_LINE_WORDS = 25;

function NewTag(): ReactNode {
  return (
    <View style={styles.tag}>
      <FillLayer corner={CORNER.round} />
      <Words kind="tag" tone="onFill" maxFontSizeMultiplier={1.2}>
        New
      </Words>
    </View>
  );
}

export function VoicemailRow({ voicemail, boxName, onOpen }: VoicemailRowProps): ReactNode {
  const { fromE164, fromName, receivedAt, durationSec, read, forwarded } = voicemail;
  const firstLine = voicemail.transcript?.split(' ', FIRST_LINE_WORDS).join(' ');
  const { company } = useAccount();
  const name = useKnownName(fromE164, fromName);
  const caller = name ?? displayNumber(fromE164, company.country);
  const lines = [
    `${momentText(receivedAt)} · ${lengthInUnits(durationSec)}`,
    forwarded ? `Forwarded by ${forwarded.by}` : boxName,
    boxName && voicemail.listeners?.length && `Heard by ${listenerNames(voicemail)}`,
    voicemail.returned && returnedText(voicemail.returned),
  ].filter(Boolean);

  return (
    <Row
      aria-label={[caller, read ? 'read' : 'unread', ...lines, firstLine]
        .filter(Boolean)
        .join(', ')}
      title={caller}
      detail={
        <>
          {firstLine !== undefined && (
            <Words kind="hint" numberOfLines={1}>
              {firstLine}
            </Words>
          )}
          <Words kind="hint" tone="quiet">
            {lines.join('\n')}
          </Words>
        </>
      }
      highlighted={!read}
      leading={
        <View>
          <CallerMark name={caller} number={fromE164} />
          {!read && <NewTag />}
        </View>
      }
      unsent={unsentOf(voicemail, 'deleted')}
      opens={voicemail.id}
      onPress={onOpen}
      actions={
        voicemail.deleted ? (
          <RestoreButton name={caller} onRestore={() => restoreVoicemail(voicemail)} />
        ) : (
          fromE164 !== '' && (
            <RoundButton
              icon="call"
              label={`Call back ${caller}`}
              onPress={() => placeCall(fromE164)}
            />
          )
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'center',
    marginTop: -SPACE.row,
    marginBottom: -SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
  },
});
