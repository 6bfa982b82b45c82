// ─── Service: the messages that this device has kept ─────────────────────────

import { placeOf, type Conversation, type Message } from '#domain/model/chat';
import { newestMessages } from '#domain/queries/chat';
import { useUnsentStore } from '../../stores/unsentStore';
import { applyChanges } from '../data/applyChanges';
import { LIVE, type LiveValue } from '../data/liveSources';
import type { Pages } from '../data/pagedListener';
import { queryClient } from '../data/queryClient';

/** As each conversation would show them now, unsent edits and deletions included. */
export function messagesOnDevice(conversations: Conversation[]): Message[] {
  const { changes } = useUnsentStore.getState();
  return conversations.flatMap((conversation) => {
    const query = newestMessages(placeOf(conversation));
    const kept = queryClient
      .getQueriesData<LiveValue<Pages<Message>>>({ queryKey: [LIVE, { query }] })
      .flatMap(([, data]) => data?.value?.rows ?? []);
    return applyChanges(query, kept, changes[query.from.path] ?? []);
  });
}
