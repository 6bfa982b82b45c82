// ─── Service: one live list over all of a user's boxes ───────────────────────

import { inGroupsOf } from '#domain/admin/groups';
import type { Voicemail } from '#domain/model/voicemail';
import { unreadInBoxes, voicemailsInBoxes } from '#domain/queries/voicemail';
import type { Observer } from '../data/documents';
import { watchPages, type PagedListener, type Pages } from '../data/pagedListener';
import { mergePages } from './mergePages';

interface BoxesRequest {
  companyId: string;
  boxIds: string[];
  unreadOnly: boolean;
  pageSize: number;
}

/** The rules may read ten documents for a query: the user's, and one for each box. */
const MOST_BOXES_A_QUERY = 9;

export function watchBoxes(
  { companyId, boxIds, unreadOnly, pageSize }: BoxesRequest,
  observer: Observer<Pages<Voicemail>>,
): PagedListener {
  const queryFor = unreadOnly ? unreadInBoxes : voicemailsInBoxes;
  const groups = inGroupsOf(MOST_BOXES_A_QUERY, boxIds);
  const answers = new Map<string[], Pages<Voicemail>>();

  const listeners = groups.map((group) =>
    watchPages(queryFor(companyId, group), pageSize, {
      fail: observer.fail,
      next(pages) {
        answers.set(group, pages);
        if (answers.size === groups.length) observer.next(mergePages([...answers.values()]));
      },
    }),
  );
  return {
    loadMore: () => listeners.forEach((listener) => listener.loadMore()),
    stop: () => listeners.forEach((listener) => listener.stop()),
  };
}
