// ─── Hook: the people and teams that a typed mention may mean ────────────────

import { memberName } from '#domain/chat/conversations';
import {
  mentionOption,
  optionsFor,
  type MentionOption,
  type TypedMention,
} from '#domain/chat/mentionTyping';
import type { TeamName } from '#domain/model/chat';
import { teamsByHandle, teamsWithSearchKey } from '#domain/queries/chat';
import { useChat } from '../../context/ChatContext';
import { useSearchedList } from '../data/useSearchedList';
import { useDirectory } from '../directory/useDirectory';

const MOST_OPTIONS = 20;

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
    ...memberIds.map((id) => mentionOption('user', id, memberName(conversation, id))),
    ...teams.rows.map(({ id, name }) => mentionOption('team', id, name)),
    ...directory.rows.flatMap((row) =>
      row.userId ? mentionOption('user', row.userId, row.name) : [],
    ),
  ];
  const others = everyone.filter(({ mention }) => mention.id !== userId);
  return optionsFor(typed, others).slice(0, MOST_OPTIONS);
}
