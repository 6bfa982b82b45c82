// ─── Component: the line that says a task was given, and opens it ────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { memberName } from '#domain/chat/conversations';
import { useChat } from '../../../context/ChatContext';
import type { ThreadRow } from '../../../services/chat/thread';
import { CORNER, SPACE } from '../../../theme/metrics';
import { bevelOf, themedStyles } from '../../../theme/usePalette';
import { clockText } from '../../../utils/timeText';
import { Glyph } from '../../ui/Glyph';
import { Stack } from '../../ui/Stack';
import { Tap } from '../../ui/Tap';
import { Words } from '../../ui/Words';
import { DayPill, UnreadLine } from './Dividers';

interface TaskLineProps {
  row: ThreadRow;
  taskId: string;
  opensUnread: boolean;
}

export function TaskLine({ row, taskId, opensUnread }: TaskLineProps): ReactNode {
  const styles = useStyles();
  const { conversation, userId } = useChat();
  const navigation = useNavigation();
  const { senderId, assigneeId = '' } = row;
  const giver = senderId === userId ? 'You' : memberName(conversation, senderId);
  const assignee = assigneeId === userId ? 'you' : memberName(conversation, assigneeId);

  return (
    <View>
      {row.opensDay && <DayPill at={row.sentAt} />}
      {opensUnread && <UnreadLine />}
      <Tap
        onPress={() => navigation.navigate('Task', { conversationId: conversation.id, taskId })}
        style={styles.card}
      >
        <Glyph name="checkbox-outline" />
        <Stack grow gap="hair">
          <Words kind="caption" tone="quiet">
            {giver} gave {assignee} a task · {clockText(row.sentAt)}
          </Words>
          <Words kind="label" numberOfLines={2}>
            {row.text}
          </Words>
        </Stack>
        <Glyph name="chevron-forward" tone="quiet" size={16} />
      </Tap>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...bevelOf(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.row,
    marginHorizontal: SPACE.gutter,
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
  },
}));
