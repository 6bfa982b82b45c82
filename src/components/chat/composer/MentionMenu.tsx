// ─── Component: offers people and teams for the mention being typed ──────────

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { MentionOption, TypedMention } from '#domain/chat/mentionTyping';
import type { Mention } from '#domain/model/chat';
import { useChat } from '../../../context/ChatContext';
import { useMentionOptions } from '../../../hooks/chat/useMentionOptions';
import { CORNER, SPACE } from '../../../theme/metrics';
import { raisedOf, themedStyles } from '../../../theme/usePalette';
import { Stack } from '../../ui/Stack';
import { Tap } from '../../ui/Tap';
import { Words } from '../../ui/Words';
import { ConversationAvatar } from '../ConversationAvatar';

interface MentionMenuProps {
  typed: TypedMention;
  onPick(option: MentionOption): void;
}

function noteFor({ type, id, handle }: Mention, memberIds: string[]): string {
  if (type === 'team') return `#${handle}`;
  return memberIds.includes(id) ? 'In this conversation' : 'Not here, so won’t be notified';
}

export function MentionMenu({ typed, onPick }: MentionMenuProps): ReactNode {
  const styles = useStyles();
  const { memberIds } = useChat().conversation;
  const options = useMentionOptions(typed);
  if (options.length === 0) return null;

  return (
    <ScrollView
      role="menu"
      aria-label="Mention"
      keyboardShouldPersistTaps="always"
      style={styles.menu}
    >
      {options.map(({ name, mention }) => (
        <Tap
          key={mention.id}
          role="menuitem"
          onPress={() => onPick({ name, mention })}
          style={styles.option}
        >
          <ConversationAvatar
            kind={mention.type === 'team' ? 'team' : 'direct'}
            title={name}
            size={34}
          />
          <Stack grow gap="hair">
            <Words kind="strong" numberOfLines={1}>
              {name}
            </Words>
            <Words kind="caption" tone="quiet" numberOfLines={1}>
              {noteFor(mention, memberIds)}
            </Words>
          </Stack>
        </Tap>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  // Three and a half rows, which shows that it scrolls and leaves room above a keyboard.
  menu: {
    ...raisedOf(palette),
    flexGrow: 0,
    maxHeight: 175,
    borderRadius: CORNER.card,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.row,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
  },
}));
