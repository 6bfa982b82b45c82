// ─── Hook: one conversation, even before the device has its document ─────────

import { useMemo } from 'react';

import { conversationTitle, partnerIn } from '#domain/chat/conversations';
import { conversationsOf, placeOf, type Conversation } from '#domain/model/chat';
import { useAccount } from '../../context/AccountContext';
import type { Chat } from '../../services/chat/chat';
import { useIsConnected } from '../../stores/networkStore';
import { useColleague } from '../contacts/useColleague';
import type { LiveStatus } from '../data/useLiveSource';
import { useSteadyRows } from '../data/useSteadyRows';
import { isOutside, useConversations } from './useConversations';
import { useListedRow } from './useListedRow';
import { useMemberships } from './useMemberships';

interface OpenChat extends LiveStatus {
  chat: Chat | null;
  /** The user is not one of its members. */
  shutOut: boolean;
}

/** Enough to write in a direct chat that has no message yet. */
function useOutline(id: string, wanted: boolean): Conversation | null {
  const { id: userId, companyId, displayName } = useAccount().user;
  const partnerId = partnerIn(id, userId);
  const partner = useColleague(wanted ? partnerId : undefined);
  const membership = useMemberships([]).rows.find((row) => row.conversationId === id);
  const name = partner?.name ?? membership?.written?.title;

  return useMemo(() => {
    if (!partnerId) return null;
    const memberNames = { [userId]: displayName, ...(name && { [partnerId]: name }) };
    return {
      id,
      companyId,
      kind: 'direct',
      name: null,
      memberIds: [userId, partnerId],
      memberNames,
    };
  }, [id, companyId, userId, displayName, partnerId, name]);
}

/** Without its tally, which would redraw everything in the chat with each message. */
function useSteady(row: Conversation | null): Conversation | undefined {
  const untallied = useMemo(() => {
    if (!row) return [];
    const { id, companyId, kind, name, memberIds, memberNames } = row;
    return [{ id, companyId, kind, name, memberIds, memberNames }];
  }, [row]);
  return useSteadyRows(untallied)[0];
}

export function useOpenChat(conversationId: string): OpenChat {
  const { id: userId, companyId } = useAccount().user;
  const online = useIsConnected();
  const own = useConversations();
  const { row: stored, ...status } = useListedRow(
    own.rows,
    conversationsOf(companyId),
    conversationId,
  );
  const row = useSteady(stored);
  const outline = useOutline(conversationId, !row);
  const conversation = row ?? (status.failure ? null : outline);
  const shutOut =
    status.failure?.code === 'permission-denied' ||
    (!online && !outline && isOutside(own, conversationId));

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
  return { ...status, chat, shutOut };
}
