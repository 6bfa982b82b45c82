// ─── Functions: purging recordings that are past their time ──────────────────

import { millisecondsInDay } from 'date-fns/constants';
import { onSchedule } from 'firebase-functions/scheduler';

import { COMPANIES, type Company } from '#domain/model/company';
import { recordingsStartedBefore } from '#domain/queries/recordings';
import { rowOf } from '../core/database';
import { logFailure } from '../core/log';
import { pagesOf } from '../core/pages';
import { eraseAll } from '../media/purge';

/** Also for a company whose plan no longer has recording. */
async function purgeCompany({ id, recordingPolicy }: Company): Promise<void> {
  if (!recordingPolicy) return;
  const cutOff = Date.now() - recordingPolicy.retentionDays * millisecondsInDay;
  await eraseAll(recordingsStartedBefore(id, cutOff), ({ mediaKey }) => [mediaKey]).catch(
    (error: unknown) => logFailure('Recordings were not purged', error, { companyId: id }),
  );
}

export const purgeRecordings = onSchedule(
  { schedule: 'every day 03:50', timeoutSeconds: 540 },
  async () => {
    for await (const page of pagesOf({ from: COMPANIES })) {
      for (const document of page) await purgeCompany(rowOf<Company>(document));
    }
  },
);
