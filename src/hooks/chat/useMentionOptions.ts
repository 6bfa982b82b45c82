// ─── Hook: the people and teams that a typed mention may mean ────────────────

import { memberName } from '#domain/chat/conversations';
import { handleOf } from '#domain/chat/handles';
import { optionsFor, type MentionOption, type TypedMention } from '#domain/chat/mentionTyping';
import type { Mention, TeamName } from '#domain/model/chat';
import { teamsByHandle, teamsWithSearchKey } from '#domain/queries/chat';
import { useChat } from '../../context/ChatContext';
import { useSearchedList } from '../data/useSearchedList';
import { useDirectory } from '../directory/useDirectory';

const MOST_OPTIONS = 20;

function option(type: Mention['type'], id: string, name: string): MentionOption {
  return { name, mention: { type, id, handle: handleOf(name) } };
}

function textOf({ name }: TeamName): string {
  return name;
}

/** Members first, then teams, then the rest of the company. */
export function useMentionOptions(typed: TypedMention): MentionOption[] {
  const { conversation, userId } = useChat();
  const { companyId, memberIds } = conversation;
  const directory = useDirectory(typed.search);
  const teams = useSearchedList(
    { all: teamsByHandle(companyId), withKey: (key) => teamsWithSearchKey(companyId, key), textOf },
    typed.search,
  );

  const everyone = [
    ...memberIds.map((id) => option('user', id, memberName(conversation, id))),
    ...teams.rows.map(({ id, name }) => option('team', id, name)),
    ...directory.rows.flatMap((row) => (row.userId ? option('user', row.userId, row.name) : [])),
  ];
  const others = everyone.filter(({ mention }) => mention.id !== userId);
  return optionsFor(typed, others).slice(0, MOST_OPTIONS);
}
