// ─── Component: one task, with its tick box ──────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { nameFor } from '#domain/chat/conversations';
import { useChat } from '../../context/ChatContext';
import type { ShownTask } from '../../hooks/tasks/useTasks';
import { confirmAndDiscard } from '../../services/chat/unsent';
import { setTaskDone } from '../../services/tasks/taskChanges';
import { showFailure } from '../../stores/toastStore';
import type { IconName } from '../../theme/iconName';
import { SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { countText } from '../../utils/countText';
import { UploadProgress } from '../chat/files/UploadProgress';
import { RetryButton } from '../chat/RetryButton';
import { Glyph } from '../ui/Glyph';
import { Pane } from '../ui/Pane';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { dueDayOf } from './dueText';

function Tag({
  icon,
  text,
  tone = 'quiet',
}: {
  icon: IconName;
  text: string;
  tone?: Tone;
}): ReactNode {
  return (
    <Stack across gap="xs" style={styles.tag}>
      <Glyph name={icon} tone={tone} size={14} />
      <Words kind="hint" tone={tone} numberOfLines={1} style={styles.tagText}>
        {text}
      </Words>
    </Stack>
  );
}

function Tags({ task }: { task: ShownTask }): ReactNode {
  const { conversation, userId } = useChat();
  const { assigneeId, files, unsent, unsentTick } = task;
  const isQueued = unsent ? !unsent.failure : unsentTick?.state === 'waiting';
  const due = dueDayOf(task);
  return (
    <Stack across style={styles.tags}>
      {assigneeId !== null && (
        <Tag icon="person-outline" text={nameFor(userId, conversation, assigneeId)} />
      )}
      {due && (
        <Tag icon="calendar-outline" text={due.text} tone={due.overdue ? 'danger' : 'quiet'} />
      )}
      {files.length > 0 && <Tag icon="attach" text={countText(files.length, 'file')} />}
      {isQueued && <Tag icon="time-outline" text="Queued" tone="warning" />}
    </Stack>
  );
}

export function TaskRow({ task }: { task: ShownTask }): ReactNode {
  const chat = useChat();
  const navigation = useNavigation();
  const { id: taskId, title, done, unsent } = task;

  return (
    <Pane style={styles.card}>
      <Stack across gap="xs">
        <Tap
          role="checkbox"
          aria-label={title}
          aria-checked={done}
          disabled={Boolean(unsent?.failure)}
          onPress={() => setTaskDone(chat, taskId, !done).catch(showFailure)}
          style={styles.tick}
        >
          <Glyph
            name={done ? 'checkmark-circle' : 'ellipse-outline'}
            tone={done ? 'success' : 'accent'}
            size={28}
          />
        </Tap>
        <Tap
          onPress={() =>
            navigation.navigate('Task', { conversationId: chat.conversation.id, taskId })
          }
          style={styles.words}
        >
          <Words
            kind="strong"
            tone={done ? 'quiet' : 'ink'}
            numberOfLines={3}
            style={done && styles.struck}
          >
            {title}
          </Words>
          <Tags task={task} />
        </Tap>
        {unsent && (
          <RoundButton
            icon="close"
            label="Discard"
            onPress={() => confirmAndDiscard(unsent).catch(showFailure)}
          />
        )}
      </Stack>
      {unsent && task.files.some((file) => 'id' in file) && <UploadProgress unsent={unsent} />}
      {unsent && <RetryButton unsent={unsent} />}
    </Pane>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.row },
  tick: { alignItems: 'center', justifyContent: 'center', marginLeft: -SPACE.sm },
  words: { flex: 1, justifyContent: 'center', gap: SPACE.hair },
  struck: { textDecorationLine: 'line-through' },
  tags: { flexWrap: 'wrap', rowGap: SPACE.hair },
  tag: { maxWidth: '100%' },
  tagText: { flexShrink: 1 },
});
