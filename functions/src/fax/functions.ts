// ─── Functions: purging deleted faxes ────────────────────────────────────────

import { onSchedule } from 'firebase-functions/scheduler';

import { faxPagesKey } from '#domain/fax/keys';
import { faxesDeletedBefore } from '#domain/queries/fax';
import { purgeDeleted } from '../media/purge';

export const purgeFaxes = onSchedule({ schedule: 'every day 03:20', timeoutSeconds: 540 }, () =>
  purgeDeleted(faxesDeletedBefore, (fax) => [faxPagesKey(fax, 'pdf'), faxPagesKey(fax, 'tiff')]),
);
