// ─── Service: one live list over all of a user's boxes ───────────────────────

import type { Query } from '#domain/collection';
import { lineGroups } from '#domain/history/sources';
import type { Voicemail } from '#domain/model/voicemail';
import { deletedInBoxes, unreadInBoxes, voicemailsInBoxes } from '#domain/queries/voicemail';
import type { Observer } from '../data/documents';
import { watchMerged } from '../data/mergedListener';
import type { PagedListener, Pages } from '../data/pagedListener';

export interface BoxesRequest {
  companyId: string;
  boxIds: string[];
  unreadOnly: boolean;
  deleted?: true;
  pageSize: number;
}

export function queryOfBoxes(request: BoxesRequest): Query<Voicemail> {
  const { companyId, boxIds, unreadOnly, deleted } = request;
  if (deleted) return deletedInBoxes(companyId, boxIds);
  return unreadOnly ? unreadInBoxes(companyId, boxIds) : voicemailsInBoxes(companyId, boxIds);
}

export function watchBoxes(
  request: BoxesRequest,
  observer: Observer<Pages<Voicemail>>,
): PagedListener {
  const queries = lineGroups(request.boxIds).map((boxIds) => queryOfBoxes({ ...request, boxIds }));
  return watchMerged({ queries, pageSize: request.pageSize }, observer);
}
