// ─── Service: a live query, read a page at a time ────────────────────────────

import {
  endAt,
  limit,
  onSnapshot,
  query as narrow,
  startAfter,
  type DocumentSnapshot,
} from 'firebase/firestore';

import type { Identified, Query } from '#domain/collection';
import { withoutRepeats } from '../../utils/withoutRepeats';
import { rowOf, type Observer } from './documents';
import { refusalFor } from './firestoreFailure';
import { toFirestoreQuery } from './queries';

export interface Pages<Row> {
  rows: Row[];
  hasMore: boolean;
}

export interface PagedListener {
  loadMore(): void;
  stop(): void;
}

interface Page<Row> {
  after?: DocumentSnapshot;
  last?: DocumentSnapshot;
  /** Unset until the server has answered. */
  rows?: Row[];
  stop?: () => void;
}

/** How far a closed page may grow, in page sizes, before the list starts over from the top. */
const CLOSED_PAGE_GROWTH = 20;

/**
 * Each page has its own listener. Loading more closes the last page at its final row and opens the
 * next one after it, so rows that come and go leave no gap, and earlier pages are not read again.
 */
export function watchPages<Row extends Identified>(
  query: Query<Row>,
  pageSize: number,
  observer: Observer<Pages<Row>>,
): PagedListener {
  const whole = toFirestoreQuery(query);
  let pages: Page<Row>[] = [];
  let wantsMore = false;

  function publish(): void {
    const lastRows = pages.at(-1)?.rows;
    // A row that moves between two pages is in both for a moment.
    const rows = withoutRepeats(pages.flatMap((page) => page.rows ?? []));
    observer.next({ rows, hasMore: !lastRows || lastRows.length >= pageSize });
  }

  function listen(page: Page<Row>, until?: DocumentSnapshot): void {
    const most = until ? pageSize * CLOSED_PAGE_GROWTH : pageSize;
    const bounds = [
      ...(page.after ? [startAfter(page.after)] : []),
      ...(until ? [endAt(until)] : []),
    ];
    let answered = false;

    page.stop?.();
    page.stop = onSnapshot(
      narrow(whole, ...bounds, limit(most)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        // Offline, the memory cache would call the list empty and hide what the device has stored.
        answered ||= !metadata.fromCache;
        if (!answered) return;
        if (until && docs.length === most) return restart();

        page.rows = docs.map((document) => rowOf<Row>(document));
        page.last = docs.at(-1);
        publish();
        if (wantsMore) loadMore();
      },
      (error) => observer.fail(refusalFor(error)),
    );
  }

  function open(after?: DocumentSnapshot): void {
    const page: Page<Row> = { after };
    pages.push(page);
    listen(page);
  }

  function loadMore(): void {
    const page = pages.at(-1);
    // The end of the stored rows can be reached before the server's first page has come.
    wantsMore = pages.length === 1 && !page?.rows;
    if (!page?.rows || page.rows.length < pageSize) return;
    open(page.last);
    listen(page, page.last);
  }

  function stop(): void {
    pages.forEach((page) => page.stop?.());
    pages = [];
  }

  function restart(): void {
    stop();
    open();
  }

  open();
  return { loadMore, stop };
}
