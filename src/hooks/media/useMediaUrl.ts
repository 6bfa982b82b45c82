// ─── Hook: a URL from which a stored file can be shown or played ─────────────

import { skipToken, useQuery } from '@tanstack/react-query';

import { appServices } from '../../config/appServices';
import { URL_FRESH_MS } from '../../services/media/mediaStore';

export interface MediaUrl {
  /** Undefined until it is known. Offline, it waits for the network. */
  url: string | undefined;
  failure: Error | null;
  /** Asks for a fresh one. */
  retry(): void;
  /** For a file that failed to load. False if the URL's age cannot be why. */
  renewIfOld(): boolean;
}

export function useMediaUrl(key: string | null | undefined): MediaUrl {
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: ['mediaUrl', key],
    queryFn: key ? () => appServices().mediaStore.getUrl(key) : skipToken,
    staleTime: URL_FRESH_MS,
    gcTime: URL_FRESH_MS,
  });

  function renewIfOld(): boolean {
    const isOld = data !== undefined && Date.now() - dataUpdatedAt > URL_FRESH_MS;
    if (isOld) void refetch();
    return isOld;
  }
  return { url: data, failure: error, retry: () => void refetch(), renewIfOld };
}
