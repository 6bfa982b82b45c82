// ─── Component: one message, with what goes above it ─────────────────────────

import { memo, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { memberName } from '#domain/chat/conversations';
import { groupReactions } from '#domain/chat/reactions';
import { useChat } from '../../../context/ChatContext';
import { takeBack } from '../../../services/chat/messaging';
import type { ThreadRow } from '../../../services/chat/thread';
import { retryQueued } from '../../../services/sendQueue/sendQueue';
import { showFailure } from '../../../stores/toastStore';
import { SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/usePalette';
import { Glyph } from '../../ui/Glyph';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { Attachments } from '../files/Attachments';
import { UploadProgress } from '../files/UploadProgress';
import { RetryButton } from '../RetryButton';
import { Bubble } from './Bubble';
import { DayPill, UnreadLine } from './Dividers';
import { MessageStamp } from './MessageStamp';
import { MessageText } from './MessageText';
import { QuoteBlock } from './QuoteBlock';
import { ReactionCounts } from './ReactionCounts';

interface MessageRowProps {
  row: ThreadRow;
  /** Someone else has read this far. */
  read: boolean;
  opensUnread: boolean;
  selected: boolean;
  onSelect(messageId: string): void;
}

const SHOW_ACTIONS = [{ name: 'longpress', label: 'Message actions' }];

function MessageRowContent({
  row,
  read,
  opensUnread,
  selected,
  onSelect,
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { conversation, userId } = useChat();
  const { unsent, files, replyToId } = row;
  const reactions = groupReactions(row.reactions);
  const own = row.senderId === userId;
  const tone = own ? 'ink' : 'onFill';
  const inTeam = conversation.kind === 'team';
  const speaker = inTeam && !own && row.opensRun ? memberName(conversation, row.senderId) : null;
  const select = (): void => onSelect(row.id);
  // A screen reader takes a bubble as one item, unless that would hide buttons inside it.
  const hasButtons = files.length > 0 || replyToId !== undefined;
  const showsActions = { accessibilityActions: SHOW_ACTIONS, onAccessibilityAction: select };

  function press(): void {
    if (unsent?.failure) retryQueued(unsent.itemId).catch(showFailure);
    // A mouse or a keyboard has no long press.
    else if (Platform.OS === 'web') select();
  }

  return (
    <View>
      {row.opensDay && <DayPill at={row.sentAt} />}
      {opensUnread && <UnreadLine />}
      <Pressable
        role="article"
        accessible={!hasButtons}
        {...showsActions}
        onLongPress={select}
        onPress={press}
        style={({ pressed }) => [
          row.opensRun && styles.apart,
          (pressed || selected) && styles.marked,
        ]}
      >
        <Bubble own={own} speaker={inTeam ? speaker : undefined}>
          {speaker !== null && (
            <Words kind="label" tone={tone} numberOfLines={1}>
              {speaker}
            </Words>
          )}
          {row.forwarded && (
            <Stack across gap="xs">
              <Glyph name="arrow-redo" tone={tone} size={14} />
              <Words kind="caption" tone={tone}>
                Forwarded
              </Words>
            </Stack>
          )}
          {replyToId !== undefined && (
            <QuoteBlock originalId={replyToId} quote={row.quote} onLongPress={select} />
          )}
          {files.length > 0 && (
            <Attachments files={files} tone={tone} onLongPress={select} style={styles.files} />
          )}
          <View accessible={hasButtons} {...showsActions} style={styles.words}>
            {row.text !== '' && <MessageText text={row.text} mentions={row.mentions} own={own} />}
            <MessageStamp message={row} own={own} read={read} />
          </View>
          {unsent && files.some((file) => 'id' in file) && (
            <UploadProgress unsent={unsent} onCancel={() => takeBack(row.id).catch(showFailure)} />
          )}
          {unsent && <RetryButton unsent={unsent} />}
        </Bubble>
      </Pressable>
      {reactions.length > 0 && <ReactionCounts key={row.id} groups={reactions} own={own} />}
    </View>
  );
}

export const MessageRow = memo(MessageRowContent);

const useStyles = themedStyles(({ marked }) => ({
  apart: { marginTop: SPACE.sm },
  marked: { backgroundColor: marked },
  files: { width: 260, minWidth: '100%', maxWidth: '100%', marginTop: SPACE.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACE.row },
}));
