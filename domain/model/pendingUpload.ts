// ─── Model: an upload that nothing is yet known to hold ──────────────────────

import type { Collection } from '../collection';

/** How long an upload may wait for a message, a task, a fax or a greeting to take it. */
export const UPLOAD_GRACE_DAYS = 30;

export interface PendingUpload {
  id: string;
  key: string;
  uploadedAt: number;
  /** Until then the sweep may be removing the file, so it must not be uploaded again. */
  lockedUntil: number;
}

/** Server only. */
export const PENDING_UPLOADS: Collection<PendingUpload> = { path: 'pendingUploads' };
