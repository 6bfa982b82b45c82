// ─── Model: Attachment ───────────────────────────────────────────────────────

import { companyCollection } from '../collection';

export interface Attachment {
  id: string;
  key: string;
  mime: string;
  sizeBytes: number;
  ownerId: string;
}

export const attachmentsOf = companyCollection<Attachment>('attachments');
