// ─── Migration: what the first release left pending becomes jobs ─────────────

import type { Effect } from '#domain/callFlow/flow/effects';
import type { Collection } from '#domain/collection';
import type { Job } from '#domain/model/job';
import { RATE_WINDOWS, windowEnd } from '#domain/model/rateWindow';
import type { Voicemail } from '#domain/model/voicemail';
import type { Alert } from '#domain/push';
import { voicemailsLeftToEmail } from '#domain/queries/voicemail';
import { CALL_EFFECT_NAME } from '../calls/store/effectWrites';
import { database, rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import { newJob, storeJob } from '../jobs/addJob';
import { ALERT } from '../push/alertJob';
import { deviceKeyOf } from '../push/registrations';
import { emailVoicemail } from '../voicemail/email';
import { carryOverFaxCalls } from './faxCalls';
import { updateEach } from './rows';

interface StoredEffect {
  effect: Effect;
  createdAt: number;
}

interface PushDelivery {
  userId: string;
  /** Null once it has been sent. */
  alert: Alert | null;
  createdAt: number;
  deviceIds?: string[];
}

const CALL_EFFECTS: Collection<StoredEffect> = { path: 'callEffects' };
const PUSH_DELIVERIES: Collection<PushDelivery> = { path: 'pushDeliveries' };

/** Empties the collection. A row and its job change places in one write. */
async function replaceWithJobs<Row>(
  from: Collection<Row>,
  jobFor: (row: Row) => Job | undefined,
): Promise<void> {
  for await (const page of pagesOf({ from })) {
    const batch = database.batch();
    for (const document of page) {
      const job = jobFor(rowOf<Row>(document));
      if (job) storeJob(batch, job);
      batch.delete(document.ref, { lastUpdateTime: document.updateTime });
    }
    await batch.commit();
  }
}

function effectJob({ effect, createdAt }: StoredEffect): Job {
  return { ...newJob(CALL_EFFECT_NAME, effect), createdAt, tries: 1 };
}

function alertJob({ userId, alert, createdAt, deviceIds }: PushDelivery): Job | undefined {
  if (!alert) return undefined;
  const audiences = [{ userIds: [userId], kind: null, alert }];
  const deviceKeys = deviceIds?.map((id) => deviceKeyOf({ userId, id }));
  return { ...newJob(ALERT, { audiences, ...(deviceKeys && { deviceKeys }) }), createdAt };
}

/** For the collections that all companies share. */
export async function carryOverSharedWork(): Promise<void> {
  await carryOverFaxCalls();
  await replaceWithJobs(CALL_EFFECTS, effectJob);
  await replaceWithJobs(PUSH_DELIVERIES, alertJob);
  await updateEach({ from: RATE_WINDOWS }, ({ endsAt, expireAt }) =>
    expireAt ? undefined : windowEnd(endsAt),
  );
}

export async function carryOverEmails(companyId: string): Promise<void> {
  for await (const page of pagesOf(voicemailsLeftToEmail(companyId))) {
    for (const document of page) {
      const voicemail = rowOf<Voicemail>(document);
      await emailVoicemail(voicemail, voicemail.emailOwedTo ?? []);
      await document.ref.update({ emailDueAt: null });
    }
  }
}
