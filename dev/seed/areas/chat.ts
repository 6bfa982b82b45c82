// ─── Seed: conversations, teams and tasks ────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

import { handleOf } from '#domain/chat/handles';
import { memberMentions, mentionsIn } from '#domain/chat/mentions';
import { conversationScope, mediaKey } from '#domain/mediaKeys';
import type { Conversation, Mention, SharedFile } from '#domain/model/chat';
import { storeVoiceNote } from '#functions/src/audio/voiceNotes';
import { openDirectChat } from '#functions/src/chat/directChats';
import { createTeam } from '#functions/src/chat/teams';
import { putMessages, putReaction, putReadMark, putTask } from '../chatBuilders';
import { putSharedFile } from '../chatFiles';
import { SCRIPTS, type Chore, type Extras, type Line, type Script } from '../chatScripts';
import type { Sample } from '../company';
import { readSpoken } from '../speech';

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

function share(
  conversation: Conversation,
  senderId: string,
  { files = [], voiceNote }: Extras,
): Promise<SharedFile[]> {
  const shared = files.map(async (make) => putSharedFile(conversation, senderId, await make()));
  if (voiceNote) {
    const scope = conversationScope(conversation.companyId, conversation.id);
    const key = mediaKey(scope, senderId, `${randomUUID()}.wav`);
    shared.push(readSpoken(voiceNote).then((recording) => storeVoiceNote(key, recording)));
  }
  return Promise.all(shared);
}

async function say(
  conversation: Conversation,
  lines: Line[],
  people: People,
  teams: Mention[],
): Promise<void> {
  const known = [...memberMentions(conversation), ...teams];
  const idOf = (line: number): string => `${conversation.id}-${line}`;
  const messages = lines.map(async ([minutes, by, text, extras = {}], line) => {
    const senderId = people[by].user.id;
    return {
      id: idOf(line),
      ...(extras.answers !== undefined && { replyToId: idOf(extras.answers) }),
      senderId,
      text,
      files: await share(conversation, senderId, extras),
      mentions: mentionsIn(text, known),
      sentAt: minutesAgo(minutes),
    };
  });
  await putMessages(conversation, await Promise.all(messages));

  for (const [line, [, , , extras]] of lines.entries()) {
    for (const [by, emoji] of extras?.reactions ?? []) {
      await putReaction(conversation, idOf(line), people[by].user.id, emoji);
    }
  }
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
