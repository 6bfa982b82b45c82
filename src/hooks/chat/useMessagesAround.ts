// ─── Hook: the messages on either side of an earlier moment ──────────────────

import { useMemo, useState } from 'react';

import type { Message } from '#domain/model/chat';
import { messagesBefore, messagesFrom } from '#domain/queries/chat';
import { useChat } from '../../context/ChatContext';
import { unsentOf } from '../../services/data/unsent';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useMoreWhile } from '../data/useMoreWhile';
import { useMessages } from './useMessages';

/** `hasMore` and `loadMore` are about earlier rows. */
export interface Stretch<Row> extends LiveRows<Row> {
  /** Set while the rows stop short of the newest message. */
  loadLater?: () => void;
}

const PAGE_SIZE = 18;

function isSent(message: Message): boolean {
  return !unsentOf(message, 'sentAt');
}

/** Newest first. Unless `withEarlier`, those before `instant` are read only when asked for. */
export function useMessagesAround(instant: number | null, withEarlier: boolean): Stretch<Message> {
  const { place } = useChat();
  const [askedBefore, setAskedBefore] = useState<number | null>(null);
  const wantsEarlier = instant !== null && (withEarlier || askedBefore === instant);
  const earlier = useLiveList(wantsEarlier ? messagesBefore(place, instant) : null, PAGE_SIZE);
  const later = useLiveList(instant === null ? null : messagesFrom(place, instant), PAGE_SIZE);

  // Once it is near the end it keeps up, so that new messages go on appearing.
  const newest = useMessages().rows;
  const reachedId = later.rows.findLast(isSent)?.id;
  const isNearEnd = newest.some(({ id }) => id === reachedId);
  useMoreWhile(later, isNearEnd && later.rows.length > PAGE_SIZE);
  const stopsShort = later.hasMore && reachedId !== newest.find(isSent)?.id;

  return useMemo(
    () => ({
      ...(earlier.failure ? earlier : later),
      rows: [
        ...later.rows.filter((message) => !stopsShort || isSent(message)).reverse(),
        ...earlier.rows.filter(isSent),
      ],
      loading: later.loading || (withEarlier && earlier.loading),
      hasMore: !wantsEarlier || earlier.loading || earlier.hasMore,
      loadMore: wantsEarlier ? earlier.loadMore : () => setAskedBefore(instant),
      loadLater: stopsShort ? later.loadMore : undefined,
    }),
    [earlier, later, instant, stopsShort, wantsEarlier, withEarlier],
  );
}
