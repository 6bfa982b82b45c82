// ─── Hook: one conversation, even before the device has its document ─────────

import { useMemo } from 'react';

import { conversationTitle, partnerIn } from '#domain/chat/conversations';
import { conversationsOf, placeOf, type Conversation } from '#domain/model/chat';
import { useAccount } from '../../context/AccountContext';
import type { Chat } from '../../services/chat/chat';
import { useIsConnected } from '../../stores/networkStore';
import { useColleague } from '../contacts/useColleague';
import { useLiveDocument } from '../data/useLiveDocument';
import type { LiveStatus } from '../data/useLiveSource';
import { useInbox } from './useInbox';

/** Enough to write in a direct chat that has no message yet, or offline in a team never opened. */
function useOutline(id: string, wanted: boolean): Conversation | null {
  const { id: userId, companyId, displayName } = useAccount().user;
  const online = useIsConnected();
  const partnerId = partnerIn(id, userId);
  const partner = useColleague(wanted ? partnerId : undefined);
  const entry = useInbox(wanted && !online).rows.find((row) => row.conversationId === id);
  const name = partner?.name ?? entry?.title;

  return useMemo(() => {
    const alone = { id, companyId, memberIds: [userId], memberNames: { [userId]: displayName } };
    if (!partnerId) return name ? { ...alone, kind: 'team', name } : null;

    const memberNames = { ...alone.memberNames, ...(name && { [partnerId]: name }) };
    return { ...alone, kind: 'direct', name: null, memberIds: [userId, partnerId], memberNames };
  }, [id, companyId, userId, displayName, partnerId, name]);
}

export function useOpenChat(conversationId: string): LiveStatus & { chat: Chat | null } {
  const { id: userId, companyId } = useAccount().user;
  const { row, ...status } = useLiveDocument(conversationsOf(companyId), conversationId);
  const outline = useOutline(conversationId, !row);
  const conversation = row ?? (status.failure ? null : outline);

  const chat = useMemo(
    () =>
      conversation && {
        conversation,
        userId,
        place: placeOf(conversation),
        title: conversationTitle(conversation, userId),
        startsChatWith: row ? null : (partnerIn(conversation.id, userId) ?? null),
      },
    [conversation, row, userId],
  );
  return { ...status, chat };
}
