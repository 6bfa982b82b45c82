// ─── Model: Attachment ───────────────────────────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { idField, mediaKeyField } from './fields';

export const attachmentSchema = z.object({
  id: idField,
  key: mediaKeyField,
  mime: z.string().max(255),
  sizeBytes: z.number().int().nonnegative(),
  ownerId: idField,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentsOf = companyCollection<Attachment>('attachments');
