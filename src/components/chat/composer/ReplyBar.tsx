// ─── Component: the message that a draft answers ─────────────────────────────

import type { ReactNode } from 'react';

import { quoteOf } from '#domain/chat/previews';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import { messagesOf } from '#domain/model/chat';
import { useChat } from '../../../context/ChatContext';
import { useListedRow } from '../../../hooks/chat/useListedRow';
import { useMessages } from '../../../hooks/chat/useMessages';
import { changeDraft } from '../../../services/chat/drafts';
import { GlyphButton } from '../../ui/GlyphButton';
import { Stack } from '../../ui/Stack';
import { QuoteBlock } from '../thread/QuoteBlock';

export function ReplyBar({ originalId }: { originalId: string }): ReactNode {
  const { place } = useChat();
  const { row, loading, failure } = useListedRow(useMessages().rows, messagesOf(place), originalId);
  const missing = loading || failure ? undefined : null;

  return (
    <Stack across gap="sm">
      <Stack grow>
        <QuoteBlock
          originalId={originalId}
          quote={row ? quoteOf(wellFormedMessage(row)) : missing}
        />
      </Stack>
      <GlyphButton
        icon="close"
        label="Cancel reply"
        onPress={() => changeDraft(place.conversationId, { replyToId: undefined })}
      />
    </Stack>
  );
}
