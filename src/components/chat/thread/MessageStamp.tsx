// ─── Component: a message's time, and how far it has got ─────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThreadMessage } from '../../../services/chat/thread';
import { clockText } from '../../../utils/timeText';
import { Glyph } from '../../ui/Glyph';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

interface MessageStampProps {
  message: ThreadMessage;
  own: boolean;
  read: boolean;
}

const TICKS = {
  Sending: { name: 'time-outline', tone: 'quiet' },
  Sent: { name: 'checkmark', tone: 'quiet' },
  Read: { name: 'checkmark-done', tone: 'accent' },
} as const;

function Ticks({ stage }: { stage: keyof typeof TICKS }): ReactNode {
  return (
    <View role="img" aria-label={stage}>
      <Glyph {...TICKS[stage]} size={16} />
    </View>
  );
}

export function MessageStamp({ message, own, read }: MessageStampProps): ReactNode {
  const { unsent, edited, sentAt } = message;
  if (unsent?.failure) return null;

  const arrived = read ? 'Read' : 'Sent';
  return (
    <Stack across gap="xs" style={styles.stamp}>
      <Words kind="caption" tone={own ? 'quiet' : 'onFill'}>
        {edited && 'Edited · '}
        {unsent?.state === 'waiting' ? 'Queued' : clockText(sentAt)}
      </Words>
      {own && <Ticks stage={unsent ? 'Sending' : arrived} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ stamp: { marginLeft: 'auto', minHeight: 18 } });
