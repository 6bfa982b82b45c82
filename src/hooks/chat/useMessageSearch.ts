// ─── Hook: the messages that hold some words ─────────────────────────────────

import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { matchesAmong, type FoundMessage } from '#domain/chat/messageIndex';
import { keysToLookUp } from '#domain/chat/wordSearch';
import type { Conversation } from '#domain/model/chat';
import { messagesOnDevice } from '../../services/chat/deviceMessages';
import { perform } from '../../services/server';
import { useIsConnected } from '../../stores/networkStore';
import { withoutRepeats } from '../../utils/withoutRepeats';

export interface MessageSearch {
  /** When it is `offline` or has `failed`, only what the device has kept was searched. */
  stage: 'noWords' | 'searching' | 'done' | 'offline' | 'failed';
  found: FoundMessage[];
  failure: Error | null;
  retry(): void;
  /** Set while earlier messages remain to be looked at. */
  searchEarlier?: () => void;
}

/** A search costs up to 60 reads, so it waits until the typing has stopped. */
const TYPING_PAUSE_MS = 350;

function useHasPaused(words: string): boolean {
  const [pausedAt, setPausedAt] = useState(words);
  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(words), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [words]);
  return pausedAt === words;
}

export function useMessageSearch(words: string, conversations: Conversation[]): MessageSearch {
  const online = useIsConnected();
  const hasPaused = useHasPaused(words);
  // Coming back to the screen searches again, since a result may have been edited or deleted.
  const isFocused = useIsFocused();
  const hasWords = keysToLookUp(words).length > 0;
  const conversationIds = conversations.map(({ id }) => id).sort();

  const { data, error, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    {
      queryKey: ['messageSearch', words, conversationIds],
      queryFn: ({ pageParam: before }) =>
        perform('searchMessages', { words, conversationIds, before }),
      initialPageParam: null as number | null,
      getNextPageParam: ({ before }) => before,
      enabled: hasWords && hasPaused && online && isFocused,
      gcTime: 0,
    },
  );

  const usesDevice = hasWords && isFocused && (!online || error !== null);
  const found = useMemo(() => {
    if (usesDevice) return matchesAmong(withoutRepeats(messagesOnDevice(conversations)), words);
    return withoutRepeats(data?.pages.flatMap((page) => page.found) ?? []);
  }, [usesDevice, conversations, words, data]);

  function stage(): MessageSearch['stage'] {
    if (!hasWords) return 'noWords';
    if (!online) return 'offline';
    if (error) return 'failed';
    return !data || isFetchingNextPage ? 'searching' : 'done';
  }

  return {
    stage: stage(),
    found,
    failure: error,
    retry: () => void refetch(),
    searchEarlier: hasNextPage && !usesDevice ? () => void fetchNextPage() : undefined,
  };
}
