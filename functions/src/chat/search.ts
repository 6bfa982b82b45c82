// ─── Server: searches one person's conversations in at most 60 reads ─────────

import { millisecondsInMinute } from 'date-fns/constants';

import { inGroupsOf } from '#domain/admin/groups';
import { matchesAmong, type SearchPage } from '#domain/chat/messageIndex';
import { keysToLookUp } from '#domain/chat/wordSearch';
import { MOST_VALUES_IN_A_FILTER, type Query } from '#domain/collection';
import type { User } from '#domain/model/user';
import { joinedAmong, messagesFiledUnder } from '#domain/queries/chatContent';
import { findRows, toFirestoreQuery } from '../core/database';

interface Search {
  words: string;
  conversationIds: string[];
  before: number | null;
}

// A search reads at most 58 documents: these two, the caller, and one for each of ten batches.
const MOST_COUNTS = 12;
const MOST_MESSAGES = 35;

/** Firestore bills a count of up to this many as one read. */
const MOST_COUNTED = 1000;

async function countOf<Row>(query: Query<Row>): Promise<number> {
  return (await toFirestoreQuery(query).limit(MOST_COUNTED).count().get()).data().count;
}

/** One count proves that the caller is in all of them. Only a wrong list has to be read. */
async function joinedOnly({ id: userId, companyId }: User, ids: string[]): Promise<string[]> {
  const joined = joinedAmong(companyId, userId, ids);
  if ((await countOf(joined)) === ids.length) return ids;
  return (await findRows(joined, ids.length)).map(({ id }) => id);
}

/** A query can ask for only one key, so it asks for the one that the fewest messages have. */
async function rarestKey(
  keys: string[],
  batches: string[][],
  before: number,
): Promise<string | undefined> {
  const candidates = keys.slice(0, Math.floor(MOST_COUNTS / batches.length));
  if (candidates.length <= 1) return keys[0];

  const totals = await Promise.all(
    candidates.map(async (key) => {
      const counts = await Promise.all(
        batches.map((ids) => countOf(messagesFiledUnder(key, ids, before))),
      );
      return counts.reduce((sum, count) => sum + count, 0);
    }),
  );
  return candidates[totals.indexOf(Math.min(...totals))];
}

/** The app names the conversations, because listing them here would cost a read for each. */
export async function searchMessages(search: Search, caller: User): Promise<SearchPage> {
  const before = search.before ?? Date.now() + millisecondsInMinute;
  const claimed = inGroupsOf(MOST_VALUES_IN_A_FILTER, [...new Set(search.conversationIds)]);
  const joined = await Promise.all(claimed.map((ids) => joinedOnly(caller, ids)));
  const batches = inGroupsOf(MOST_VALUES_IN_A_FILTER, joined.flat());
  const key = await rarestKey(keysToLookUp(search.words), batches, before);
  if (!key) return { found: [], before: null };

  const share = Math.floor(MOST_MESSAGES / batches.length);
  const pages = await Promise.all(
    batches.map((ids) => findRows(messagesFiledUnder(key, ids, before), share)),
  );

  // Every batch has been read back as far as this, so that pages follow each other in order.
  const reached = Math.max(0, ...pages.map((page) => page[share - 1]?.sentAt ?? 0));
  const read = pages.flat().filter(({ sentAt }) => sentAt >= reached);
  // The next page takes that millisecond again, in case two messages share it.
  return {
    found: matchesAmong(read, search.words),
    before: reached ? Math.min(reached + 1, before - 1) : null,
  };
}
