// ─── Service: links typed team names as a message leaves ─────────────────────

import { mentionedFirstWords, mentionsIn } from '#domain/chat/mentions';
import type { Mention } from '#domain/model/chat';
import { teamsStartingWith } from '#domain/queries/chat';
import { fetchRows } from '../data/queries';

/** As many values as one Firestore `in` filter takes. */
const MOST_WORDS = 30;
const MOST_TEAMS = 200;

/** `known` holds the people named, and any team picked from the list. */
export async function resolveMentions(
  companyId: string,
  text: string,
  known: Mention[],
): Promise<Mention[]> {
  const words = mentionedFirstWords(text).slice(0, MOST_WORDS);
  if (words.length === 0) return [];

  const teams = await fetchRows(teamsStartingWith(companyId, words), MOST_TEAMS);
  const typed = teams.map(({ id, handle }): Mention => ({ type: 'team', id, handle }));
  return mentionsIn(text, [...known, ...typed]);
}
