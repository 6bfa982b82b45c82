// ─── Hook: a listener's latest value, through the query cache ────────────────

import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Observer } from '../../services/data/documents';
import {
  LIVE,
  loadMoreOf,
  reconnectSource,
  retainSource,
  type Listener,
  type LiveValue,
} from '../../services/data/liveSources';

export interface LiveStatus {
  /** Nothing to show yet, from the server or from the device. */
  loading: boolean;
  failure: LiveValue<unknown>['failure'];
  retry(): void;
}

export interface LiveSource<Value> extends LiveStatus {
  value: Value | undefined;
  loadMore(): void;
}

/** For what is put together from several sources. */
export function statusOfAll(parts: LiveStatus[]): LiveStatus {
  const failed = parts.filter(({ failure }) => failure);
  return {
    loading: parts.some(({ loading }) => loading),
    failure: failed[0]?.failure,
    retry: () => failed.forEach((part) => part.retry()),
  };
}

/** `request` is plain data, compared by value; null asks for nothing. `connect` must be stable. */
export function useLiveSource<Request, Value>(
  request: Request | null,
  connect: (request: Request, observer: Observer<Value>) => Listener,
): LiveSource<Value> {
  const json = JSON.stringify(request);
  const key = useMemo(() => [LIVE, JSON.parse(json) as Request | null] as const, [json]);
  const { data } = useQuery<LiveValue<Value>>({ queryKey: key, queryFn: skipToken });

  useEffect(() => {
    const [, wanted] = key;
    if (wanted === null) return undefined;
    return retainSource<Value>(key, (observer) => connect(wanted, observer));
  }, [key, connect]);

  const controls = useMemo(
    () => ({ retry: () => reconnectSource(key), loadMore: () => loadMoreOf(key) }),
    [key],
  );

  return useMemo(
    () => ({
      ...controls,
      value: data?.value,
      loading: key[1] !== null && data?.value === undefined && !data?.failure,
      failure: data?.failure,
    }),
    [controls, data, key],
  );
}
