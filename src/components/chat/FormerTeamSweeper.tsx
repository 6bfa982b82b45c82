// ─── Overlay: clears the device of teams that the user is no longer in ───────

import { useEffect, type ReactNode } from 'react';

import { partnerIn } from '#domain/chat/conversations';
import { useAccount } from '../../context/AccountContext';
import { isOutside, useConversations } from '../../hooks/chat/useConversations';
import { closedConversationIds, forgetConversation } from '../../services/chat/forgetConversation';

/** They may never open such a team while online, which is the only other way to find out. */
export function FormerTeamSweeper(): ReactNode {
  const userId = useAccount().user.id;
  const teamIds = closedConversationIds().filter((id) => !partnerIn(id, userId));
  const conversations = useConversations(teamIds);

  useEffect(() => {
    for (const id of teamIds) if (isOutside(conversations, id)) forgetConversation(id);
  }, [conversations, teamIds]);
  return null;
}
