// ─── Service: drops a conversation's cached content ──────────────────────────

import { queryClient } from '../data/queryClient';

/** For someone who may no longer read it: its messages, tasks and marks leave the device too. */
export function forgetConversation(conversationId: string): void {
  const inside = `/conversations/${conversationId}/`;
  queryClient.setQueriesData({ predicate: ({ queryHash }) => queryHash.includes(inside) }, {});
}
