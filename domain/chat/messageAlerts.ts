// ─── Domain: who is told of a message, and how much ──────────────────────────

import type { Conversation, Message } from '../model/chat';
import type { Alert, Audience } from '../push';
import { memberName } from './conversations';
import { handleOf } from './handles';
import { gistOf } from './previews';

interface Circumstances {
  conversation: Conversation;
  mentionedTeams: Conversation[];
  mutedBy: string[];
}

function readerAlert(message: Message, conversation: Conversation, verb: string = ''): Alert {
  const where = conversation.name ? `in ${conversation.name}` : '';
  return {
    title: [memberName(conversation, message.senderId), verb, where].filter(Boolean).join(' '),
    body: gistOf(message),
    target: { opens: 'conversation', conversationId: conversation.id },
  };
}

function tagOf(team: Conversation): string {
  return `#${handleOf(team.name ?? '')}`;
}

/** Gives away neither the text nor where it was said. */
function outsiderAlert({ senderId }: Message, team: Conversation): Alert {
  return {
    title: `${memberName(team, senderId)} mentioned ${tagOf(team)}`,
    body: 'Tap to message them.',
    target: { opens: 'directChat', userId: senderId },
  };
}

/** In order of precedence: someone in several audiences gets the first that they accept. */
export function audiencesFor(
  message: Message,
  { conversation, mentionedTeams, mutedBy }: Circumstances,
): Audience[] {
  const { senderId, mentions } = message;
  const readers = conversation.memberIds.filter((id) => id !== senderId);
  const isNamed = (userId: string): boolean =>
    mentions.some(({ type, id }) => type === 'user' && id === userId);

  const named: Audience = {
    userIds: readers.filter(isNamed),
    kind: 'mention',
    alert: readerAlert(message, conversation, 'mentioned you'),
  };
  const teamsInside = mentionedTeams.map((team): Audience => ({
    userIds: readers.filter((id) => team.memberIds.includes(id)),
    kind: 'mention',
    alert: readerAlert(message, conversation, `mentioned ${tagOf(team)}`),
  }));
  const teamsOutside = mentionedTeams
    .filter((team) => team.memberIds.includes(senderId))
    .map((team): Audience => ({
      userIds: team.memberIds.filter((id) => !conversation.memberIds.includes(id)),
      kind: 'mention',
      alert: outsiderAlert(message, team),
    }));
  const everyone: Audience = {
    userIds: readers.filter((id) => !mutedBy.includes(id)),
    kind: 'chat',
    alert: readerAlert(message, conversation),
  };

  return [named, ...teamsInside, ...teamsOutside, everyone].filter(
    ({ userIds }) => userIds.length > 0,
  );
}
