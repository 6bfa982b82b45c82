// ─── Model: Fax ──────────────────────────────────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { idField, instantField, mediaKeyField } from './fields';

export const faxSchema = z.object({
  id: idField,
  companyId: idField,
  extensionId: idField,
  direction: z.enum(['in', 'out']),
  /** Empty when withheld. */
  remoteE164: z.string(),
  pages: z.number().int().nonnegative(),
  /** The PDF; null until conversion has made it. */
  mediaKey: mediaKeyField.nullable(),
  status: z.enum(['queued', 'sending', 'delivered', 'failed', 'received']),
  error: z.string().nullable(),
  createdAt: instantField,
  read: z.boolean(),
  deleted: z.boolean(),
  deletedAt: instantField.nullable(),
});
export type Fax = z.infer<typeof faxSchema>;

export const faxesOf = companyCollection<Fax>('faxes');
