// ─── Call store: a change’s effects, stored as jobs ──────────────────────────

import type { WriteBatch } from 'firebase-admin/firestore';

import type { Effect } from '#domain/callFlow/flow/effects';
import type { Call } from '#domain/callFlow/state/call';
import type { Job } from '#domain/model/job';
import { FIRST_SWITCH } from '#domain/model/switch';
import { FILE_FAX_NAME } from '../../fax/jobNames';
import { addBackgroundJob, addJobForFollowUp, newJob, storeJob } from '../../jobs/addJob';
import type { JobName } from '../../jobs/jobKind';
import { leased } from '../../jobs/tryJob';
import { FILE_RECORDING_NAME } from '../../recordings/jobNames';

export const CALL_EFFECT_NAME: JobName<Effect> = { name: 'callEffect' };

/** Gives those that are not left to the call's follow-up, leased for their first try. */
export function addEffectJobs(
  batch: WriteBatch,
  { id: callId, switchId = FIRST_SWITCH }: Call,
  effects: Effect[],
  awaitsFollowUp: (effect: Effect) => boolean,
): Job<Effect>[] {
  const jobs: Job<Effect>[] = [];
  for (const effect of effects.map((each) => ({ ...each, switchId }))) {
    // Converting pages or moving a recording would hold up every other call on this instance.
    if (effect.kind === 'fileFax') {
      addBackgroundJob(batch, FILE_FAX_NAME, { ...effect.fax, switchId });
    } else if (effect.kind === 'fileRecording') {
      addBackgroundJob(batch, FILE_RECORDING_NAME, { ...effect.recording, switchId });
    } else if (awaitsFollowUp(effect)) {
      addJobForFollowUp(batch, CALL_EFFECT_NAME, effect, callId);
    } else {
      jobs.push(leased(newJob(CALL_EFFECT_NAME, effect)));
    }
  }
  for (const job of jobs) storeJob(batch, job);
  return jobs;
}
