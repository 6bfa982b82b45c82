// ─── Domain: who is told of a message, and how much ──────────────────────────

import type { Conversation, Message } from '../model/chat';
import type { Alert, Audience } from '../push';
import { memberName } from './conversations';
import { handleOf } from './handles';
import { gistOf } from './previews';

interface Circumstances {
  conversation: Conversation;
  /** Every team that the message mentions, and for an edit those that it did before. */
  teams: Conversation[];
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

function mentionAudiences(message: Message, { conversation, teams }: Circumstances): Audience[] {
  const { senderId, mentions } = message;
  const readers = conversation.memberIds.filter((id) => id !== senderId);
  const isNamed = (userId: string): boolean =>
    mentions.some(({ type, id }) => type === 'user' && id === userId);
  const mentionedTeams = teams.filter((team) => mentions.some(({ id }) => id === team.id));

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
  return [named, ...teamsInside, ...teamsOutside];
}

function assigneeAudience(line: Message, taskId: string, conversation: Conversation): Audience {
  return {
    userIds: conversation.memberIds.filter((id) => id === line.assigneeId),
    kind: 'mention',
    alert: {
      title: `${memberName(conversation, line.senderId)} gave you a task`,
      body: line.text,
      target: { opens: 'task', conversationId: conversation.id, taskId },
    },
  };
}

/** In order of precedence: someone in several audiences gets the first that they accept. */
export function audiencesFor(message: Message, circumstances: Circumstances): Audience[] {
  const { conversation, mutedBy } = circumstances;
  if (message.taskId) return [assigneeAudience(message, message.taskId, conversation)];

  const everyone: Audience = {
    userIds: conversation.memberIds.filter(
      (id) => id !== message.senderId && !mutedBy.includes(id),
    ),
    kind: 'chat',
    alert: readerAlert(message, conversation),
  };
  return [...mentionAudiences(message, circumstances), everyone];
}

/** Only those whom the edit mentions and the earlier wording did not. */
export function audiencesForEdit(
  before: Message,
  after: Message,
  circumstances: Circumstances,
): Audience[] {
  const told = mentionAudiences(before, circumstances).flatMap(({ userIds }) => userIds);
  return mentionAudiences(after, circumstances).map((audience) => ({
    ...audience,
    userIds: audience.userIds.filter((id) => !told.includes(id)),
  }));
}
