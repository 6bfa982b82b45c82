// ─── Service: keeps live lists on the device for a cold start offline ────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DehydratedState } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';

import { storedUnder, userStorageKey, wipeUnder } from '../userStorage';
import { LIVE, type LiveValue } from './liveSources';
import type { Pages } from './pagedListener';
import { queryClient } from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

const SAVE_DELAY_MS = 250;
const MOST_QUERIES = 300;
const MOST_ROWS = 100;

function cachePrefixOf(userId: string): string {
  return userStorageKey(userId, 'cache:');
}

function firstRows(data: LiveValue<Partial<Pages<unknown>> | null>): typeof data {
  const rows = data.value?.rows;
  if (!rows || rows.length <= MOST_ROWS) return { value: data.value };
  return { value: { rows: rows.slice(0, MOST_ROWS), hasMore: true } };
}

/** One entry per query: Android cannot read back an entry over 2 MB, and few change at a time. */
function persisterFor(prefix: string): Persister {
  let savedAt = new Map<string, number>();

  function remember(queries: StoredQuery[]): void {
    savedAt = new Map(
      queries.map((query) => [prefix + query.queryHash, query.state.dataUpdatedAt]),
    );
  }

  return {
    async persistClient({ clientState }) {
      const kept = clientState.queries
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .slice(0, MOST_QUERIES);
      const before = savedAt;
      remember(kept);

      const changed = kept.filter(
        (query) => before.get(prefix + query.queryHash) !== query.state.dataUpdatedAt,
      );
      const dropped = [...before.keys()].filter((key) => !savedAt.has(key));
      await Promise.all([
        ...dropped.map((key) => AsyncStorage.removeItem(key)),
        ...changed.map((query) =>
          AsyncStorage.setItem(prefix + query.queryHash, JSON.stringify(query)),
        ),
      ]);
    },

    async restoreClient() {
      const queries = Object.values(await storedUnder<StoredQuery>(prefix));
      remember(queries);
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },

    async removeClient() {
      const keys = [...savedAt.keys()];
      remember([]);
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    },
  };
}

/** Loads this user's cache, and keeps it saved until the returned function is called. */
export async function openStoredCache(userId: string): Promise<() => void> {
  const persister = persisterFor(cachePrefixOf(userId));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    timer = undefined;
    persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === LIVE && Boolean(state.data),
        serializeData: firstRows,
      },
      // When storage is full the cache gives way, since the send queue needs the room more.
    }).catch(() => persister.removeClient());
  }

  // An unreadable cache only costs a reload from the server.
  await persistQueryClientRestore({ queryClient, persister }).catch(() => undefined);
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    queryClient.clear();
  };
}

export async function wipeStoredCache(userId: string): Promise<void> {
  await wipeUnder(cachePrefixOf(userId));
}
