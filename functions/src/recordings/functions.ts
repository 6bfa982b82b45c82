// ─── Functions: purging recordings that are past their time ──────────────────

import { millisecondsInDay } from 'date-fns/constants';
import { onSchedule } from 'firebase-functions/scheduler';

import { COMPANIES, type Company } from '#domain/model/company';
import { recordingsStartedBefore } from '#domain/queries/recordings';
import { forEachCompanyIn } from '../core/pages';
import { eraseAll } from '../media/purge';

/** Erases recordings that are past their period, even if the plan no longer has recording. */
async function purgeCompany({ id, recordingPolicy }: Company): Promise<void> {
  if (!recordingPolicy) return;
  const cutOff = Date.now() - recordingPolicy.retentionDays * millisecondsInDay;
  await eraseAll(recordingsStartedBefore(id, cutOff), ({ mediaKey }) => [mediaKey]);
}

export const purgeRecordings = onSchedule(
  { schedule: 'every day 03:50', timeoutSeconds: 540 },
  () =>
    forEachCompanyIn('Purging recordings', { from: COMPANIES }, (_id, [company]) =>
      purgeCompany(company),
    ),
);
