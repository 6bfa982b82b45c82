// ─── Component: offers people and teams for the mention being typed ──────────

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import {
  hasNamesake,
  withExtension,
  type MentionOption,
  type TypedMention,
} from '#domain/chat/mentionTyping';
import type { Mention } from '#domain/model/chat';
import { useChat } from '../../../context/ChatContext';
import { useMentionOptions } from '../../../hooks/chat/useMentionOptions';
import { useColleague } from '../../../hooks/contacts/useColleague';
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

interface MentionItemProps extends Pick<MentionMenuProps, 'onPick'> {
  option: MentionOption;
  sharesName: boolean;
}

function MentionItem({ option, sharesName, onPick }: MentionItemProps): ReactNode {
  const styles = useStyles();
  const { memberIds } = useChat().conversation;
  const extension = useColleague(sharesName ? option.mention.id : undefined);
  const { name, mention } = extension ? withExtension(option, extension.number) : option;

  return (
    <Tap role="menuitem" onPress={() => onPick({ name, mention })} style={styles.option}>
      <ConversationAvatar
        kind={mention.type === 'team' ? 'team' : 'direct'}
        title={option.name}
        size={34}
      />
      <Stack grow gap="hair">
        <Words kind="strong" numberOfLines={1}>
          {option.name}
        </Words>
        <Words kind="caption" tone="quiet" numberOfLines={1}>
          {extension && `Ext. ${extension.number} · `}
          {noteFor(mention, memberIds)}
        </Words>
      </Stack>
    </Tap>
  );
}

export function MentionMenu({ typed, onPick }: MentionMenuProps): ReactNode {
  const styles = useStyles();
  const options = useMentionOptions(typed);
  if (options.length === 0) return null;

  return (
    <ScrollView
      role="menu"
      aria-label="Mention"
      keyboardShouldPersistTaps="always"
      style={styles.menu}
    >
      {options.map((option) => (
        <MentionItem
          key={option.mention.id}
          option={option}
          sharesName={hasNamesake(option, options)}
          onPick={onPick}
        />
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
