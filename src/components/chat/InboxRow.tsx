// ─── Component: a conversation or a text thread, as its list shows it ────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MOST_SCALE } from '../../theme/typography';
import { briefMomentText } from '../../utils/timeText';
import { CountBadge, labelWithCount } from '../ui/CountBadge';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

const FLAG_TONES = {
  'Not sent': 'danger',
  'Not delivered': 'danger',
  'Not confirmed': 'danger',
  Queued: 'warning',
  Draft: 'accent',
} as const;

export interface InboxPreview {
  flag?: keyof typeof FLAG_TONES;
  gist: string;
}

interface InboxRowProps extends InboxPreview {
  title: string;
  avatar: ReactNode;
  footnote?: string;
  activeAt: number;
  unreadCount: number;
  muted?: boolean;
  opens: string;
  onPress(): void;
}

export function InboxRow(row: InboxRowProps): ReactNode {
  const { title, flag, gist, footnote, unreadCount, muted } = row;
  const when = briefMomentText(row.activeAt);
  const spoken = [labelWithCount(title, unreadCount), muted && 'muted', flag, gist, footnote, when];

  return (
    <Row
      title={title}
      aria-label={spoken.filter(Boolean).join(', ')}
      highlighted={unreadCount > 0 && !muted}
      leading={row.avatar}
      detail={
        <>
          <Words kind="hint" tone={unreadCount > 0 ? 'ink' : 'quiet'} numberOfLines={1}>
            {flag && <Words kind="label" tone={FLAG_TONES[flag]}>{`${flag}: `}</Words>}
            {gist}
          </Words>
          {footnote !== undefined && (
            <Words kind="caption" tone="quiet" numberOfLines={1}>
              {footnote}
            </Words>
          )}
        </>
      }
      trailing={
        <Stack gap="xs" style={styles.end}>
          <Words kind="caption" tone="quiet" maxFontSizeMultiplier={MOST_SCALE.frame}>
            {when}
          </Words>
          <Stack across gap="xs" style={styles.marks}>
            {muted && <Glyph name="notifications-off" tone="quiet" size={16} />}
            <CountBadge count={unreadCount} fill={muted ? 'brand' : 'success'} />
          </Stack>
        </Stack>
      }
      opens={row.opens}
      onPress={row.onPress}
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' }, marks: { minHeight: 20 } });
