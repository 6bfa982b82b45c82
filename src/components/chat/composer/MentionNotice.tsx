// ─── Component: says whom a draft's mentions will not alert ──────────────────

import type { ReactNode } from 'react';

import { mentionSpans, mentionsTyped } from '#domain/chat/mentions';
import type { Mention } from '#domain/model/chat';
import { useChat } from '../../../context/ChatContext';
import { isOutside, useConversations } from '../../../hooks/chat/useConversations';
import { useLiveList } from '../../../hooks/data/useLiveList';
import { useSettled } from '../../../hooks/data/useSettled';
import {
  candidateTeams,
  MOST_TEAMS,
  withTeamMentions,
} from '../../../services/chat/resolveMentions';
import { Notice } from '../../ui/Notice';

function warningsAbout(teams: string[], people: string[]): string[] {
  return [
    ...(teams.length > 0
      ? [
          `You’re not in ${teams.join(' or ')}, so members outside this conversation won’t be alerted.`,
        ]
      : []),
    ...(people.length > 0
      ? [`${people.join(' and ')} can’t see this conversation, and won’t be alerted.`]
      : []),
  ];
}

export function MentionNotice({ text, picked }: { text: string; picked: Mention[] }): ReactNode {
  const { conversation } = useChat();
  const settled = useSettled(text);
  const teams = useLiveList(candidateTeams(conversation.companyId, settled), MOST_TEAMS).rows;
  const mentions = withTeamMentions(settled, mentionsTyped(settled, picked, conversation), teams);
  const own = useConversations(mentions.filter(({ type }) => type === 'team').map(({ id }) => id));

  function spellings(isMissed: (mention: Mention) => boolean): string[] {
    const spans = mentionSpans(settled, mentions).filter(({ mention }) => isMissed(mention));
    return [...new Set(spans.map(({ start, end }) => settled.slice(start, end)))];
  }

  const warnings = warningsAbout(
    spellings(({ type, id }) => type === 'team' && isOutside(own, id)),
    spellings(({ type, id }) => type === 'user' && !conversation.memberIds.includes(id)),
  );
  return (
    warnings.length > 0 && <Notice icon="notifications-off-outline" text={warnings.join(' ')} />
  );
}
