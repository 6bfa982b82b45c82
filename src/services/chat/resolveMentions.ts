// ─── Service: links typed team names as a message leaves ─────────────────────

import { mentionedFirstWords, mentionsIn } from '#domain/chat/mentions';
import { MOST_VALUES_IN_A_FILTER, type Query } from '#domain/collection';
import type { Mention, TeamName } from '#domain/model/chat';
import { teamsStartingWith } from '#domain/queries/chat';
import { fetchRows } from '../data/queries';

export const MOST_TEAMS = 200;

/** The teams that the text might mention. Null where it has no sign. */
export function candidateTeams(companyId: string, text: string): Query<TeamName> | null {
  const words = mentionedFirstWords(text).slice(0, MOST_VALUES_IN_A_FILTER);
  return words.length > 0 ? teamsStartingWith(companyId, words) : null;
}

export function withTeamMentions(text: string, known: Mention[], teams: TeamName[]): Mention[] {
  const typed = teams.map(({ id, handle }): Mention => ({ type: 'team', id, handle }));
  return mentionsIn(text, [...known, ...typed]);
}

/** `known` holds the people named, and any team picked from the list. */
export async function resolveMentions(
  companyId: string,
  text: string,
  known: Mention[],
): Promise<Mention[]> {
  const candidates = candidateTeams(companyId, text);
  return candidates ? withTeamMentions(text, known, await fetchRows(candidates, MOST_TEAMS)) : [];
}
