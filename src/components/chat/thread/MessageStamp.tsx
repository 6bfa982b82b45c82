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
  Delivered: { name: 'checkmark-done', tone: 'quiet' },
  Read: { name: 'checkmark-done', tone: 'accent' },
} as const;

export interface StampProps {
  own: boolean;
  words: string;
  /** Shown on the user's own side only. */
  stage?: keyof typeof TICKS;
}

export function Stamp({ own, words, stage }: StampProps): ReactNode {
  return (
    <Stack across gap="xs" style={styles.stamp}>
      <Words kind="caption" tone={own ? 'quiet' : 'onFill'} style={styles.words}>
        {words}
      </Words>
      {own && stage && (
        <View role="img" aria-label={stage}>
          <Glyph {...TICKS[stage]} size={16} />
        </View>
      )}
    </Stack>
  );
}

export function MessageStamp({ message, own, read }: MessageStampProps): ReactNode {
  const { unsent, edited, sentAt } = message;
  if (unsent?.failure) return null;

  const arrived = read ? 'Read' : 'Sent';
  const time = unsent?.state === 'waiting' ? 'Queued' : clockText(sentAt);
  return (
    <Stamp
      own={own}
      words={edited ? `Edited · ${time}` : time}
      stage={unsent ? 'Sending' : arrived}
    />
  );
}

const styles = StyleSheet.create({
  stamp: { marginLeft: 'auto', minHeight: 18, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
