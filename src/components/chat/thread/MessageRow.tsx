// ─── Component: one message, with what goes above it ─────────────────────────

import { memo, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { memberName } from '#domain/chat/conversations';
import { useChat } from '../../../context/ChatContext';
import { takeBack } from '../../../services/chat/messaging';
import { idOfFile, type ThreadRow } from '../../../services/chat/thread';
import { retryQueued } from '../../../services/sendQueue/sendQueue';
import { showFailure } from '../../../stores/toastStore';
import { SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/usePalette';
import { Words } from '../../ui/Words';
import { FilePreview } from '../files/FilePreview';
import { UploadProgress } from '../files/UploadProgress';
import { RetryButton } from '../RetryButton';
import { Bubble } from './Bubble';
import { DayPill, UnreadLine } from './Dividers';
import { MessageStamp } from './MessageStamp';
import { MessageText } from './MessageText';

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
  const { unsent, files } = row;
  const own = row.senderId === userId;
  const tone = own ? 'ink' : 'onFill';
  const inTeam = conversation.kind === 'team';
  const speaker = inTeam && !own && row.opensRun ? memberName(conversation, row.senderId) : null;
  const select = (): void => onSelect(row.id);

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
        accessible={files.length === 0}
        accessibilityActions={SHOW_ACTIONS}
        onAccessibilityAction={select}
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
          {files.map((file) => (
            <FilePreview key={idOfFile(file)} file={file} tone={tone} onLongPress={select} />
          ))}
          <View style={styles.words}>
            {row.text !== '' && <MessageText text={row.text} mentions={row.mentions} own={own} />}
            <MessageStamp message={row} own={own} read={read} />
          </View>
          {unsent && row.onlyHere && files.length > 0 && (
            <UploadProgress unsent={unsent} onCancel={() => takeBack(row.id).catch(showFailure)} />
          )}
          {unsent && <RetryButton unsent={unsent} />}
        </Bubble>
      </Pressable>
    </View>
  );
}

export const MessageRow = memo(MessageRowContent);

const useStyles = themedStyles(({ marked }) => ({
  apart: { marginTop: SPACE.sm },
  marked: { backgroundColor: marked },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACE.row },
}));
