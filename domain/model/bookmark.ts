// ─── Model: how far a long task had got ──────────────────────────────────────

import type { Collection, Expiring } from '../collection';

export interface Bookmark extends Expiring {
  /** The last item that was finished, as the task names it. */
  place: string;
}

/** Server only. */
export const BOOKMARKS: Collection<Bookmark> = { path: 'bookmarks', ttlField: 'expireAt' };
