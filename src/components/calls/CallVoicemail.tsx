// ─── Calls: the way from a call to the message that it left ──────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CallEventOf } from '#domain/model/callEvent';
import { useMyBoxes } from '../../hooks/voicemail/useMyBoxes';
import { useVoicemail } from '../../hooks/voicemail/useVoicemail';
import { lengthInUnits } from '../../utils/timeText';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';

function MessageRow({ voicemailId }: { voicemailId: string }): ReactNode {
  const navigation = useNavigation();
  const { row: voicemail } = useVoicemail(voicemailId);
  if (!voicemail || voicemail.deleted) return null;

  const length = lengthInUnits(voicemail.durationSec);
  return (
    <Row
      icon="play"
      title="Listen to the voicemail"
      detail={voicemail.read ? length : `New · ${length}`}
      highlighted={!voicemail.read}
      trailing={<Glyph name="chevron-forward" tone="quiet" />}
      onPress={() => navigation.navigate('Voicemail', { voicemailId })}
    />
  );
}

/** Nothing for a message in a box that is not the user's, such as one that they left. */
export function CallVoicemail({ message }: { message: CallEventOf<'messageLeft'> }): ReactNode {
  const isOwn = useMyBoxes().rows.some(({ id }) => id === message.boxId);
  return isOwn && <MessageRow voicemailId={message.voicemailId} />;
}
