// ─── Media: the Attachment document of each upload ───────────────────────────

import { createHash } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { attachmentsOf, type Attachment } from '#domain/model/attachment';
import { refTo } from '../core/database';
import { partsOf } from './access';

export function documentIdFor(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

export function attachmentFor(key: string): DocumentReference<Attachment> {
  return refTo(attachmentsOf(partsOf(key).scope.companyId), documentIdFor(key));
}

export async function recordAttachment(details: Omit<Attachment, 'id'>): Promise<void> {
  const document = attachmentFor(details.key);
  await document.set({ ...details, id: document.id });
}

export async function forgetAttachment(key: string): Promise<void> {
  await attachmentFor(key).delete();
}
