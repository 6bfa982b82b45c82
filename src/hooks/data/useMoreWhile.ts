// ─── Hook: reads a list's further pages while something is lacking ───────────

import { useEffect } from 'react';

import type { LiveRows } from './useLiveList';

export function useMoreWhile(
  { rows, hasMore, loadMore }: LiveRows<unknown>,
  lacking: boolean,
): void {
  useEffect(() => {
    if (hasMore && lacking) loadMore();
  }, [rows, hasMore, lacking, loadMore]);
}
