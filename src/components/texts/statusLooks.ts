// ─── Texts: how each status shows ────────────────────────────────────────────

import type { TextStatus } from '#domain/model/text';
import type { InboxPreview } from '../chat/InboxRow';
import type { StampProps } from '../chat/thread/MessageStamp';

interface StatusLook extends Pick<StampProps, 'stage'>, Pick<InboxPreview, 'flag'> {
  words: string;
}

export const STATUS_LOOKS: Record<TextStatus, StatusLook> = {
  queued: { words: 'Queued', stage: 'Sending', flag: 'Queued' },
  unconfirmed: { words: 'Not confirmed', flag: 'Not confirmed' },
  sent: { words: 'Sent', stage: 'Sent' },
  failed: { words: 'Not delivered', flag: 'Not delivered' },
  delivered: { words: 'Delivered', stage: 'Delivered' },
};
