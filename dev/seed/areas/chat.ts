// ─── Seed: conversations, teams and tasks ────────────────────────────────────

import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

import { handleOf } from '#domain/chat/handles';
import { memberMentions, mentionsIn } from '#domain/chat/mentions';
import type { Conversation, Mention } from '#domain/model/chat';
import { openDirectChat } from '#functions/src/chat/directChats';
import { createTeam } from '#functions/src/chat/teams';
import { putMessages, putReadMark, putTask } from '../chatBuilders';
import { putSharedFile } from '../chatFiles';
import { SCRIPTS, type Chore, type Line, type Script } from '../chatScripts';
import type { Sample } from '../company';

type People = Sample['people'];

/** Anything newer is still unread. */
const LAST_READ_MINUTES_AGO = 30;

function minutesAgo(minutes: number): number {
  return Date.now() - minutes * millisecondsInMinute;
}

function open({ team, members }: Script, people: People): Promise<Conversation> {
  const { user } = people[members[0]];
  if (!team) return openDirectChat(user, people[members[1]].user.id);
  const userIds = members.map((name) => people[name].user.id);
  return createTeam(user, { name: team, userIds }, Date.now() - millisecondsInWeek);
}

async function say(
  conversation: Conversation,
  lines: Line[],
  people: People,
  teams: Mention[],
): Promise<void> {
  const known = [...memberMentions(conversation), ...teams];
  const messages = lines.map(async ([minutes, by, text, makeFile]) => {
    const senderId = people[by].user.id;
    const files = makeFile ? [await putSharedFile(conversation, senderId, await makeFile())] : [];
    return {
      senderId,
      text,
      files,
      mentions: mentionsIn(text, known),
      sentAt: minutesAgo(minutes),
    };
  });
  await putMessages(conversation, await Promise.all(messages));
}

async function assign(conversation: Conversation, chore: Chore, people: People): Promise<void> {
  const { title, by, assignee, dueInDays, done = false, file } = chore;
  const authorId = people[by].user.id;
  const dueDay = dueInDays === undefined ? null : addDays(Date.now(), dueInDays);
  await putTask(conversation, {
    title,
    authorId,
    done,
    assigneeId: assignee ? people[assignee].user.id : null,
    due: dueDay && formatISO(dueDay, { representation: 'date' }),
    files: file ? [await putSharedFile(conversation, authorId, await file())] : [],
  });
}

export async function seed({ people }: Sample): Promise<void> {
  const opened = new Map<Conversation, Script>();
  for (const script of SCRIPTS) opened.set(await open(script, people), script);
  const teams = [...opened.keys()].flatMap(({ id, name }): Mention[] =>
    name ? [{ type: 'team', id, handle: handleOf(name) }] : [],
  );

  const readAt = minutesAgo(LAST_READ_MINUTES_AGO);
  for (const [conversation, { lines, chores = [] }] of opened) {
    await Promise.all(conversation.memberIds.map((id) => putReadMark(conversation, id, readAt)));
    await say(conversation, lines, people, teams);
    for (const chore of chores) await assign(conversation, chore, people);
  }
}
