// ─── Component: one conversation in the list ─────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gistOf } from '#domain/chat/previews';
import { useDraft } from '../../hooks/chat/useDraft';
import type { ShownEntry } from '../../services/chat/inboxEntries';
import type { Draft } from '../../stores/draftStore';
import { MOST_SCALE } from '../../theme/typography';
import { briefMomentText } from '../../utils/timeText';
import { CountBadge, labelWithCount } from '../ui/CountBadge';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { ConversationAvatar } from './ConversationAvatar';

const FLAG_TONES = { 'Not sent': 'danger', Queued: 'warning', Draft: 'accent' } as const;

function secondLine(
  entry: ShownEntry,
  draft: Draft | null,
): { flag?: keyof typeof FLAG_TONES; gist: string } {
  const { failedGist, queuedGist, preview, unreadCount } = entry;
  if (failedGist !== undefined) return { flag: 'Not sent', gist: failedGist };
  if (queuedGist !== undefined) return { flag: 'Queued', gist: queuedGist };
  const drafted = draft && unreadCount === 0 && gistOf(draft);
  return drafted ? { flag: 'Draft', gist: drafted } : { gist: preview ?? 'No messages yet' };
}

export function ConversationRow({ entry }: { entry: ShownEntry }): ReactNode {
  const { id: conversationId, kind, title, muted, unreadCount, activeAt } = entry;
  const navigation = useNavigation();
  const { flag, gist } = secondLine(entry, useDraft(conversationId));
  const when = briefMomentText(activeAt);
  const spoken = [labelWithCount(title, unreadCount), muted && 'muted', flag, gist, when];

  return (
    <Row
      title={title}
      aria-label={spoken.filter(Boolean).join(', ')}
      highlighted={unreadCount > 0 && !muted}
      leading={<ConversationAvatar kind={kind} title={title} />}
      detail={
        <Words kind="hint" tone={unreadCount > 0 ? 'ink' : 'quiet'} numberOfLines={1}>
          {flag && <Words kind="label" tone={FLAG_TONES[flag]}>{`${flag}: `}</Words>}
          {gist}
        </Words>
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
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' }, marks: { minHeight: 20 } });
