// ─── Component: the message that a reply answers ─────────────────────────────

import type { ReactNode } from 'react';

import { nameFor } from '#domain/chat/conversations';
import type { Message } from '#domain/model/chat';
import { useChat } from '../../../context/ChatContext';
import { useShowMessage } from '../../../context/ThreadContext';
import { useMembership } from '../../../hooks/chat/useMemberships';
import { CORNER, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/usePalette';
import { Stack } from '../../ui/Stack';
import { Tap } from '../../ui/Tap';
import { Words } from '../../ui/Words';

interface QuoteBlockProps extends Pick<Message, 'quote'> {
  originalId: string;
  onLongPress?: () => void;
}

export function QuoteBlock({ originalId, quote, onLongPress }: QuoteBlockProps): ReactNode {
  const styles = useStyles();
  const { conversation, userId } = useChat();
  const showMessage = useShowMessage();
  const isBeingDeleted = useMembership().row?.deletedIds?.includes(originalId);

  if (quote === null || isBeingDeleted) {
    return (
      <Stack style={styles.block}>
        <Words kind="hint" tone="quiet">
          The original message was deleted
        </Words>
      </Stack>
    );
  }
  const author = quote ? nameFor(userId, conversation, quote.senderId) : 'Reply to';
  const gist = quote?.gist ?? 'An earlier message';
  return (
    <Tap
      aria-label={`Show the original. ${author}: ${gist}`}
      onPress={() => showMessage(originalId)}
      onLongPress={onLongPress}
      style={styles.block}
    >
      <Words kind="label" tone="accent" numberOfLines={1}>
        {author}
      </Words>
      <Words kind="hint" numberOfLines={2}>
        {gist}
      </Words>
    </Tap>
  );
}

const useStyles = themedStyles(({ accent, raised }) => ({
  block: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: SPACE.hair,
    paddingHorizontal: SPACE.row,
    paddingVertical: SPACE.xs,
    borderLeftWidth: 3,
    borderLeftColor: accent,
    borderRadius: CORNER.small,
    backgroundColor: raised,
  },
}));
