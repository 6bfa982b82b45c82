// ─── Hook: a list that the server works out on request ───────────────────────

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Refusal } from '#domain/refusal';
import { fixedList } from '../data/fixedList';
import type { LiveRows } from '../data/useLiveList';

/** Asks again when `queryKey` changes. `isSteady` shows the last answer until the next one comes. */
export function useAskedList<Row>(
  queryKey: unknown[],
  ask: () => Promise<Row[]>,
  { isSteady }: { isSteady?: boolean } = {},
): LiveRows<Row> {
  const {
    data = [],
    error,
    isPending,
    refetch,
  } = useQuery<Row[], Refusal>({
    queryKey,
    queryFn: ask,
    gcTime: 0,
    // Offline, it fails at once with its reason, and asks again on reconnecting.
    networkMode: 'always',
    refetchOnReconnect: true,
    placeholderData: isSteady ? keepPreviousData : undefined,
  });
  return {
    ...fixedList(data),
    loading: isPending,
    failure: error ?? undefined,
    retry: () => void refetch(),
  };
}
