// ─── Functions: fax triggers and schedules ───────────────────────────────────

import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { faxPagesKey } from '#domain/fax/keys';
import { FAX_CALLS, type FaxCall } from '#domain/model/fax';
import { faxCallsBefore, faxesDeletedBefore } from '#domain/queries/fax';
import { rowOf } from '../core/database';
import { purgeDeleted } from '../media/purge';
import { dialFax } from './dialling';

export const dialQueuedFax = onDocumentCreated(`${FAX_CALLS.path}/{id}`, async ({ data }) => {
  const call = data && rowOf<FaxCall>(data);
  if (call?.state === 'waiting') await dialFax(call);
});

export const purgeFaxes = onSchedule('every day 03:20', async () => {
  await purgeDeleted(faxesDeletedBefore, (fax) => [
    faxPagesKey(fax, 'pdf'),
    faxPagesKey(fax, 'tiff'),
  ]);
  await purgeDeleted(faxCallsBefore, () => []);
});
