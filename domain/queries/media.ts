// ─── Queries: uploads ────────────────────────────────────────────────────────

import type { Query } from '../collection';
import { PENDING_UPLOADS, type PendingUpload } from '../model/pendingUpload';

export function uploadsPendingSince(instant: number): Query<PendingUpload> {
  return { from: PENDING_UPLOADS, where: [['uploadedAt', '<', instant]] };
}
