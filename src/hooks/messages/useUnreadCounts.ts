// ─── Hook: the unread counts behind the Messages badges ──────────────────────

import type { MessageSegment } from '../../navigation/tabs';
import { useUnreadChatCount } from '../chat/useUnreadChatCount';
import { useUnreadFaxCount } from '../fax/useUnreadFaxCount';
import { useUnreadTextCount } from '../texts/useTexts';
import { useUnreadVoicemailCount } from '../voicemail/useUnreadVoicemailCount';

export function useUnreadCounts(): Record<MessageSegment, number> {
  return {
    voicemail: useUnreadVoicemailCount(),
    fax: useUnreadFaxCount(),
    chat: useUnreadChatCount(),
    texts: useUnreadTextCount(),
  };
}
