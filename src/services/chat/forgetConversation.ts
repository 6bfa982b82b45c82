// ─── Service: drops a conversation's cached content ──────────────────────────

import type { Query } from '@tanstack/react-query';

import type { LiveValue } from '../data/liveSources';
import { queryClient } from '../data/queryClient';

/** Finds the id in the key of a conversation's own document, or of anything inside it. */
const CONVERSATION_ID = /\/conversations(?:\/|"\},"id":")([^/"]+)/;

function conversationOf({ queryHash }: Query): string | undefined {
  return CONVERSATION_ID.exec(queryHash)?.[1];
}

function holdsUnshownRows(query: Query): boolean {
  const held = query.state.data as LiveValue<unknown> | undefined;
  return Boolean(held?.value) && query.getObserversCount() === 0;
}

/** Those of which the device holds something that no screen is showing. */
export function closedConversationIds(): string[] {
  const queries = queryClient.getQueryCache().findAll({ predicate: holdsUnshownRows });
  return [...new Set(queries.flatMap((query) => conversationOf(query) ?? []))];
}

/** For someone who may no longer read it: its members, messages, tasks and marks leave the device. */
export function forgetConversation(conversationId: string): void {
  queryClient.setQueriesData<LiveValue<unknown>>(
    { predicate: (query) => conversationOf(query) === conversationId },
    (held) => ({ failure: held?.failure }),
  );
}
