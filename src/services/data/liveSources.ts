// ─── Service: one listener per live query, however many read it ──────────────

import { hashKey, type QueryKey } from '@tanstack/react-query';

import type { Refusal } from '#domain/refusal';
import type { Observer } from './documents';
import { queryClient } from './queryClient';

/** What the query cache holds for a listener. With neither field it is still loading. */
export interface LiveValue<Value> {
  value?: Value;
  failure?: Pick<Refusal, 'code' | 'message'>;
}

export interface Listener {
  loadMore?(): void;
  stop(): void;
}

type Connect<Value> = (observer: Observer<Value>) => Listener;

interface Source {
  readers: number;
  listener: Listener;
  connect(): Listener;
}

export const LIVE = 'live';

const sources = new Map<string, Source>();

function observerFor<Value>(key: QueryKey): Observer<Value> {
  return {
    next: (value) => queryClient.setQueryData<LiveValue<Value>>(key, { value }),
    fail: ({ code, message }) =>
      queryClient.setQueryData<LiveValue<Value>>(key, (held) => ({
        // What the user may no longer read leaves the device too.
        value: code === 'permission-denied' ? undefined : held?.value,
        failure: { code, message },
      })),
  };
}

/** Feeds the cache under `key` until every reader has called the returned function. */
export function retainSource<Value>(key: QueryKey, connectTo: Connect<Value>): () => void {
  const hash = hashKey(key);
  const connect = (): Listener => connectTo(observerFor<Value>(key));
  const source = sources.get(hash) ?? { readers: 0, listener: connect(), connect };
  sources.set(hash, source);
  source.readers += 1;

  return () => {
    source.readers -= 1;
    if (source.readers > 0) return;
    source.listener.stop();
    sources.delete(hash);
  };
}

export function loadMoreOf(key: QueryKey): void {
  sources.get(hashKey(key))?.listener.loadMore?.();
}

export function reconnectSource(key: QueryKey): void {
  const source = sources.get(hashKey(key));
  if (!source) return;
  queryClient.setQueryData<LiveValue<unknown>>(key, (held) => ({ value: held?.value }));
  source.listener.stop();
  source.listener = source.connect();
}
