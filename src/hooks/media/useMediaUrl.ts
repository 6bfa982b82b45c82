// ─── Hook: a URL from which a stored file can be shown or played ─────────────

import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { appServices } from '../../config/appServices';

export interface MediaUrl {
  /** Undefined until it is known. Offline, it waits for the network. */
  url: string | undefined;
  failure: Error | null;
  /** Asks for a fresh one. */
  retry(): void;
}

/** Well inside a signed URL's life. */
const FRESH_MS = 20 * millisecondsInMinute;

export function useMediaUrl(key: string | null | undefined): MediaUrl {
  const { data, error, refetch } = useQuery({
    queryKey: ['mediaUrl', key],
    queryFn: key ? () => appServices().mediaStore.getUrl(key) : skipToken,
    staleTime: FRESH_MS,
    gcTime: FRESH_MS,
  });
  return { url: data, failure: error, retry: () => void refetch() };
}
