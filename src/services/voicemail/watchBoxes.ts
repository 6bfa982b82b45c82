// ─── Service: one live list over all of a user's boxes ───────────────────────

import { inGroupsOf } from '#domain/admin/groups';
import type { Query } from '#domain/collection';
import type { Voicemail } from '#domain/model/voicemail';
import { deletedInBoxes, unreadInBoxes, voicemailsInBoxes } from '#domain/queries/voicemail';
import type { Observer } from '../data/documents';
import { watchPages, type PagedListener, type Pages } from '../data/pagedListener';
import { mergePages } from './mergePages';

export interface BoxesRequest {
  companyId: string;
  boxIds: string[];
  unreadOnly: boolean;
  deleted?: true;
  pageSize: number;
}

/** The rules may read ten documents for a query: the user's, and one for each box. */
const MOST_BOXES_A_QUERY = 9;

export function queryOfBoxes(request: BoxesRequest): Query<Voicemail> {
  const { companyId, boxIds, unreadOnly, deleted } = request;
  if (deleted) return deletedInBoxes(companyId, boxIds);
  return unreadOnly ? unreadInBoxes(companyId, boxIds) : voicemailsInBoxes(companyId, boxIds);
}

export function watchBoxes(
  request: BoxesRequest,
  observer: Observer<Pages<Voicemail>>,
): PagedListener {
  const groups = inGroupsOf(MOST_BOXES_A_QUERY, request.boxIds);
  const answers = new Map<string[], Pages<Voicemail>>();

  const listeners = groups.map((group) =>
    watchPages(queryOfBoxes({ ...request, boxIds: group }), request.pageSize, {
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
